import fc from 'fast-check';
import { PDFDocument } from 'pdf-lib/cjs';

import { loadSourcePdf } from '@/pdf/domain/loadSourcePdf';
import {
  MAX_ORGANIZE_BYTES,
  MAX_ORGANIZE_OBJECTS,
} from '@/pdf/domain/organizeLimits';
import { CancellationError } from '@/tasks/domain/cancellation';

import {
  createObjectLookup,
  createStream,
  createTextPdf,
  createTextStream,
} from './pdfFixtures';
import { loadSource, selectPages, setUpPdfJob } from './pdfJob';
import { readPdf } from '../../support/readPdf';
import {
  concatBytes,
  createSourceReader,
} from '../image-structure/imageFixtures';
import { mutateBytes } from '../image-structure/mutateBytes';

const DAMAGED_ERROR = {
  name: 'UserFacingError',
  message: 'source.pdf is damaged and cannot be read.',
};
const CONTENT = 'BT /F1 12 Tf 20 50 Td (upstream) Tj ET';

const job = setUpPdfJob();
const createVariant = (objects) => createTextPdf(['upstream'], { objects });

async function createCompressedPdf() {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.addPage().drawText('upstream');
  pdf.addPage().drawText('downstream');
  return Buffer.from(await pdf.save({ useObjectStreams: true }));
}

test.each(
  Object.entries({
    'object streams': createCompressedPdf,
    'an indirect stream length': () =>
      createVariant({
        21: `<< /Length 30 0 R >>stream\r\n${CONTENT}\r\nendstream`,
        30: CONTENT.length,
      }),
    'an incremental update': () =>
      concatBytes(
        createTextPdf(['old']),
        `21 0 obj\n${createTextStream('upstream')}\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF`,
      ),
    'shifted cross-reference offsets': () =>
      concatBytes('junk\n', createVariant()),
    'keywords in a string': () =>
      createVariant({ 30: '<< /Title (stream, endobj and trailer) >>' }),
    'an embedded PDF': () =>
      createVariant({
        30: createStream(createTextPdf(['inner']).toString('latin1')),
      }),
    'an empty object': () => createVariant({ 30: '' }),
  }),
)('reads a PDF with %s', async (_name, createInput) => {
  const source = await loadSource(await createInput());
  const { bytes } = await job.writePages(selectPages(source, [1]));
  expect(await readPdf(bytes)).toMatchObject([{ text: 'upstream' }]);
});

test.each(
  Object.entries({
    'an empty file': Buffer.alloc(0),
    'a text file': Buffer.from('Not a PDF'),
    'a page tree cycle': createVariant({
      11: '<< /Type /Pages /Kids [2 0 R] >>',
    }),
    'a missing page': createVariant({
      2: '<< /Type /Pages /Kids [11 0 R 99 0 R] >>',
    }),
    'a missing content stream': createVariant({
      11: '<< /Type /Page /Contents 99 0 R >>',
    }),
    'a stream that lost data': createVariant({
      21: '<< /Length 90 >>\nstream\nBT\nendstream',
    }),
    'a PDF without pages': createTextPdf([]),
  }),
)('rejects %s by name', async (_name, bytes) => {
  await expect(loadSource(bytes)).rejects.toMatchObject(DAMAGED_ERROR);
});

test('rejects a PDF that is truncated at any offset', async () => {
  const bytes = createVariant();
  for (let length = 0; length < bytes.length - 1; length++) {
    await expect(loadSource(bytes.subarray(0, length))).rejects.toMatchObject(
      DAMAGED_ERROR,
    );
  }
});

test.each([
  ['trailer', { trailer: '/Encrypt 30 0 R' }],
  [
    'cross-reference stream',
    { objects: { 31: createStream('', '/Type /XRef /Encrypt 30 0 R') } },
  ],
])(
  'rejects a PDF as protected when its %s has Encrypt',
  async (_name, options) => {
    await expect(
      loadSource(createTextPdf(['Text'], options), 'bank.pdf'),
    ).rejects.toThrow('bank.pdf is protected');
  },
);

test('reports a cancellation as such, not as damage', async () => {
  const { readRange, getSize } = createSourceReader(createVariant());
  const sourceReader = {
    getSize,
    readRange: (...range) =>
      readRange(...range).finally(() => job.controller.abort()),
  };
  await expect(
    loadSourcePdf(
      sourceReader,
      { uri: 'uri', name: 'source.pdf' },
      job.context.signal,
    ),
  ).rejects.toThrow(CancellationError);
});

test('rejects a PDF with more objects than the limit', async () => {
  const objectStream = createStream(
    '',
    `/Type /ObjStm /N ${MAX_ORGANIZE_OBJECTS}`,
  );
  await expect(loadSource(createVariant({ 30: objectStream }))).rejects.toThrow(
    'source.pdf is too complex',
  );
});

test('rejects a file over the size limit without reading it', async () => {
  const sourceReader = { getSize: async () => MAX_ORGANIZE_BYTES + 1 };
  await expect(
    loadSourcePdf(sourceReader, { uri: 'uri', name: 'atlas.pdf' }),
  ).rejects.toThrow('atlas.pdf is over the 100 MB limit');
});

test.each([
  ['uncompressed', () => createTextPdf(['One', 'Two'])],
  ['compressed', createCompressedPdf],
])(
  'copies a page of a mutated %s PDF or reports damage',
  async (_kind, createInput) => {
    const property = fc.asyncProperty(
      mutateBytes(await createInput()),
      async (mutated) => {
        const outcome = await loadSource(mutated)
          .then((source) => job.writePages(selectPages(source, [1])))
          .then(({ bytes }) => createObjectLookup(bytes))
          .then(
            (lookupObject) => `${lookupObject('Pages', 'Kids').size()} page`,
          )
          .catch((error) => error.message);
        expect(['1 page', DAMAGED_ERROR.message]).toContain(outcome);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 250 });
  },
);
