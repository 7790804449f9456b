import { useState } from 'react';

import { useExclusiveAction } from '@/components';
import { getErrorMessage } from '@/lib/errors';
import { playWarningFeedback } from '@/lib/haptics';
import { useServices } from '@/services';

import {
  describeTakenNames,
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

  async function pickDirectoryAndRun() {
    const plan = createPlan();
    const directory = await outputStorage.pickDirectory();
    if (!directory) return;
    const error = await readDirectoryListing(outputStorage, directory).then(
      (listing) =>
        describeTakenNames(
          plan.outputs.map((output) => output.name),
          listing,
        ),
      (cause) =>
        `${directory.name} could not be read: ${getErrorMessage(cause)}`,
    );
    if (error === null) return runPlan(plan, { kind: 'directory', directory });
    playWarningFeedback();
    setPrompt({ error });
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
