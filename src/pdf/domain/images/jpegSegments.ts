import { typedArrayFor } from 'pdf-lib/cjs';

import { hasPrefix } from '@/imaging/domain/image-structure/bytes';
import {
  MARKER_LENGTH,
  SEGMENT_HEADER_LENGTH,
  APP1,
  MARKER_PREFIX,
} from '@/imaging/domain/image-structure/jpegMarkers';
import type { JpegSegment } from '@/imaging/domain/image-structure/types';
import type { ExifOrientation } from '@/imaging/types';

const APP0 = 0xe0;
const APP14 = 0xee;
const APP15 = 0xef;
const COMMENT = 0xfe;
const ADOBE_PAYLOAD_LENGTH = 12;

// Version 1.1, square pixels and no thumbnail.
const PLAIN_JFIF_PAYLOAD = 'JFIF\0\x01\x01\0\0\x01\0\x01\0\0';

export function isMetadataMarker(marker: number): boolean {
  return (marker >= APP0 && marker <= APP15) || marker === COMMENT;
}

export function findPayloads(
  bytes: Uint8Array,
  segments: JpegSegment[],
  marker: number,
  identifier: string,
): Uint8Array[] {
  return segments
    .filter((segment) => segment.marker === marker)
    .map(({ offset, length }) =>
      bytes.subarray(offset + SEGMENT_HEADER_LENGTH, offset + length),
    )
    .filter((payload) => hasPrefix(payload, identifier));
}

export function findAdobePayload(
  bytes: Uint8Array,
  segments: JpegSegment[],
): Uint8Array | undefined {
  const [payload] = findPayloads(bytes, segments, APP14, 'Adobe');
  return payload?.subarray(0, ADOBE_PAYLOAD_LENGTH);
}

function createSegment(marker: number, payload: Uint8Array): Uint8Array {
  const length = SEGMENT_HEADER_LENGTH - MARKER_LENGTH + payload.length;
  return Uint8Array.of(MARKER_PREFIX, marker, length >> 8, length, ...payload);
}

/** An EXIF segment with no tag but Orientation. */
export function createOrientationSegment(
  orientation: ExifOrientation,
): Uint8Array {
  const tiffHeader = 'MM\0\x2a\0\0\0\x08';
  const entryCount = '\0\x01';
  const tagTypeAndCount = '\x01\x12\0\x03\0\0\0\x01';
  const value = String.fromCharCode(0, orientation, 0, 0);
  const nextDirectory = '\0\0\0\0';
  return createSegment(
    APP1,
    typedArrayFor(
      `Exif\0\0${tiffHeader}${entryCount}${tagTypeAndCount}${value}${nextDirectory}`,
    ),
  );
}

/** Returns the segments that a decoder needs, through the first scan header. */
export function stripHeaderMetadata(
  bytes: Uint8Array,
  segments: JpegSegment[],
): Uint8Array[] {
  // JFIF and Adobe segments stay because they select the color transform.
  const hasJfif = findPayloads(bytes, segments, APP0, 'JFIF\0').length > 0;
  const adobePayload = findAdobePayload(bytes, segments);
  return [
    ...(hasJfif
      ? [createSegment(APP0, typedArrayFor(PLAIN_JFIF_PAYLOAD))]
      : []),
    ...(adobePayload ? [createSegment(APP14, adobePayload)] : []),
    ...segments
      .filter(({ marker }) => !isMetadataMarker(marker))
      .map(({ offset, length }) => bytes.subarray(offset, offset + length)),
  ];
}
