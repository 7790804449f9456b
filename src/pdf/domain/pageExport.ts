import { PREVIEW_QUALITY } from '@/imaging/domain/photoRequest';
import type { ImageRequest } from '@/imaging/types';
import { UserFacingError } from '@/lib/errors';
import { POINTS_PER_INCH } from '@/services/pdfRenderer';
import type {
  ImageEncoding,
  ImageFile,
  PdfPageSize,
  PdfRenderer,
} from '@/services/types';

export const DPI_RANGE = { min: 72, max: 300 };
export const QUALITY_RANGE = { min: 10, max: 100 };

// A bitmap of 144 MB, which is an A2 sheet at 300 dpi.
const MAX_PIXEL_COUNT = 36_000_000;
const MAX_SIDE_PIXELS = 16_000;

function getHighestDpi({ width, height }: PdfPageSize): number {
  const scale = Math.min(
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
    MAX_SIDE_PIXELS / Math.max(width, height),
  );
  return Math.floor(scale * POINTS_PER_INCH);
}

/** Rejects a page that is too large, naming the resolution that would fit. */
export async function renderPageWithinLimit(
  pdfRenderer: PdfRenderer,
  uri: string,
  page: number,
  { dpi, format, quality }: ImageEncoding & { dpi: number },
): Promise<ImageFile> {
  const highestDpi = getHighestDpi(await pdfRenderer.getPageSize(uri, page));
  if (dpi <= highestDpi)
    return pdfRenderer.renderPage(uri, page, dpi, { format, quality });
  const advice =
    highestDpi >= DPI_RANGE.min
      ? `It fits at ${highestDpi} dpi or less.`
      : `It would fit only at ${highestDpi} dpi, below the lowest setting.`;
  throw new UserFacingError(
    `Page ${page} is too large to render at ${dpi} dpi. ${advice}`,
  );
}

export function createPdfPageRequest(uri: string, page: number): ImageRequest {
  return {
    identity: ['pdfPage', uri, page],
    async renderImage({ pdfRenderer }, maxSide) {
      const { width, height } = await pdfRenderer.getPageSize(uri, page);
      const dpi = (maxSide / Math.max(width, height)) * POINTS_PER_INCH;
      return pdfRenderer.renderPage(uri, page, dpi, {
        format: 'jpeg',
        quality: PREVIEW_QUALITY,
      });
    },
  };
}
