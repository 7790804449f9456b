import type { BufferedReader } from './bufferedReader';
import { createDataView, readLatin1 } from './bytes';
import { createDamagedError, createTruncatedError } from './imageErrors';
import { parseWebpHeader, WEBP_HEADER_LENGTH } from './parseWebpHeader';
import { readMetadataRange } from './readMetadataRange';
import type { ChunkContainer, MetadataRange } from './types';

const CHUNK_HEADER_LENGTH = 8;
const FIRST_CHUNK_OFFSET = 12;
const PIXEL_CHUNK_TYPES = ['VP8 ', 'VP8L', 'ANMF'];

/** Bounds the time spent on a damaged file or a very long animation. */
const MAX_CHUNK_COUNT = 10_000;

async function readRiffChunk(reader: BufferedReader, chunkOffset: number) {
  const header = await reader.readBytes(chunkOffset, CHUNK_HEADER_LENGTH);
  const offset = chunkOffset + CHUNK_HEADER_LENGTH;
  const length = createDataView(header).getUint32(4, true);
  return {
    type: readLatin1(header, 0, 4),
    payload: { offset, length },
    endOffset: offset + length,
  };
}

async function readImageHeader(reader: BufferedReader) {
  const { type, payload } = await readRiffChunk(reader, FIRST_CHUNK_OFFSET);
  const length = Math.min(payload.length, WEBP_HEADER_LENGTH);
  return parseWebpHeader(type, await reader.readBytes(payload.offset, length));
}

export async function readWebpContainer(
  reader: BufferedReader,
): Promise<ChunkContainer> {
  const rootChunk = await readRiffChunk(reader, 0);
  if (rootChunk.endOffset > reader.sizeBytes) throw createTruncatedError();

  const header = await readImageHeader(reader);
  const metadataRanges: MetadataRange[] = [];
  let hasPixels = false;
  let offset = FIRST_CHUNK_OFFSET;

  for (let chunkCount = 0; chunkCount < MAX_CHUNK_COUNT; chunkCount++) {
    if (offset + CHUNK_HEADER_LENGTH > rootChunk.endOffset) break;
    const { type, payload, endOffset } = await readRiffChunk(reader, offset);
    // A malformed chunk after the pixels only loses metadata.
    if (endOffset > rootChunk.endOffset) break;

    if (PIXEL_CHUNK_TYPES.includes(type)) {
      hasPixels = true;
    } else if (type === 'EXIF') {
      metadataRanges.push(await readMetadataRange(reader, 'exif', payload));
    } else if (type === 'XMP ') {
      metadataRanges.push(await readMetadataRange(reader, 'xmp', payload));
    }
    // Chunks are padded to an even length.
    offset = endOffset + (payload.length % 2);
  }
  if (!hasPixels) throw createDamagedError();
  return { format: 'webp', ...header, metadataRanges };
}
