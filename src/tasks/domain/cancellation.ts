export class CancellationError extends Error {
  name = 'CancellationError';
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new CancellationError('signal was aborted');
}

/** Stops waiting on abort for `operation`, which cannot be interrupted itself. */
export function raceWithCancellation<Result>(
  operation: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = () =>
      reject(new CancellationError('signal was aborted'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    operation
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
