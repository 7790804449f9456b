import { yieldToEventLoop } from '@/lib/yieldToEventLoop';

/** Runs a generator to its end, with input events and renders at each yield. */
export async function runStages<Result>(
  stages: Generator<void, Result>,
): Promise<Result> {
  for (;;) {
    await yieldToEventLoop();
    const { done, value } = stages.next();
    if (done) return value;
  }
}
