import {
  MARKER_LENGTH,
  END_OF_IMAGE,
} from '@/imaging/domain/image-structure/jpegMarkers';
import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import { findMarkerInRange } from './findMarkerInRange';

const MAX_SEGMENT_LENGTH = MARKER_LENGTH + 0xffff;
// Enough for a segment that holds all four Huffman tables.
const LOOKBEHIND_BYTES = 512;
// With more zero words than this, a search of every byte is as quick.
const MAX_PROBE_COUNT = 2000;

/**
 * Whether only scan data and the end-of-image marker follow `scanOffset`.
 * False also means "not known".
 *
 * An appended JPEG has three zeros in a row shortly after a marker, both in its
 * EXIF header and in its DC Huffman table. Zero words are rare in scan data, so
 * probing those takes a third of the time of a search for every marker.
 */
export async function hasOnlyScanData(
  bytes: Uint8Array,
  scanOffset: number,
  signal: AbortSignal,
): Promise<boolean> {
  const findMarker = (start: number, end: number) =>
    findMarkerInRange(bytes.subarray(0, end), Math.max(scanOffset, start));

  const endOffset = bytes.length - MARKER_LENGTH;
  const tailMarker = findMarker(endOffset - MAX_SEGMENT_LENGTH, bytes.length);
  if (tailMarker !== endOffset || bytes[endOffset + 1] !== END_OF_IMAGE) {
    return false;
  }

  const alignedOffset = bytes.byteOffset + (bytes.byteOffset % 2);
  const words = new Uint16Array(bytes.buffer, alignedOffset, endOffset >> 1);
  let index = scanOffset >> 1;
  for (let probeCount = 0; probeCount < MAX_PROBE_COUNT; probeCount++) {
    await yieldAndCheckCancellation(signal);
    index = words.indexOf(0, index + 1);
    if (index < 0) return true;
    if (findMarker(index * 2 - LOOKBEHIND_BYTES, index * 2) >= 0) return false;
  }
  return false;
}
