import type { ImageEncoding, ImageFile } from './imageCodec';

export type PdfOpenResult =
  { status: 'open'; pageCount: number } | { status: 'locked' };

/** The displayed size in points, with CropBox and rotation applied. */
export interface PdfPageSize {
  width: number;
  height: number;
}

/**
 * `uri` must be a seekable file, so a picked PDF is copied to the cache first.
 * `page` starts at 1. Page methods require a preceding `openDocument`, and
 * several documents can be open at once.
 */
export interface PdfRenderer {
  /** Rejects when the file is not a readable PDF. */
  openDocument(uri: string): Promise<PdfOpenResult>;
  getPageSize(uri: string, page: number): Promise<PdfPageSize>;
  /** Renders on white. Each side is `max(1, round(points * dpi / 72))` pixels. */
  renderPage(
    uri: string,
    page: number,
    dpi: number,
    encoding: ImageEncoding,
  ): Promise<ImageFile>;
  closeDocument(uri: string): Promise<void>;
}

export const POINTS_PER_INCH = 72;
