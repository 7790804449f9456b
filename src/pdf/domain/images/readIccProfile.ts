import {
  createDataView,
  readLatin1,
} from '@/imaging/domain/image-structure/bytes';
import type { JpegStructure } from '@/imaging/domain/image-structure/types';
import { countBytes } from '@/lib/byteChunks';

import { findPayloads } from './jpegSegments';

const APP2 = 0xe2;
const IDENTIFIER = 'ICC_PROFILE\0';
// A sequence number and a chunk count follow the identifier.
const SEQUENCE_OFFSET = IDENTIFIER.length;
const DATA_OFFSET = SEQUENCE_OFFSET + 2;

const PROFILE_HEADER_LENGTH = 128;
const COLOR_SPACE_OFFSET = 16;
const COMPONENT_COUNTS: Partial<Record<string, number>> = {
  GRAY: 1,
  'RGB ': 3,
  CMYK: 4,
};

/** Returns the profile's chunks, or none when it does not fit the image. */
export function readIccProfile(
  bytes: Uint8Array,
  { segments, componentCount }: JpegStructure,
): Uint8Array[] {
  const chunks = findPayloads(bytes, segments, APP2, IDENTIFIER)
    .sort((first, second) => first[SEQUENCE_OFFSET] - second[SEQUENCE_OFFSET])
    .map((payload) => payload.subarray(DATA_OFFSET));
  const [header] = chunks;
  if (!header || header.length < PROFILE_HEADER_LENGTH) return [];
  const isComplete = createDataView(header).getUint32(0) <= countBytes(chunks);
  const colorSpace = readLatin1(header, COLOR_SPACE_OFFSET, 4);
  return isComplete && COMPONENT_COUNTS[colorSpace] === componentCount
    ? chunks
    : [];
}
