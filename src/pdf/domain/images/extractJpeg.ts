import {
  MARKER_LENGTH,
  SEGMENT_HEADER_LENGTH,
} from '@/imaging/domain/image-structure/jpegMarkers';
import type {
  ImageStructure,
  JpegStructure,
} from '@/imaging/domain/image-structure/types';
import type { ExifOrientation, Size } from '@/imaging/types';

import { hasOnlyScanData } from './hasOnlyScanData';
import { findAdobePayload, stripHeaderMetadata } from './jpegSegments';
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

const BASELINE_FRAME = 0xc0;
const EXTENDED_FRAME = 0xc1;
const PROGRESSIVE_FRAME = 0xc2;
const SUPPORTED_FRAMES = [BASELINE_FRAME, EXTENDED_FRAME, PROGRESSIVE_FRAME];

/** Whether PDF readers can decode the image as it is. */
export function isEmbeddable(
  structure: ImageStructure,
): structure is JpegStructure {
  return (
    structure.format === 'jpeg' &&
    SUPPORTED_FRAMES.includes(structure.frameMarker) &&
    structure.precision === 8 &&
    structure.componentCount !== 2
  );
}

/** A sequential scan of all components is the image's only scan. */
function hasSingleScan(bytes: Uint8Array, structure: JpegStructure): boolean {
  const { frameMarker, componentCount, segments } = structure;
  const countOffset =
    segments[segments.length - 1].offset + SEGMENT_HEADER_LENGTH;
  return (
    frameMarker !== PROGRESSIVE_FRAME && bytes[countOffset] === componentCount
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
  const isMetadataFree =
    hasSingleScan(bytes, structure) &&
    (await hasOnlyScanData(bytes, scanOffset, signal));
  const scanChunks = isMetadataFree
    ? [bytes.subarray(scanOffset)]
    : await stripScanMetadata(bytes, scanOffset, signal);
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
      ...scanChunks,
    ],
  };
}
