// Reads a PDF with PDFium, which shares no code with the app's PDF writer.
import { PDFiumLibrary } from '@hyzyla/pdfium';

const BITMAP_LONG_SIDE = 400;
const BYTES_PER_PIXEL = 4;

let libraryPromise;

function getPixelIndex(fraction, pixelCount) {
  return Math.min(pixelCount - 1, Math.floor(fraction * pixelCount));
}

async function readPage(page) {
  const { originalWidth: width, originalHeight: height } =
    page.getOriginalSize();
  // Rendering closes the page, so the text is read first.
  const text = page.getText().replaceAll('\r\n', '\n');
  const scale = BITMAP_LONG_SIDE / Math.max(width, height);
  const bitmap = await page.render({
    width: Math.ceil(width * scale),
    height: Math.ceil(height * scale),
    render: 'bitmap',
  });

  function getPixel(xFraction, yFraction) {
    const row = getPixelIndex(yFraction, bitmap.height);
    const column = getPixelIndex(xFraction, bitmap.width);
    const offset = (row * bitmap.width + column) * BYTES_PER_PIXEL;
    return [...bitmap.data.subarray(offset, offset + 3)];
  }

  return { width, height, text, getPixel };
}

/**
 * Resolves to one `{ width, height, text, getPixel }` per page, with sizes in
 * points as displayed. `getPixel` takes fractions from the top left corner and
 * returns `[red, green, blue]`.
 */
export async function readPdf(bytes) {
  libraryPromise ??= PDFiumLibrary.init();
  const library = await libraryPromise;
  const pdf = await library.loadDocument(new Uint8Array(bytes));
  try {
    const pages = [];
    for (const page of pdf.pages()) pages.push(await readPage(page));
    return pages;
  } finally {
    pdf.destroy();
  }
}
