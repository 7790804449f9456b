import { createDataView } from '@/imaging/domain/image-structure/bytes';
import {
  createDamagedError,
  createTruncatedError,
} from '@/imaging/domain/image-structure/imageErrors';
import {
  MARKER_LENGTH,
  SEGMENT_HEADER_LENGTH,
  END_OF_IMAGE,
  HUFFMAN_TABLE,
  MARKER_PREFIX,
  RESTART_INTERVAL,
  START_OF_SCAN,
} from '@/imaging/domain/image-structure/jpegMarkers';
import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import { findMarkerInRange } from './findMarkerInRange';
import { isMetadataMarker } from './jpegSegments';

const QUANTIZATION_TABLE = 0xdb;
const LINE_COUNT = 0xdc;
const SCAN_SEGMENT_MARKERS = [
  START_OF_SCAN,
  HUFFMAN_TABLE,
  QUANTIZATION_TABLE,
  LINE_COUNT,
  RESTART_INTERVAL,
];
const SEARCH_WINDOW_BYTES = 1024 * 1024;

async function findMarker(
  bytes: Uint8Array,
  start: number,
  signal: AbortSignal,
): Promise<number> {
  for (let from = start; from < bytes.length; from += SEARCH_WINDOW_BYTES) {
    await yieldAndCheckCancellation(signal);
    // Windows overlap by one byte, since a marker can span two of them.
    const range = bytes.subarray(0, from + SEARCH_WINDOW_BYTES + 1);
    const offset = findMarkerInRange(range, from);
    if (offset >= 0) return offset;
  }
  throw createTruncatedError();
}

/**
 * Returns a JPEG's data from `scanOffset` through its own end-of-image marker,
 * without metadata between scans. Second images and motion-photo videos follow
 * that marker, and no header reliably announces them, so it is searched for.
 */
export async function stripScanMetadata(
  bytes: Uint8Array,
  scanOffset: number,
  signal: AbortSignal,
): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  let chunkStart = scanOffset;
  let offset = await findMarker(bytes, scanOffset, signal);
  while (bytes[offset + 1] !== END_OF_IMAGE) {
    if (offset + SEGMENT_HEADER_LENGTH > bytes.length)
      throw createTruncatedError();
    const marker = bytes[offset + 1];
    const lengthOffset = offset + MARKER_LENGTH;
    const end = lengthOffset + createDataView(bytes).getUint16(lengthOffset);
    if (isMetadataMarker(marker)) {
      chunks.push(bytes.subarray(chunkStart, offset));
      chunkStart = end;
    } else if (!SCAN_SEGMENT_MARKERS.includes(marker)) {
      throw createDamagedError();
    }
    // Only a scan header is followed by data. Otherwise the marker was noise.
    if (marker !== START_OF_SCAN && bytes[end] !== MARKER_PREFIX)
      throw createDamagedError();
    offset = await findMarker(bytes, end, signal);
  }
  return [...chunks, bytes.subarray(chunkStart, offset + MARKER_LENGTH)];
}
