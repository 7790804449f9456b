import type { ExifOrientation, Rotation } from '@/imaging/types';
import { joinChunks } from '@/lib/byteChunks';
import { releaseTemporaryFile, writeTemporaryFile } from '@/lib/temporaryFiles';
import type { AppFiles } from '@/services/types';
import { raceWithCancellation } from '@/tasks/domain/cancellation';

import type { EmbeddableJpeg } from './extractJpeg';
import { createOrientationSegment } from './jpegSegments';
import { type JpegOptions, loadJpeg } from './loadJpeg';
import { rotateOrientation } from './orientation';
import type {
  PageText,
  RecognizeText,
} from '../text-layer/createTextOperators';

export interface ImagePage {
  jpeg: EmbeddableJpeg;
  /** The JPEG's orientation combined with the user's rotation. */
  orientation: ExifOrientation;
  /** Null when recognition was not requested, or failed. */
  text: PageText | null;
}

interface ImagePageOptions extends JpegOptions {
  recognizeText?: RecognizeText;
}

/** An EXIF tag rotates the recognizer's copy without decoding any pixels. */
async function recognizeRotatedJpeg(
  appFiles: AppFiles,
  recognizeText: RecognizeText,
  jpeg: EmbeddableJpeg,
  orientation: ExifOrientation,
): Promise<PageText> {
  const [startMarker, ...chunks] = jpeg.chunks;
  const exifSegment = createOrientationSegment(orientation);
  const bytes = joinChunks([startMarker, exifSegment, ...chunks]);
  const uri = await writeTemporaryFile(appFiles, 'jpg', bytes);
  try {
    return await recognizeText(uri);
  } finally {
    await releaseTemporaryFile(appFiles, uri);
  }
}

/** Reads all that a page needs, so that a bad image fails before any write. */
export async function loadImagePage(
  uri: string,
  rotation: Rotation,
  { recognizeText, ...options }: ImagePageOptions,
): Promise<ImagePage> {
  const { appFiles } = options.services;
  const jpeg = await loadJpeg(uri, options);
  const orientation = rotateOrientation(jpeg.orientation, rotation);
  if (!recognizeText) return { jpeg, orientation, text: null };
  const recognition =
    rotation === 0
      ? recognizeText(uri)
      : recognizeRotatedJpeg(appFiles, recognizeText, jpeg, orientation);
  return {
    jpeg,
    orientation,
    text: await raceWithCancellation(
      recognition.catch(() => null),
      options.signal,
    ),
  };
}
