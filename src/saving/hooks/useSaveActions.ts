import { useState } from 'react';

import { useExclusiveAction } from '@/components';
import { getErrorMessage } from '@/lib/errors';
import { playWarningFeedback } from '@/lib/haptics';
import { useServices, type OutputDirectory } from '@/services';
import { useTaskRunner } from '@/tasks';
import { raceWithCancellation } from '@/tasks/domain/cancellation';

import {
  describeNameConflicts,
  readDirectoryListing,
} from '../domain/directoryListing';
import { getFinalRunState } from '../domain/jobResults';
import type { JobDestination, JobResult, RunState } from '../types';
import { useJobRunner, type JobPlan } from './useJobRunner';

export type SaveActions = ReturnType<typeof useSaveActions>;

interface Options {
  createPlan(): JobPlan;
  onStateChange?(state: RunState): void;
  onResult(result: JobResult): void;
}

/** Saving for tools without a name preview: pick a directory, check, run. */
export function useSaveActions({
  createPlan,
  onStateChange,
  onResult,
}: Options) {
  const { outputStorage } = useServices();
  const startJob = useJobRunner();
  const runTask = useTaskRunner();
  const runExclusively = useExclusiveAction();
  // Non-null while the DestinationSheet is open.
  const [prompt, setPrompt] = useState<{ error: string | null } | null>(null);

  async function runPlan(plan: JobPlan, destination: JobDestination) {
    setPrompt(null);
    onStateChange?.('running');
    const result = await startJob(plan, destination);
    onStateChange?.(getFinalRunState(result));
    if (result) onResult(result);
  }

  function findDirectoryError(
    { outputs }: JobPlan,
    directory: OutputDirectory,
  ): Promise<string | null> {
    const names = outputs.map((output) => output.name);
    return readDirectoryListing(outputStorage, directory).then(
      (listing) => describeNameConflicts(names, listing),
      (cause) =>
        `${directory.name} could not be read: ${getErrorMessage(cause)}`,
    );
  }

  async function pickDirectoryAndRun() {
    const plan = createPlan();
    const directory = await outputStorage.pickDirectory();
    if (!directory) return;
    const check = await runTask('Checking names', async ({ signal }) => ({
      error: await raceWithCancellation(
        findDirectoryError(plan, directory),
        signal,
      ),
    }));
    if (!check) return;
    if (check.error === null)
      return runPlan(plan, { kind: 'directory', directory });
    playWarningFeedback();
    setPrompt(check);
  }

  return {
    prompt,
    openPrompt: () => setPrompt({ error: null }),
    closePrompt: () => setPrompt(null),
    saveToDirectory: () => runExclusively(pickDirectoryAndRun),
    shareFiles: () =>
      runExclusively(() => runPlan(createPlan(), { kind: 'share' })),
  };
}
