import type { ImageExtension } from '@/imaging/types';
import type { PhotoMetadata } from '@/reading/types';

export type ImageOrigin = 'gallery' | 'files';

/** A picked image that passed every check. */
export interface SelectedImage {
  id: string;
  uri: string;
  originalName: string;
  /** True when `originalName` is a placeholder from the picker. */
  isNameHidden: boolean;
  extension: ImageExtension;
  sizeBytes: number;
  metadata: PhotoMetadata;
}

/** A picked PDF, copied to the cache and open in the `PdfRenderer`. */
export interface SelectedPdf {
  uri: string;
  name: string;
  sizeBytes: number;
  pageCount: number;
}

export interface Rejection {
  name: string;
  reason: string;
}

export interface SelectionLimits {
  maxImageCount: number;
  maxTotalBytes: number;
}

export interface ImageSelection {
  images: SelectedImage[];
  rejections: Rejection[];
}
