import type { SkiaApi } from '@/services/types';

interface SkiaResource {
  dispose(): void;
}

/** Owns the Skia objects of one operation. */
export interface SkiaScope {
  skia: SkiaApi;
  /** Returns `resource`, which is disposed when the scope ends. */
  trackResource<Resource extends SkiaResource>(resource: Resource): Resource;
}

export async function runInSkiaScope<Result>(
  skia: SkiaApi,
  work: (scope: SkiaScope) => Promise<Result>,
): Promise<Result> {
  const resources: SkiaResource[] = [];
  try {
    return await work({
      skia,
      trackResource(resource) {
        resources.push(resource);
        return resource;
      },
    });
  } finally {
    for (const resource of resources.reverse()) resource.dispose();
  }
}
