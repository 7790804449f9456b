/** Passed to long-running work so that it can report progress and stop. */
export interface TaskContext {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. `detail` is shown under the progress bar. */
  reportProgress(fraction: number, detail?: string): void;
}

/**
 * Runs `work` behind a progress dialog that blocks the screens. Resolves to
 * null when another task is running, or when `work` throws; an error other
 * than a cancellation is shown to the user.
 */
export type RunTask = <Result>(
  title: string,
  work: (context: TaskContext) => Promise<Result>,
) => Promise<Result | null>;

export interface TaskProgress {
  title: string;
  fraction: number;
  detail?: string;
  isCancelling: boolean;
}
