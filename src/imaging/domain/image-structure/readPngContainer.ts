import type { BufferedReader } from './bufferedReader';
import { createDataView } from './bytes';
import { PNG_SIGNATURE } from './detectFormat';
import { createDamagedError, createTruncatedError } from './imageErrors';
import { findChunkRunEnd, readPngChunk } from './pngChunks';
import { readMetadataRange } from './readMetadataRange';
import type { ChunkContainer, MetadataRange } from './types';

const IMAGE_HEADER_LENGTH = 13;
const ALPHA_COLOR_FLAG = 4;
const CHUNK_TYPE_PATTERN = /^[A-Za-z]{4}$/;
const TEXT_CHUNK_TYPES = ['tEXt', 'zTXt', 'iTXt'];

/** Bounds the time spent on a damaged file. A run of IDAT chunks is one step. */
const MAX_STEP_COUNT = 20_000;

const BIT_DEPTHS_BY_COLOR_TYPE: Partial<Record<number, number[]>> = {
  0: [1, 2, 4, 8, 16],
  2: [8, 16],
  3: [1, 2, 4, 8],
  4: [8, 16],
  6: [8, 16],
};

async function readImageHeader(reader: BufferedReader) {
  const { type, payload } = await readPngChunk(reader, PNG_SIGNATURE.length);
  if (type !== 'IHDR' || payload.length !== IMAGE_HEADER_LENGTH) {
    throw createDamagedError();
  }
  const bytes = await reader.readBytes(payload.offset, payload.length);
  const view = createDataView(bytes);
  const bitDepth = view.getUint8(8);
  const colorType = view.getUint8(9);
  if (!BIT_DEPTHS_BY_COLOR_TYPE[colorType]?.includes(bitDepth)) {
    throw createDamagedError();
  }
  return {
    width: view.getUint32(0),
    height: view.getUint32(4),
    hasAlpha: (colorType & ALPHA_COLOR_FLAG) !== 0,
  };
}

export async function readPngContainer(
  reader: BufferedReader,
): Promise<ChunkContainer> {
  const header = await readImageHeader(reader);
  const metadataRanges: MetadataRange[] = [];
  let { hasAlpha } = header;
  let pixelChunkLength: number | undefined;
  let offset = PNG_SIGNATURE.length;

  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) {
    const chunk = await readPngChunk(reader, offset);
    const { type, length, payload } = chunk;
    if (!CHUNK_TYPE_PATTERN.test(type)) throw createDamagedError();
    offset += length;
    if (offset > reader.sizeBytes) throw createTruncatedError();

    if (type === 'IDAT') {
      if (length === pixelChunkLength) {
        offset = await findChunkRunEnd(reader, chunk);
      }
      pixelChunkLength = length;
    } else if (type === 'tRNS') {
      hasAlpha = true;
    } else if (type === 'eXIf') {
      metadataRanges.push(await readMetadataRange(reader, 'exif', payload));
    } else if (TEXT_CHUNK_TYPES.includes(type)) {
      metadataRanges.push(await readMetadataRange(reader, 'pngText', chunk));
    } else if (type === 'IEND') {
      if (pixelChunkLength === undefined) throw createDamagedError();
      return { format: 'png', ...header, hasAlpha, metadataRanges };
    }
  }
  throw createDamagedError();
}
