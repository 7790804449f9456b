import { yieldToEventLoop } from '@/lib/yieldToEventLoop';
import type { SkiaApi } from '@/services/types';

const TIME_SLICE_MS = 24;

interface SkiaResource {
  dispose(): void;
}

/** Owns the Skia objects of one operation. */
export interface SkiaScope {
  skia: SkiaApi;
  /** Returns `resource`, which is disposed when the scope ends. */
  track<Resource extends SkiaResource>(resource: Resource): Resource;
  /** Skia calls are synchronous, so long work awaits this between steps. */
  yieldIfDue(): Promise<void>;
}

export async function runInSkiaScope<Result>(
  skia: SkiaApi,
  work: (scope: SkiaScope) => Promise<Result>,
): Promise<Result> {
  const resources: SkiaResource[] = [];
  let sliceStartTime = Date.now();
  try {
    return await work({
      skia,
      track(resource) {
        resources.push(resource);
        return resource;
      },
      async yieldIfDue() {
        if (Date.now() - sliceStartTime < TIME_SLICE_MS) return;
        await yieldToEventLoop();
        sliceStartTime = Date.now();
      },
    });
  } finally {
    for (const resource of resources.reverse()) resource.dispose();
  }
}
