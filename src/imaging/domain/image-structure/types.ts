import type { ExifOrientation, ImageFormat, Size } from '@/imaging/types';

import type { ExifValues } from './exifValues';

export interface ByteRange {
  offset: number;
  length: number;
}

/** The range starts at the 0xFF prefix and ends after the payload. */
export interface JpegSegment extends ByteRange {
  /** The byte after the 0xFF prefix, such as 0xE1 for APP1. */
  marker: number;
}

export interface MetadataRange extends ByteRange {
  /** An EXIF block, an XMP packet, or a whole PNG text chunk. */
  kind: 'exif' | 'xmp' | 'pngText';
  bytes: Uint8Array;
}

/** `width` and `height` are the stored size, before orientation. */
interface BaseContainer extends Size {
  hasAlpha: boolean;
  metadataRanges: MetadataRange[];
}

export interface JpegFrame extends Size {
  /** 0xC0 is baseline, 0xC1 extended sequential and 0xC2 progressive. */
  frameMarker: number;
  /** Bits per component. */
  precision: number;
  componentCount: number;
}

export interface JpegContainer extends BaseContainer, JpegFrame {
  format: 'jpeg';
  /** Every segment after start-of-image, through the first start-of-scan. */
  segments: JpegSegment[];
}

export interface ChunkContainer extends BaseContainer {
  format: Exclude<ImageFormat, 'jpeg'>;
}

export type ImageStructure = (JpegContainer | ChunkContainer) & {
  sizeBytes: number;
  orientation: ExifOrientation;
  /** Tags of the first EXIF block. */
  exif: ExifValues;
};

export type JpegStructure = Extract<ImageStructure, { format: 'jpeg' }>;
