import { createTemporaryPath } from '@/lib/temporaryFiles';
import { POINTS_PER_INCH } from '@/services/pdfRenderer';
import type {
  ImageEncoding,
  ImageFile,
  PdfPageSize,
  PdfRenderer,
} from '@/services/types';

import { deleteTemporaryFile } from './cache';
import { prepareAppFile } from './localFiles';
import { withProviderErrors } from './providerErrors';
import { getPdfPageRenderer } from '../../modules/pdf-page-renderer';

function getPageSize(uri: string, page: number): Promise<PdfPageSize> {
  return getPdfPageRenderer().getPageSize(uri, page - 1);
}

async function renderPage(
  uri: string,
  page: number,
  dpi: number,
  { format, quality }: ImageEncoding,
): Promise<ImageFile> {
  const pageSize = await getPageSize(uri, page);
  const [width, height] = [pageSize.width, pageSize.height].map((points) =>
    Math.max(1, Math.round((points * dpi) / POINTS_PER_INCH)),
  );
  const outputUri = prepareAppFile(createTemporaryPath(format)).uri;
  try {
    await getPdfPageRenderer().renderPage(
      uri,
      page - 1,
      width,
      height,
      format,
      quality,
      outputUri,
    );
  } catch (error) {
    deleteTemporaryFile(outputUri);
    throw error;
  }
  return { uri: outputUri, width, height };
}

export const pdfRenderer: PdfRenderer = {
  openDocument: withProviderErrors((uri) =>
    getPdfPageRenderer().openDocument(uri),
  ),
  getPageSize: withProviderErrors(getPageSize),
  renderPage: withProviderErrors(renderPage),
  closeDocument: withProviderErrors((uri) =>
    getPdfPageRenderer().closeDocument(uri),
  ),
};
