import type { Rotation } from '@/imaging/types';

export interface PageSetup {
  pageSize: 'A4' | 'Letter' | 'fit';
  /** Ignored when `pageSize` is `fit`. */
  orientation: 'portrait' | 'landscape' | 'auto';
  marginMm: number;
}

export interface PdfImage {
  uri: string;
  name: string;
  /** Applied after the image's EXIF orientation. */
  rotation: Rotation;
}
