import { createId } from '@/lib/createId';
import type { RenameRule } from '@/naming/types';
import { sumSizeBytes } from '@/picking/domain/addPickedImages';
import { createPreset } from '@/rule-editor/domain/presetStore';
import type { JobDestination, JobResult, PlannedOutput } from '@/saving/types';

import type { BatchItem, RenameJob } from '../types';

export function createRenameJob(
  items: BatchItem[],
  rule: RenameRule,
  destination: JobDestination,
): RenameJob {
  return {
    id: createId(),
    items,
    presetSnapshot: createPreset('', rule),
    destinationUri:
      destination.kind === 'directory' ? destination.directory.uri : null,
    state: 'saving',
    totalBytes: sumSizeBytes(items),
  };
}

/** Each output is the original file itself, which the runner only reads. */
export function planCopies(items: BatchItem[]): PlannedOutput[] {
  return items.map(({ id, newName, uri }) => ({
    id,
    name: newName,
    produceFile: async () => ({ uri, isTemporary: false }),
  }));
}

export function completeRenameJob(
  job: RenameJob,
  result: JobResult,
): RenameJob {
  const items = job.items.map((item, index) => {
    const { status, error } = result.outputs[index];
    return status === 'cancelled' ? item : { ...item, status, error };
  });
  return { ...job, items, state: result.state };
}
