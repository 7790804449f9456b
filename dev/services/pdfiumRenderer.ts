import type {
  PDFiumDocument,
  PDFiumLibrary,
  PDFiumPage,
  PDFiumPageRender,
} from '@hyzyla/pdfium';

import { POINTS_PER_INCH } from '@/services/pdfRenderer';
import type {
  ImageEncoding,
  ImageFile,
  PdfRenderer,
  SourceReader,
} from '@/services/types';

interface PdfiumHost {
  sourceReader: SourceReader;
  loadLibrary(): Promise<Pick<PDFiumLibrary, 'loadDocument'>>;
  encodeBitmap(
    bitmap: PDFiumPageRender,
    encoding: ImageEncoding,
  ): Promise<ImageFile>;
}

/** PDFium in WebAssembly, for the browser preview and the benchmarks. */
export function createPdfiumRenderer({
  sourceReader,
  loadLibrary,
  encodeBitmap,
}: PdfiumHost): PdfRenderer {
  let library: Awaited<ReturnType<typeof loadLibrary>> | undefined;
  // Only rendering frees a page, so a measured page is kept until then.
  const openFiles = new Map<
    string,
    { document: PDFiumDocument; pages: Map<number, PDFiumPage> }
  >();

  function loadPage(uri: string, pageNumber: number): PDFiumPage {
    const file = openFiles.get(uri);
    if (!file) throw new Error(`uri ${uri} is not open`);
    const page =
      file.pages.get(pageNumber) ?? file.document.getPage(pageNumber - 1);
    if (page.getOriginalSize().originalWidth === 0)
      throw new Error(`Page ${pageNumber} is damaged`);
    file.pages.set(pageNumber, page);
    return page;
  }

  return {
    async openDocument(uri) {
      library ??= await loadLibrary();
      const bytes = await sourceReader.readRange(
        uri,
        0,
        await sourceReader.getSize(uri),
      );
      const document = await library.loadDocument(bytes).catch((error) => {
        if (!/password/i.test(error.message)) throw error;
      });
      if (!document) return { status: 'locked' };
      document.initializeFormFields();
      openFiles.set(uri, { document, pages: new Map() });
      return { status: 'open', pageCount: document.getPageCount() };
    },
    async getPageSize(uri, pageNumber) {
      const { originalWidth, originalHeight } = loadPage(
        uri,
        pageNumber,
      ).getOriginalSize();
      return { width: originalWidth, height: originalHeight };
    },
    async renderPage(uri, pageNumber, dpi, encoding) {
      const page = loadPage(uri, pageNumber);
      openFiles.get(uri)?.pages.delete(pageNumber);
      const { originalWidth, originalHeight } = page.getOriginalSize();
      const [width, height] = [originalWidth, originalHeight].map((points) =>
        Math.max(1, Math.round((points * dpi) / POINTS_PER_INCH)),
      );
      return encodeBitmap(
        await page.render({
          width,
          height,
          render: 'bitmap',
          renderFormFields: true,
        }),
        encoding,
      );
    },
    async closeDocument(uri) {
      openFiles.get(uri)?.document.destroy();
      openFiles.delete(uri);
    },
  };
}
