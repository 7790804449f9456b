import { formatCount } from '@/lib/format';

import type { JobResult } from '../types';
import { filterOutputs } from './jobResults';

const STATE_MESSAGES: Record<JobResult['state'], string> = {
  done: 'Your originals are unchanged.',
  partial: 'Not everything worked. Each reason is listed below.',
  cancelled: 'You cancelled the rest. What was already written is kept.',
};

export function describeResult(result: JobResult) {
  const { destination, state } = result;
  const savedCount = filterOutputs(result, 'saved').length;
  const subject =
    savedCount === 0 ? 'Nothing' : formatCount(savedCount, 'file');
  const isShared = destination.kind === 'share';
  return {
    headline: `${subject} ${isShared ? 'shared' : 'saved'}`,
    message: STATE_MESSAGES[state],
    savedLabel: isShared ? 'Shared' : 'Saved',
    destinationLabel: isShared
      ? 'Share sheet'
      : `Folder: ${destination.directory.name}`,
  };
}
