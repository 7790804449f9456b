import { planCopies } from '@/rename/domain/renameJob';
import { runJob } from '@/saving/domain/runJob';

import {
  createFakeServices,
  createTaskContext,
} from '../../fakes/fakeServices';
import { DIRECTORY } from '../../fakes/memoryDirectory';

const NAMES = ['a.jpg', 'b.png', 'c.webp'];
const SHARE = { kind: 'share' };

/** Each source file contains its output's name. */
function copyFiles(
  services,
  {
    destination = { kind: 'directory', directory: DIRECTORY },
    names = NAMES,
    controller,
  } = {},
) {
  const items = names.map((name) => ({
    id: name,
    newName: name,
    uri: services.addSourceFile(name, name).uri,
  }));
  return runJob(
    services,
    planCopies(items),
    destination,
    createTaskContext(controller),
  );
}

function createServicesWithFault(faultyOperation, getFault) {
  return createFakeServices({
    getFault: (operation, name) =>
      operation === faultyOperation && name === 'b.png' ? getFault() : null,
  });
}

function denyAccess() {
  throw new Error('Permission denied');
}

const getStatuses = (result) => result.outputs.map((output) => output.status);

test('every file is copied byte for byte', async () => {
  const services = createFakeServices();
  expect((await copyFiles(services)).state).toBe('done');
  expect([...services.entries]).toEqual(
    NAMES.map((name) => [name, Buffer.from(name)]),
  );
});

test.each([
  ['rejects the file', 'createFile', denyAccess, 'Permission denied'],
  [
    'renames the file',
    'createFile',
    () => 'rename',
    'changed the name to “b (1).png”',
  ],
  ['fills up', 'copyFrom', () => 'fill', 'No space left on device'],
  [
    'truncates silently',
    'copyFrom',
    () => 'truncate',
    'incomplete: 2 of 5 bytes',
  ],
])(
  'when the provider %s, only that file fails, and it is removed',
  async (description, operation, getFault, expectedError) => {
    const services = createServicesWithFault(operation, getFault);
    const result = await copyFiles(services);

    expect(result.state).toBe('partial');
    expect(result.outputs[1].error).toContain(expectedError);
    expect([...services.entries.keys()]).toEqual(['a.jpg', 'c.webp']);
  },
);

test('a file that appears during the job is not overwritten', async () => {
  const services = createServicesWithFault('copyFrom', () =>
    services.entries.set('c.webp', 'existing'),
  );
  const result = await copyFiles(services);

  expect(result.outputs[2].error).toContain('already exists');
  expect(services.entries.get('c.webp')).toBe('existing');
});

test('an existing name in another case fails its file', async () => {
  const services = createFakeServices();
  services.entries.set('A.JPG', 'existing');
  expect(getStatuses(await copyFiles(services))).toEqual([
    'failed',
    'saved',
    'saved',
  ]);
});

test('a failed listing writes nothing', async () => {
  const services = createFakeServices({
    getFault: (operation) => operation === 'listNames' && denyAccess(),
  });
  expect(getStatuses(await copyFiles(services))).toEqual([
    'failed',
    'failed',
    'failed',
  ]);
  expect(services.entries.size).toBe(0);
});

test('a name with a path separator is never written', async () => {
  const services = createFakeServices();
  await copyFiles(services, { names: ['../a.jpg', 'b/c.jpg'] });
  expect(services.entries.size).toBe(0);
});

test('cancelling keeps the written files and skips the rest', async () => {
  const controller = new AbortController();
  const services = createServicesWithFault('copyFrom', () =>
    controller.abort(),
  );
  expect(getStatuses(await copyFiles(services, { controller }))).toEqual([
    'saved',
    'saved',
    'cancelled',
  ]);
});

test('each share writes to its own cache directory', async () => {
  const services = createFakeServices();
  await copyFiles(services, { destination: SHARE });
  await copyFiles(services, { destination: SHARE });
  expect(services.listUris('cache/shared')).toHaveLength(6);
});

test('a dismissed share sheet cancels the job', async () => {
  const services = createFakeServices();
  services.shareSheet.shareFiles = async () => 'dismissed';
  expect((await copyFiles(services, { destination: SHARE })).state).toBe(
    'cancelled',
  );
});
