import { BYTES_PER_MEGABYTE } from '@/lib/format';

import type { BufferedReader } from './bufferedReader';
import { hasPrefix } from './bytes';
import type { ByteRange, MetadataRange } from './types';

/** Required in JPEG. Some writers also put it in PNG and WebP chunks. */
export const EXIF_IDENTIFIER = 'Exif\0';

// A padding byte follows the identifier, and its value varies between cameras.
const EXIF_PREFIX_LENGTH = EXIF_IDENTIFIER.length + 1;

const MAX_METADATA_LENGTH = BYTES_PER_MEGABYTE;

/** Reads at most `MAX_METADATA_LENGTH` bytes of `range`. */
export async function readMetadataRange(
  reader: BufferedReader,
  kind: MetadataRange['kind'],
  range: ByteRange,
): Promise<MetadataRange> {
  const length = Math.min(range.length, MAX_METADATA_LENGTH);
  const bytes = await reader.readBytes(range.offset, length);
  const prefixLength = hasPrefix(bytes, EXIF_IDENTIFIER)
    ? Math.min(EXIF_PREFIX_LENGTH, length)
    : 0;
  return {
    kind,
    offset: range.offset + prefixLength,
    length: length - prefixLength,
    bytes: bytes.subarray(prefixLength),
  };
}
