import type { ExifOrientation, Size } from '@/imaging/types';
import { UserFacingError } from '@/lib/errors';
import { formatInteger } from '@/lib/format';
import type { SourceReader } from '@/services/types';

import { openBufferedReader } from './bufferedReader';
import { detectFormat } from './detectFormat';
import { parseExifValues } from './exifValues';
import { createDamagedError } from './imageErrors';
import { readJpegContainer } from './readJpegContainer';
import { readPngContainer } from './readPngContainer';
import { readWebpContainer } from './readWebpContainer';
import type { ImageStructure } from './types';

export const MAX_IMAGE_MEGAPIXELS = 250;

const PIXELS_PER_MEGAPIXEL = 1_000_000;
const ORIENTATIONS: ExifOrientation[] = [1, 2, 3, 4, 5, 6, 7, 8];

const CONTAINER_READERS = {
  jpeg: readJpegContainer,
  png: readPngContainer,
  webp: readWebpContainer,
};

function validateSize({ width, height }: Size): void {
  if (width === 0 || height === 0) throw createDamagedError();
  if (width * height > MAX_IMAGE_MEGAPIXELS * PIXELS_PER_MEGAPIXEL) {
    throw new UserFacingError(
      `This image is too large: ${formatInteger(width)} × ${formatInteger(height)} pixels. The limit is ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
    );
  }
}

/**
 * Reads an image's headers without decoding pixels. Rejects with a
 * `UserFacingError` for an empty, unsupported, damaged, truncated or oversized
 * image.
 */
export async function readImageStructure(
  sourceReader: SourceReader,
  uri: string,
): Promise<ImageStructure> {
  const reader = await openBufferedReader(sourceReader, uri);
  const format = await detectFormat(reader);
  const container = await CONTAINER_READERS[format](reader);
  validateSize(container);

  const exif = parseExifValues(
    container.metadataRanges
      .filter(({ kind }) => kind === 'exif')
      .map(({ bytes }) => bytes),
  );
  return {
    ...container,
    sizeBytes: reader.sizeBytes,
    orientation: ORIENTATIONS.find((value) => value === exif.Orientation) ?? 1,
    exif,
  };
}
