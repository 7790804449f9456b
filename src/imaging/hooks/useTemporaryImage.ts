import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { TEMPORARY_FILE_META } from '@/lib/queryClient';
import { QUERY_KEYS } from '@/lib/queryKeys';
import { createSerialQueue } from '@/lib/serialQueue';
import { releaseTemporaryFile } from '@/lib/temporaryFiles';
import { useServices } from '@/services';
import { throwIfCancelled } from '@/tasks/domain/cancellation';

import type { ImageRequest } from '../types';

const UNUSED_IMAGE_LIFETIME_MS = 20_000;
const MAX_THUMBNAIL_SIDE = 512;

// One decode at a time bounds memory, however many rows are on screen.
const enqueueThumbnail = createSerialQueue();
// A large image is its screen's subject and must not wait for thumbnails.
const enqueueLargeImage = createSerialQueue();

/** Renders `request` once, and deletes the file soon after its last use. */
export function useTemporaryImage(request: ImageRequest, maxSide: number) {
  const services = useServices();
  const enqueueRendering =
    maxSide > MAX_THUMBNAIL_SIDE ? enqueueLargeImage : enqueueThumbnail;
  return useQuery({
    queryKey: QUERY_KEYS.temporaryImage([...request.identity, maxSide]),
    queryFn: ({ signal }) =>
      enqueueRendering(async () => {
        // The signal aborts when the row scrolls away while it is still queued.
        throwIfCancelled(signal);
        const file = await request.renderImage(services, maxSide);
        if (signal.aborted)
          await releaseTemporaryFile(services.appFiles, file.uri);
        return file;
      }),
    placeholderData: keepPreviousData,
    gcTime: UNUSED_IMAGE_LIFETIME_MS,
    meta: TEMPORARY_FILE_META,
  });
}
