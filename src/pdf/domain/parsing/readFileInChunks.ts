import { BYTES_PER_MEGABYTE } from '@/lib/format';
import type { SourceReader } from '@/services/types';
import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

const CHUNK_BYTES = 2 * BYTES_PER_MEGABYTE;

/** One native read of a large file would hold a second copy of all of it. */
export async function readFileInChunks(
  sourceReader: SourceReader,
  uri: string,
  sizeBytes: number,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(sizeBytes);
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    await yieldAndCheckCancellation(signal);
    const length = Math.min(CHUNK_BYTES, sizeBytes - offset);
    bytes.set(await sourceReader.readRange(uri, offset, length), offset);
  }
  return bytes;
}
