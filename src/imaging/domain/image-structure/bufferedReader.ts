import type { SourceReader } from '@/services/types';

import { createTruncatedError } from './imageErrors';

export const BUFFER_LENGTH = 64 * 1024;

export interface BufferedReader {
  sizeBytes: number;
  /** Rejects as truncated when the file ends before `offset + length`. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

/** Reads ahead, because each `readRange` is a native call on a phone. */
export async function openBufferedReader(
  sourceReader: SourceReader,
  uri: string,
): Promise<BufferedReader> {
  const sizeBytes = await sourceReader.getSize(uri);
  let buffer: Uint8Array = new Uint8Array(0);
  let bufferOffset = 0;

  async function readBytes(offset: number, length: number) {
    const endOffset = offset + length;
    if (endOffset > sizeBytes) throw createTruncatedError();
    if (offset < bufferOffset || endOffset > bufferOffset + buffer.length) {
      const readAheadLength = Math.min(BUFFER_LENGTH, sizeBytes - offset);
      const readLength = Math.max(length, readAheadLength);
      buffer = await sourceReader.readRange(uri, offset, readLength);
      bufferOffset = offset;
      if (buffer.length < readLength) throw createTruncatedError();
    }
    return buffer.subarray(offset - bufferOffset, endOffset - bufferOffset);
  }

  return { sizeBytes, readBytes };
}
