import type { SourceReader } from '@/services/types';

import { passCheckpoint } from './checkpoint';

const CHUNK_BYTES = 1024 * 1024;

/** Reads in interruptible chunks. Resolves to the filled part of `buffer`. */
export async function readFileInto(
  sourceReader: SourceReader,
  uri: string,
  buffer: Uint8Array,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  let offset = 0;
  while (offset < buffer.length) {
    await passCheckpoint(signal);
    const length = Math.min(CHUNK_BYTES, buffer.length - offset);
    const chunk = await sourceReader.readRange(uri, offset, length);
    buffer.set(chunk, offset);
    offset += chunk.length;
    if (chunk.length < length) break;
  }
  return buffer.subarray(0, offset);
}
