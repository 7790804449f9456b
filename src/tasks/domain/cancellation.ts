export class CancellationError extends Error {
  name = 'CancellationError';
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new CancellationError('signal was aborted');
}
