import type {
  ImageStructure,
  JpegStructure,
} from '@/imaging/domain/image-structure/types';
import type { ExifOrientation, Size } from '@/imaging/types';

import {
  findAdobePayload,
  MARKER_LENGTH,
  stripHeaderMetadata,
} from './jpegSegments';
import { readIccProfile } from './readIccProfile';
import { stripScanMetadata } from './stripScanMetadata';

/** What a PDF needs of a JPEG. The size is the stored one. */
export interface EmbeddableJpeg extends Size {
  /** A JPEG without metadata. The first chunk is its start-of-image marker. */
  chunks: Uint8Array[];
  iccProfileChunks: Uint8Array[];
  orientation: ExifOrientation;
  componentCount: number;
  /** Adobe stores CMYK values inverted. */
  isInverted: boolean;
}

// Baseline, extended sequential and progressive, all with Huffman coding.
const SUPPORTED_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

/** Whether PDF readers can decode the image as it is. */
export function isEmbeddable(
  structure: ImageStructure,
): structure is JpegStructure {
  return (
    structure.format === 'jpeg' &&
    SUPPORTED_FRAME_MARKERS.includes(structure.frameMarker) &&
    structure.precision === 8 &&
    structure.componentCount !== 2
  );
}

/** The result's chunks are views of `bytes`, the whole file. */
export async function extractJpeg(
  bytes: Uint8Array,
  structure: JpegStructure,
  signal: AbortSignal,
): Promise<EmbeddableJpeg> {
  const { width, height, orientation, componentCount, segments } = structure;
  const scanHeader = segments[segments.length - 1];
  const scanOffset = scanHeader.offset + scanHeader.length;
  return {
    width,
    height,
    orientation,
    componentCount,
    isInverted:
      componentCount === 4 && findAdobePayload(bytes, segments) !== undefined,
    iccProfileChunks: readIccProfile(bytes, structure),
    chunks: [
      bytes.subarray(0, MARKER_LENGTH),
      ...stripHeaderMetadata(bytes, segments),
      ...(await stripScanMetadata(bytes, scanOffset, signal)),
    ],
  };
}
