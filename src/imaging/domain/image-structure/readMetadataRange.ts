import { BYTES_PER_MEGABYTE } from '@/lib/format';

import type { BufferedReader } from './bufferedReader';
import type { ByteRange, MetadataRange } from './types';

export const MAX_METADATA_LENGTH = BYTES_PER_MEGABYTE;

/** Reads at most `MAX_METADATA_LENGTH` bytes of `range`. */
export async function readMetadataRange(
  reader: BufferedReader,
  kind: MetadataRange['kind'],
  range: ByteRange,
): Promise<MetadataRange> {
  const length = Math.min(range.length, MAX_METADATA_LENGTH);
  const bytes = await reader.readBytes(range.offset, length);
  return { kind, offset: range.offset, length, bytes };
}
