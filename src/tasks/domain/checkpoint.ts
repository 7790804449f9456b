import { yieldToEventLoop } from '@/lib/yieldToEventLoop';

import { throwIfCancelled } from './cancellation';

const TIME_SLICE_MS = 24;

// Shared by all jobs, so that a series of short jobs also yields.
let lastYieldTime = 0;

/**
 * Yields once per time slice, then throws if `signal` was aborted. Skia and file
 * calls on a phone are synchronous, so awaiting them never lets a tap through.
 */
export async function yieldAndCheckCancellation(
  signal?: AbortSignal,
): Promise<void> {
  if (performance.now() - lastYieldTime >= TIME_SLICE_MS) {
    await yieldToEventLoop();
    lastYieldTime = performance.now();
  }
  if (signal) throwIfCancelled(signal);
}
