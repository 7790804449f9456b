import { useToast } from '@/components';
import { useRecordJob, type NewJobHistory } from '@/history';
import { useServices } from '@/services';
import { useTaskRunner } from '@/tasks';

import { filterOutputs } from '../domain/jobResults';
import { runJob } from '../domain/runJob';
import type { JobDestination, JobResult, PlannedOutput } from '../types';
import { useListingRefresh } from './useListingRefresh';

export interface JobPlan {
  outputs: PlannedOutput[];
  history: Omit<NewJobHistory, 'fileCount'>;
}

/** The returned function resolves to null when there is nothing to report. */
export function useJobRunner() {
  const services = useServices();
  const refreshListings = useListingRefresh();
  const runTask = useTaskRunner();
  const recordJob = useRecordJob();
  const showToast = useToast();

  return async function startJob(
    { outputs, history }: JobPlan,
    destination: JobDestination,
  ): Promise<JobResult | null> {
    const title =
      destination.kind === 'share' ? 'Preparing to share' : 'Saving';
    const result = await runTask(title, (context) =>
      runJob(services, outputs, destination, context),
    );
    if (!result) return null;
    refreshListings();
    const fileCount = filterOutputs(result, 'saved').length;
    if (fileCount > 0) recordJob({ ...history, fileCount });
    if (filterOutputs(result, 'cancelled').length < outputs.length)
      return result;
    showToast('Cancelled');
    return null;
  };
}
