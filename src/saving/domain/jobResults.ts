import type { JobResult, OutputResult, RunState } from '../types';

export function filterOutputs(
  result: JobResult,
  status: OutputResult['status'],
): OutputResult[] {
  return result.outputs.filter((output) => output.status === status);
}

/** A null `result` means that the job was cancelled before it wrote anything. */
export function getFinalRunState(result: JobResult | null): RunState {
  if (!result) return 'draft';
  return filterOutputs(result, 'saved').length > 0 ? 'done' : 'failed';
}
