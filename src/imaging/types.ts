import type { ImageFile, Services } from '@/services/types';

export type ImageFormat = 'jpeg' | 'png' | 'webp';

export type ImageExtension = 'jpg' | 'jpeg' | 'png' | 'webp';

/** Clockwise degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export type ExifOrientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

export type ScanFilter = 'original' | 'grayscale' | 'contrast';

export type Point = [x: number, y: number];

/** Four corners, clockwise from the top left. */
export type Quad = [Point, Point, Point, Point];

export interface Size {
  width: number;
  height: number;
}

/** How to render a reduced image of a photo, a scanned page or a PDF page. */
export interface ImageRequest {
  /** JSON values that are equal exactly when the rendered image is. */
  identity: unknown[];
  renderImage(services: Services, maxSide: number): Promise<ImageFile>;
}

export interface ScanPage {
  id: string;
  /** An upright JPEG without metadata. */
  imageUri: string;
  /** Fractions of the image's width and height. */
  corners: Quad;
  filter: ScanFilter;
  rotation: Rotation;
}

export type ImageServices = Pick<
  Services,
  'sourceReader' | 'appFiles' | 'imageCodec' | 'skia'
>;
