import { createObjectLookup } from './pdfFixtures';
import { setUpPdfJob } from './pdfJob';
import {
  createQuadrantImage,
  decodeDisplayedImage,
  listQuadrantColors,
  QUADRANT_COLORS,
} from './quadrantImages';
import { readPdf } from '../../support/readPdf';

const job = setUpPdfJob();
let photo;

beforeAll(async () => {
  photo = job.saveImage(
    'page.jpg',
    await createQuadrantImage().jpeg().toBuffer(),
  );
});

function createPageText(lines) {
  const blocks = lines.map((text, index) => ({
    text,
    box: [100, 100 + 40 * index, Math.min(800, 12 * text.length), 20],
  }));
  return { blocks, width: 1000, height: 500 };
}

async function writeSearchablePdf(pageText, options) {
  const recognizeText = async () => pageText;
  return (await job.writeImages([photo], { recognizeText, ...options })).bytes;
}

test.each([
  'Zażółć gęślą jaźń, Łódź',
  'Total (net) \\ 1,000.00 €',
  'Привет, мир',
  'Καλημέρα κόσμε',
  '日本語のテキスト 𠮷',
  '한국어 텍스트',
  'नमस्ते दुनिया',
  'שלום עולם',
  'I',
])('makes "%s" extractable', async (line) => {
  const [page] = await readPdf(
    await writeSearchablePdf(createPageText([line, 'Second line'])),
  );
  expect(page.text).toBe(`${line}\nSecond line`);
});

test('maps more than 256 distinct characters', async () => {
  const line = String.fromCodePoint(
    ...Array.from({ length: 300 }, (_, index) => 0x4e00 + index),
  );
  const [page] = await readPdf(
    await writeSearchablePdf(createPageText([line])),
  );
  expect(page.text).toBe(line);
});

test('skips blank lines and invalid boxes', async () => {
  const pageText = createPageText([' ', 'Kept']);
  pageText.blocks.push(
    { text: 'Flat', box: [0, 0, 50, 0] },
    { text: 'Undefined', box: [NaN, 0, 50, 20] },
  );
  const [page] = await readPdf(await writeSearchablePdf(pageText));
  expect(page.text).toBe('Kept');
});

test('leaves the image visible under the text', async () => {
  const blocks = [{ text: 'WW', box: [0, 0, 2, 1] }];
  const [page] = await readPdf(
    await writeSearchablePdf({ blocks, width: 2, height: 1 }),
  );
  expect(listQuadrantColors(page)).toEqual(QUADRANT_COLORS);
});

test('positions a line over its box within the margins', async () => {
  // The image covers 648 × 324 points, with its top left corner at (72, 468).
  const setup = { pageSize: 'Letter', orientation: 'auto', marginMm: 25.4 };
  const blocks = [{ text: 'Word', box: [14, 20, 24, 10] }];
  const bytes = await writeSearchablePdf(
    { blocks, width: 324, height: 162 },
    { setup },
  );
  const lookupObject = await createObjectLookup(bytes);
  expect(
    lookupObject('Pages', 'Kids', 0, 'Contents').getContentsString(),
  ).toContain('3 Tr\n/Text 20 Tf\n120 Tz\n1 0 0 1 100 412 Tm');
});

test.each(['jpeg', 'png'])(
  'recognizes a rotated %s as the page shows it',
  async (format) => {
    const input = await createQuadrantImage()
      .withMetadata({ orientation: 5 })
      .toFormat(format)
      .toBuffer();
    let recognizedImage;
    async function recognizeText(uri) {
      recognizedImage = await decodeDisplayedImage(uri);
      return createPageText(['Upright']);
    }
    const { bytes } = await job.writeImages(
      [job.saveImage(format, input, 90)],
      { recognizeText },
    );
    const [page] = await readPdf(bytes);
    expect(listQuadrantColors(recognizedImage)).toEqual(
      listQuadrantColors(page),
    );
    expect(await job.listTemporaryFiles()).toHaveLength(1);
  },
);

test.each([
  [[], []],
  [[2], [expect.stringMatching(/^Page 2 is not searchable/)]],
  [[1, 3], [expect.stringMatching(/^Pages 1 and 3 are not searchable/)]],
  [[1, 2, 3], [expect.stringMatching(/^This PDF is not searchable/)]],
])(
  'keeps all pages when recognition fails on %j',
  async (failedPages, expectedWarnings) => {
    let pageNumber = 0;
    async function recognizeText() {
      pageNumber += 1;
      if (failedPages.includes(pageNumber)) throw new Error('engine failed');
      return createPageText([]);
    }
    const { bytes, warnings } = await job.writeImages([photo, photo, photo], {
      recognizeText,
    });
    expect(warnings).toEqual(expectedWarnings);
    expect(await readPdf(bytes)).toHaveLength(3);
  },
);
