import { convertToJpeg } from '@/imaging/domain/convertToJpeg';
import { readImageStructure } from '@/imaging/domain/image-structure/readImageStructure';
import type {
  ImageStructure,
  JpegStructure,
} from '@/imaging/domain/image-structure/types';
import type { ImageServices } from '@/imaging/types';
import { countBytes } from '@/lib/byteChunks';
import { releaseTemporaryFile } from '@/lib/temporaryFiles';
import { throwIfCancelled } from '@/tasks/domain/cancellation';

import { type EmbeddableJpeg, extractJpeg, isEmbeddable } from './extractJpeg';

export interface JpegOptions {
  services: ImageServices;
  quality: number;
  signal: AbortSignal;
}

const ORIGINAL_QUALITY = 100;

function countEmbeddedBytes(jpeg: EmbeddableJpeg): number {
  return countBytes(jpeg.chunks) + countBytes(jpeg.iccProfileChunks);
}

async function readJpeg(
  uri: string,
  structure: JpegStructure,
  { services, signal }: JpegOptions,
): Promise<EmbeddableJpeg> {
  const { sourceReader } = services;
  const bytes = await sourceReader.readRange(uri, 0, structure.sizeBytes);
  return extractJpeg(bytes, structure, signal);
}

async function loadConvertedJpeg(
  sourceUri: string,
  source: ImageStructure,
  options: JpegOptions,
): Promise<EmbeddableJpeg> {
  const { services, quality, signal } = options;
  throwIfCancelled(signal);
  const { uri } = await convertToJpeg(services, sourceUri, source, quality);
  try {
    const structure = await readImageStructure(services.sourceReader, uri);
    if (!isEmbeddable(structure)) {
      throw new Error(`converted image is not an 8-bit JPEG: uri=${uri}`);
    }
    return await readJpeg(uri, structure, options);
  } finally {
    await releaseTemporaryFile(services.appFiles, uri);
  }
}

/** Turns any supported image into a JPEG that a PDF can hold. */
export async function loadJpeg(
  uri: string,
  options: JpegOptions,
): Promise<EmbeddableJpeg> {
  const { services, quality } = options;
  const structure = await readImageStructure(services.sourceReader, uri);
  if (!isEmbeddable(structure))
    return loadConvertedJpeg(uri, structure, options);

  const original = await readJpeg(uri, structure, options);
  if (quality >= ORIGINAL_QUALITY) return original;
  const converted = await loadConvertedJpeg(uri, structure, options);
  return countEmbeddedBytes(converted) < countEmbeddedBytes(original)
    ? converted
    : original;
}
