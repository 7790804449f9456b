import type { ExifOrientation, Rotation } from '@/imaging/types';
import { writeTemporaryFile } from '@/lib/temporaryFiles';
import type { AppFiles } from '@/services/types';

import { joinChunks } from '../byteChunks';
import type {
  PageText,
  RecognizeText,
} from '../text-layer/createTextOperators';
import type { EmbeddableJpeg } from './extractJpeg';
import type { JpegLoader } from './JpegLoader';
import { createOrientationSegment } from './jpegSegments';
import { rotateOrientation } from './orientation';

export interface ImagePage {
  jpeg: EmbeddableJpeg;
  /** The JPEG's orientation combined with the user's rotation. */
  orientation: ExifOrientation;
  /** Null when recognition was not requested, or failed. */
  text: PageText | null;
}

interface ImagePageSources {
  appFiles: AppFiles;
  jpegLoader: JpegLoader;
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
    await appFiles.deleteTemporaryFile(uri);
  }
}

/** Reads all that a page needs, so that a bad image fails before any write. */
export async function loadImagePage(
  { appFiles, jpegLoader, recognizeText }: ImagePageSources,
  uri: string,
  rotation: Rotation,
): Promise<ImagePage> {
  const jpeg = await jpegLoader.loadJpeg(uri);
  const orientation = rotateOrientation(jpeg.orientation, rotation);
  if (!recognizeText) return { jpeg, orientation, text: null };
  const recognition =
    rotation === 0
      ? recognizeText(uri)
      : recognizeRotatedJpeg(appFiles, recognizeText, jpeg, orientation);
  return { jpeg, orientation, text: await recognition.catch(() => null) };
}
