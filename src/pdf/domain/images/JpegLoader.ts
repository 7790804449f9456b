import { readImageStructure } from '@/imaging/domain/image-structure/readImageStructure';
import type {
  ImageStructure,
  JpegStructure,
} from '@/imaging/domain/image-structure/types';
import { BYTES_PER_MEGABYTE } from '@/lib/format';

import { countBytes } from '../byteChunks';
import { readFileInto } from '../readFileInto';
import { convertToJpeg, type ImagePdfServices } from './convertToJpeg';
import { type EmbeddableJpeg, extractJpeg, isEmbeddable } from './extractJpeg';

const ORIGINAL_QUALITY = 100;

function countEmbeddedBytes(jpeg: EmbeddableJpeg): number {
  return countBytes(jpeg.chunks) + countBytes(jpeg.iccProfileChunks);
}

/** Turns each image of a job into a JPEG that a PDF can hold. */
export class JpegLoader {
  // Reused, because the garbage collector frees large buffers late.
  private buffer = new Uint8Array(0);

  constructor(
    private readonly services: ImagePdfServices,
    private readonly quality: number,
    private readonly signal: AbortSignal,
  ) {}

  /** The result's chunks are valid until the next call. */
  async loadJpeg(uri: string): Promise<EmbeddableJpeg> {
    const structure = await readImageStructure(this.services.sourceReader, uri);
    if (!isEmbeddable(structure)) return this.loadConverted(uri, structure);

    const buffer = this.reserveBuffer(structure.sizeBytes);
    const original = await this.readJpeg(uri, structure, buffer);
    if (this.quality >= ORIGINAL_QUALITY) return original;
    const converted = await this.loadConverted(uri, structure);
    return countEmbeddedBytes(converted) < countEmbeddedBytes(original)
      ? converted
      : original;
  }

  private reserveBuffer(sizeBytes: number): Uint8Array {
    if (this.buffer.length < sizeBytes) {
      // The headroom saves a new buffer for each slightly larger photo.
      this.buffer = new Uint8Array(sizeBytes + BYTES_PER_MEGABYTE);
    }
    return this.buffer.subarray(0, sizeBytes);
  }

  private async readJpeg(
    uri: string,
    structure: JpegStructure,
    buffer: Uint8Array,
  ): Promise<EmbeddableJpeg> {
    const { services, signal } = this;
    const bytes = await readFileInto(
      services.sourceReader,
      uri,
      buffer,
      signal,
    );
    return extractJpeg(bytes, structure, signal);
  }

  private async loadConverted(
    sourceUri: string,
    sourceStructure: ImageStructure,
  ): Promise<EmbeddableJpeg> {
    const { services, quality } = this;
    const { uri } = await convertToJpeg(
      services,
      sourceUri,
      sourceStructure,
      quality,
    );
    try {
      const structure = await readImageStructure(services.sourceReader, uri);
      if (!isEmbeddable(structure)) {
        throw new Error(`converted image is not an 8-bit JPEG: uri=${uri}`);
      }
      return await this.readJpeg(
        uri,
        structure,
        new Uint8Array(structure.sizeBytes),
      );
    } finally {
      await services.appFiles.deleteTemporaryFile(uri);
    }
  }
}
