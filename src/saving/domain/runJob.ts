import { getErrorMessage } from '@/lib/errors';
import { releaseTemporaryFile } from '@/lib/temporaryFiles';
import { getComparisonKey } from '@/naming/domain/fileNames';
import { isSafeFileName } from '@/naming/domain/sanitizeName';
import {
  CancellationError,
  throwIfCancelled,
} from '@/tasks/domain/cancellation';
import type { TaskContext } from '@/tasks/types';

import type {
  DestinationWriter,
  JobDestination,
  JobResult,
  OutputResult,
  PlannedOutput,
  SavingServices,
} from '../types';
import { openDirectoryWriter } from './directoryWriter';
import { openShareWriter } from './shareWriter';
import { createNameConflictError } from './writeErrors';

function createUnsavedResult(
  { id, name }: { id: string; name: string },
  cause: unknown,
): OutputResult {
  const result = { id, name, inputFailures: [], warnings: [] };
  return cause instanceof CancellationError
    ? { ...result, status: 'cancelled', error: null }
    : { ...result, status: 'failed', error: getErrorMessage(cause) };
}

async function writeOutputs(
  services: SavingServices,
  outputs: PlannedOutput[],
  writer: DestinationWriter,
  { signal, reportProgress }: TaskContext,
): Promise<OutputResult[]> {
  const existingKeys = new Set(writer.existingNames.map(getComparisonKey));

  async function writeOutput(
    { id, name, produceFile }: PlannedOutput,
    index: number,
  ): Promise<OutputResult> {
    const reportFileProgress = (
      fraction: number,
      detail = `File ${index + 1} of ${outputs.length}`,
    ) => reportProgress((index + fraction) / outputs.length, detail);
    throwIfCancelled(signal);
    reportFileProgress(0);
    if (!isSafeFileName(name))
      throw new Error(`name "${name}" is not a valid file name`);
    if (existingKeys.has(getComparisonKey(name)))
      throw createNameConflictError();

    const file = await produceFile({
      signal,
      // With several files, the file number is more useful than their details.
      reportProgress: (fraction, detail) =>
        reportFileProgress(fraction, outputs.length === 1 ? detail : undefined),
    });
    try {
      throwIfCancelled(signal);
      await writer.writeFile(name, file.uri);
    } finally {
      if (file.isTemporary)
        await releaseTemporaryFile(services.appFiles, file.uri);
    }
    existingKeys.add(getComparisonKey(name));
    const { inputFailures = [], warnings = [] } = file;
    return { id, name, status: 'saved', error: null, inputFailures, warnings };
  }

  const results: OutputResult[] = [];
  for (const [index, output] of outputs.entries()) {
    results.push(
      await writeOutput(output, index).catch((error) =>
        createUnsavedResult(output, error),
      ),
    );
  }
  return results;
}

/** Downgrades the saved results when the files do not reach the user. */
async function deliverOutputs(
  results: OutputResult[],
  writer: DestinationWriter,
  signal: AbortSignal,
): Promise<OutputResult[]> {
  try {
    await writer.finishJob?.(signal);
    return results;
  } catch (error) {
    return results.map((result) =>
      result.status === 'saved' ? createUnsavedResult(result, error) : result,
    );
  }
}

function getJobState(results: OutputResult[]): JobResult['state'] {
  if (results.some((result) => result.status === 'cancelled'))
    return 'cancelled';
  const isComplete = results.every(
    (result) => result.status === 'saved' && result.inputFailures.length === 0,
  );
  return isComplete ? 'done' : 'partial';
}

/**
 * Produces and writes `outputs` one at a time. It never overwrites and never
 * rejects: each failure is reported on its output, and the job continues.
 */
export async function runJob(
  services: SavingServices,
  outputs: PlannedOutput[],
  destination: JobDestination,
  context: TaskContext,
): Promise<JobResult> {
  let writer: DestinationWriter;
  try {
    writer =
      destination.kind === 'share'
        ? openShareWriter(services)
        : await openDirectoryWriter(services, destination.directory);
  } catch (error) {
    return {
      state: 'partial',
      destination,
      outputs: outputs.map((output) => createUnsavedResult(output, error)),
    };
  }
  const writtenResults = await writeOutputs(services, outputs, writer, context);
  const results = await deliverOutputs(writtenResults, writer, context.signal);
  return { state: getJobState(results), destination, outputs: results };
}
