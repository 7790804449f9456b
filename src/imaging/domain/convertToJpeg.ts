import { releaseTemporaryFile } from '@/lib/temporaryFiles';
import type { ImageCodec, ImageEncoding, ImageFile } from '@/services/types';
import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import type { ImageServices } from '../types';
import type { ImageStructure } from './image-structure/types';
import { getLongerSide, scaleSizeToArea } from './sizes';
import {
  decodeImageFile,
  flattenOnWhite,
  writeTemporaryImage,
} from './skia/skiaImages';
import { runInSkiaScope } from './skia/skiaScope';

// A bitmap takes 4 bytes a pixel, and flattening transparency needs two of them.
const MAX_OPAQUE_PIXELS = 52_000_000;
const MAX_TRANSPARENT_PIXELS = MAX_OPAQUE_PIXELS / 2;

function transcodeImage(
  imageCodec: ImageCodec,
  uri: string,
  structure: ImageStructure,
  encoding: ImageEncoding,
): Promise<ImageFile> {
  const maxPixels = structure.hasAlpha
    ? MAX_TRANSPARENT_PIXELS
    : MAX_OPAQUE_PIXELS;
  if (structure.width * structure.height <= maxPixels) {
    return imageCodec.reencodeImage(uri, encoding);
  }
  const maxSide = getLongerSide(scaleSizeToArea(structure, maxPixels));
  return imageCodec.downscaleImage(uri, maxSide, encoding);
}

/** Resolves to an upright temporary JPEG, with transparent areas in white. */
export async function convertToJpeg(
  services: ImageServices,
  uri: string,
  structure: ImageStructure,
  quality: number,
): Promise<ImageFile> {
  const file = await transcodeImage(services.imageCodec, uri, structure, {
    format: structure.hasAlpha ? 'png' : 'jpeg',
    quality,
  });
  if (!structure.hasAlpha) return file;

  return runInSkiaScope(services.skia, async (scope) => {
    const image = flattenOnWhite(
      scope,
      scope.trackResource(await decodeImageFile(services, file.uri)),
    );
    await yieldAndCheckCancellation();
    return writeTemporaryImage(services, image, { format: 'jpeg', quality });
  }).finally(() => releaseTemporaryFile(services.appFiles, file.uri));
}
