import fc from 'fast-check';

import { runJob } from '@/saving/domain/runJob';

import { createToolPlanners } from './toolPlans';
import { loadNodeSkia } from '../../../bench/services/skia';
import {
  createFakeServices,
  createTaskContext,
} from '../../fakes/fakeServices';
import { DIRECTORY } from '../../fakes/memoryDirectory';

// Each real yield waits for a timer, which would dominate the test's duration.
jest.mock('@/lib/yieldToEventLoop', () => ({
  yieldToEventLoop: async () => {},
}));

const FAULTS = [
  'reject',
  'rename',
  'truncate',
  'fill',
  'revokePermission',
  'addFile',
  'cancel',
  'clearCache',
];
const TIMEOUT_MS = 600_000;

const scenarioArbitrary = fc.record({
  typedName: fc.constantFrom(
    'Trip',
    '../up',
    'a/b\\c',
    'CON',
    '.hidden',
    'cafe\u0301',
    '語'.repeat(200),
  ),
  isShared: fc.constantFrom(false, false, false, true),
  // Pairs of a storage call's index and the fault that occurs before it.
  faults: fc.array(fc.tuple(fc.nat(16), fc.constantFrom(...FAULTS)), {
    maxLength: 4,
  }),
});

/** Runs one job and returns everything that the invariants need. */
async function simulateJob(planOutputs, { typedName, isShared, faults }, skia) {
  const controller = new AbortController();
  const faultsByCallIndex = new Map(faults);
  const foreignFiles = new Map([['existing.jpg', Buffer.from('existing')]]);
  let callIndex = 0;
  let hasPermission = true;

  function getFault(operation, name = 'other.jpg') {
    const fault = faultsByCallIndex.get(callIndex++);
    if (fault === 'cancel') controller.abort();
    if (fault === 'revokePermission') hasPermission = false;
    if (fault === 'clearCache' && !isShared) services.appFiles.clearCache();
    if (fault === 'addFile' && !services.entries.has(name)) {
      foreignFiles.set(name, Buffer.from('added'));
      services.entries.set(name, Buffer.from('added'));
    }
    if (fault === 'reject' || !hasPermission)
      throw new Error(`${operation} was denied`);
    return fault;
  }

  const services = { ...createFakeServices({ getFault }), skia };
  services.entries.set('existing.jpg', Buffer.from('existing'));
  const { copyFile } = services.appFiles;
  services.appFiles.copyFile = async (sourceUri, path) => {
    const isTruncated = getFault('copyFile') === 'truncate';
    const uri = await copyFile(sourceUri, path);
    if (isTruncated) services.files.set(uri, Buffer.alloc(1));
    return uri;
  };

  const producedFiles = new Map();
  const outputs = planOutputs(services, typedName).map((output) => ({
    ...output,
    async produceFile(context) {
      const file = await output.produceFile(context);
      producedFiles.set(output.name, services.readFile(file.uri));
      return file;
    },
  }));
  const originals = [...services.files].map(([uri, bytes]) => [
    uri,
    Buffer.from(bytes),
  ]);
  const destination = isShared
    ? { kind: 'share' }
    : { kind: 'directory', directory: DIRECTORY };
  const result = await runJob(
    services,
    outputs,
    destination,
    createTaskContext(controller),
  );

  const deliveredFiles = isShared
    ? services.sharedBatches
        .flat()
        .map(({ name, uri }) => [name, services.readFile(uri)])
    : [...services.entries].filter(([name]) => !foreignFiles.has(name));
  return {
    services,
    result,
    originals,
    foreignFiles,
    producedFiles,
    deliveredFiles: new Map(deliveredFiles),
  };
}

function listViolatedInvariants({
  services,
  result,
  originals,
  foreignFiles,
  producedFiles,
  deliveredFiles,
}) {
  const savedNames = result.outputs
    .filter((output) => output.status === 'saved')
    .map((output) => output.name);
  const leftoverCount = deliveredFiles.size - savedNames.length;
  const invariants = {
    'originals are unchanged': originals.every(([uri, bytes]) =>
      services.files.get(uri)?.equals(bytes),
    ),
    'existing files are unchanged': [...foreignFiles].every(([name, bytes]) =>
      services.entries.get(name)?.equals(bytes),
    ),
    'saved files are complete': savedNames.every((name) =>
      deliveredFiles.get(name)?.equals(producedFiles.get(name)),
    ),
    'every leftover file is reported':
      leftoverCount ===
      result.outputs.filter((output) =>
        output.error?.includes('could not be removed'),
      ).length,
    'names stay inside the directory': [...deliveredFiles.keys()].every(
      (name) => !/[/\\]|^\./.test(name),
    ),
    'the state is done exactly when all files are saved':
      (result.state === 'done') ===
      (savedNames.length === result.outputs.length),
    'every failure has a reason': result.outputs.every(
      (output) => (output.status === 'failed') === Boolean(output.error),
    ),
    'temporary files are deleted':
      services.listUris('cache/temporary').length === 0,
  };
  return Object.keys(invariants).filter((name) => !invariants[name]);
}

test(
  '10,000 jobs from every tool lose nothing on faulty storage',
  async () => {
    const skia = await loadNodeSkia();
    const planners = await createToolPlanners();
    const observedOutcomes = new Set();

    await fc.assert(
      fc.asyncProperty(
        fc.nat(planners.length - 1),
        scenarioArbitrary,
        async (toolIndex, scenario) => {
          const simulation = await simulateJob(
            planners[toolIndex],
            scenario,
            skia,
          );
          observedOutcomes.add(`${toolIndex} ${simulation.result.state}`);
          expect(listViolatedInvariants(simulation)).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 10_000 },
    );

    // Every tool must have ended as done, partial and cancelled at least once.
    expect(observedOutcomes.size).toBe(planners.length * 3);
  },
  TIMEOUT_MS,
);
