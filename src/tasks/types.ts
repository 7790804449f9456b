/** Passed to long-running work so that it can report progress and stop. */
export interface TaskContext {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. `detail` is shown under the progress bar. */
  reportProgress(fraction: number, detail?: string): void;
}
