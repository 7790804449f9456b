import { transcodeInWorker } from './imageCodec';
import { createPdfiumRenderer } from './pdfiumRenderer';
import { browserSourceReader } from './sourceReader';

export const browserPdfRenderer = createPdfiumRenderer({
  sourceReader: browserSourceReader,
  async loadLibrary() {
    const { PDFiumLibrary } = await import('@hyzyla/pdfium');
    return PDFiumLibrary.init({ wasmUrl: '/vendor/pdfium.wasm' });
  },
  encodeBitmap: ({ data, width, height }, encoding) =>
    transcodeInWorker(
      new ImageData(
        new Uint8ClampedArray(data.buffer as ArrayBuffer),
        width,
        height,
      ),
      encoding,
    ),
});
