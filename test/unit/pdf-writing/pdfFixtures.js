import { PDFDocument, PDFName } from 'pdf-lib/cjs';

export const FONT = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>';

export function createStream(data, entries = '') {
  return `<< ${entries} /Length ${data.length} >>\nstream\n${data}\nendstream`;
}

export function createTextStream(text) {
  return createStream(`BT /F1 12 Tf 20 50 Td (${text}) Tj ET`);
}

/**
 * Writes an uncompressed PDF. Object 1 is the catalog, object 2 the page tree,
 * and objects 11 and up are the pages. Strings hold dictionary entries.
 */
export function createPdf({
  pages,
  objects = {},
  catalog = '',
  pageTree = `/Resources << /Font << /F1 ${FONT} >> >>`,
  trailer = '',
}) {
  const kids = pages.map((_, index) => `${11 + index} 0 R`).join(' ');
  const bodies = {
    1: `<< /Type /Catalog /Pages 2 0 R ${catalog} >>`,
    2: `<< /Type /Pages /Kids [${kids}] /Count ${pages.length} /MediaBox [0 0 200 100] ${pageTree} >>`,
    ...Object.fromEntries(
      pages.map((entries, index) => [
        11 + index,
        `<< /Type /Page /Parent 2 0 R ${entries} >>`,
      ]),
    ),
    ...objects,
  };
  let text = '%PDF-1.7\n';
  let table = 'xref\n0 1\n0000000000 65535 f \n';
  for (const [number, body] of Object.entries(bodies)) {
    table += `${number} 1\n${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += `${number} 0 obj\n${body}\nendobj\n`;
  }
  const end = `trailer\n<< /Size 100 /Root 1 0 R ${trailer} >>\nstartxref\n${text.length}\n%%EOF\n`;
  return Buffer.from(text + table + end, 'latin1');
}

/** One page for each text, with content streams in objects 21 and up. */
export function createTextPdf(texts, options = {}) {
  const streams = texts.map((text, index) => [
    21 + index,
    createTextStream(text),
  ]);
  return createPdf({
    pages: streams.map(([number]) => `/Contents ${number} 0 R`),
    ...options,
    objects: { ...Object.fromEntries(streams), ...options.objects },
  });
}

/** Resolves to a function that follows keys and indexes from the catalog. */
export async function createObjectLookup(bytes) {
  const { catalog } = await PDFDocument.load(new Uint8Array(bytes), {
    throwOnInvalidObject: true,
  });
  return (...path) =>
    path.reduce(
      (object, key) =>
        object?.lookup(typeof key === 'number' ? key : PDFName.of(key)),
      catalog,
    );
}
