import type { BufferedReader } from './bufferedReader';
import { createDataView, readLatin1 } from './bytes';
import type { ByteRange } from './types';

export const CHUNK_HEADER_LENGTH = 8;
export const CHECKSUM_LENGTH = 4;

/** The range covers the header, the payload and the checksum. */
export interface PngChunk extends ByteRange {
  type: string;
  payload: ByteRange;
}

export async function readPngChunk(
  reader: BufferedReader,
  offset: number,
): Promise<PngChunk> {
  const header = await reader.readBytes(offset, CHUNK_HEADER_LENGTH);
  const payloadLength = createDataView(header).getUint32(0);
  return {
    type: readLatin1(header, 4, 4),
    offset,
    length: CHUNK_HEADER_LENGTH + payloadLength + CHECKSUM_LENGTH,
    payload: { offset: offset + CHUNK_HEADER_LENGTH, length: payloadLength },
  };
}

/**
 * Returns the offset after the run of chunks with the type and length of
 * `firstChunk`. Encoders split pixels into thousands of equal IDAT chunks, so a
 * binary search replaces a read of each.
 */
export async function findChunkRunEnd(
  reader: BufferedReader,
  firstChunk: PngChunk,
): Promise<number> {
  const { type, offset, length } = firstChunk;
  let lowIndex = 0;
  let highIndex = Math.floor((reader.sizeBytes - offset) / length) - 1;
  // The run usually fills the file, which the first probe confirms.
  let probeIndex = highIndex;
  while (lowIndex < highIndex) {
    const chunk = await readPngChunk(reader, offset + probeIndex * length);
    if (chunk.type === type && chunk.length === length) lowIndex = probeIndex;
    else highIndex = probeIndex - 1;
    probeIndex = Math.ceil((lowIndex + highIndex) / 2);
  }
  return offset + (lowIndex + 1) * length;
}
