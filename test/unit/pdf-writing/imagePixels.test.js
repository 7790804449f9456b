import sharp from 'sharp';

import { setUpPdfJob } from './pdfJob';
import {
  createQuadrantImage,
  decodeDisplayedImage,
  getColorDistance,
  getColorName,
  listQuadrantColors,
  QUADRANT_COLORS,
} from './quadrantImages';
import { readPdf } from '../../support/readPdf';
import { createImage } from '../image-structure/imageFixtures';

const job = setUpPdfJob();

async function writeSingleImage(imageBytes, options) {
  const { bytes } = await job.writeImages(
    [job.saveImage('image', imageBytes)],
    options,
  );
  const [page] = await readPdf(bytes);
  return { bytes, page };
}

function createSolidImage(background) {
  return sharp({ create: { width: 16, height: 16, channels: 4, background } });
}

describe.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'EXIF orientation %i',
  (orientation) => {
    test.each(['jpeg', 'webp'])(
      'combines with each rotation of a %s',
      async (format) => {
        const input = await createQuadrantImage()
          .withMetadata({ orientation })
          .toFormat(format)
          .toBuffer();
        const images = [0, 90, 180, 270].map((rotation) =>
          job.saveImage(`${orientation}.${format}`, input, rotation),
        );
        const pages = await readPdf((await job.writeImages(images)).bytes);
        for (const [index, { rotation }] of images.entries()) {
          const page = pages[index];
          const expected = await decodeDisplayedImage(input, rotation);
          expect(listQuadrantColors(page)).toEqual(
            listQuadrantColors(expected),
          );
          expect(page.width / page.height).toBeCloseTo(
            expected.width / expected.height,
          );
        }
      },
    );
  },
);

test.each([
  ['progressive JPEG', (image) => image.jpeg({ progressive: true })],
  ['Adobe CMYK JPEG', (image) => image.toColorspace('cmyk').jpeg()],
  ['palette PNG', (image) => image.png({ palette: true })],
  ['16-bit PNG', (image) => image.toColorspace('rgb16').png()],
  ['PNG with alpha', (image) => image.ensureAlpha().png()],
])('keeps the colors of a %s', async (_kind, encodeImage) => {
  const { page } = await writeSingleImage(
    await encodeImage(createQuadrantImage()).toBuffer(),
  );
  expect(listQuadrantColors(page)).toEqual(QUADRANT_COLORS);
});

test('keeps the level of a grayscale JPEG', async () => {
  const image = createSolidImage('#505050').toColorspace('b-w');
  const { page } = await writeSingleImage(await image.jpeg().toBuffer());
  expect(page.getPixel(0.5, 0.5)).toEqual([80, 80, 80]);
});

test('applies a Display P3 profile', async () => {
  const image = createSolidImage('rgb(220, 30, 30)').withIccProfile('p3');
  const { page } = await writeSingleImage(await image.jpeg().toBuffer());
  expect(getColorDistance(page.getPixel(0.5, 0.5), [220, 30, 30])).toBeLessThan(
    6,
  );
});

test.each(['png', 'webp'])(
  'composites a translucent %s on white',
  async (format) => {
    const image = createSolidImage('rgba(0, 0, 255, 0.5)').toFormat(format);
    const { page } = await writeSingleImage(await image.toBuffer());
    expect(
      getColorDistance(page.getPixel(0.5, 0.5), [127, 127, 255]),
    ).toBeLessThan(6);
    expect(await job.listTemporaryFiles()).toHaveLength(1);
  },
);

test('leaves the margins white', async () => {
  const setup = { pageSize: 'A4', orientation: 'portrait', marginMm: 21 };
  const { page } = await writeSingleImage(
    await createQuadrantImage().jpeg().toBuffer(),
    { setup },
  );
  const colors = [0.09, 0.11, 0.89, 0.91].map((x) =>
    getColorName(page.getPixel(x, 0.42)),
  );
  expect(colors).toEqual(['white', 'red', 'green', 'white']);
});

describe('quality', () => {
  const getScanData = (jpeg) => jpeg.subarray(jpeg.indexOf('ffda', 0, 'hex'));

  test.each([
    { quality: 100, inputQuality: 95 },
    { quality: 90, inputQuality: 10 },
  ])(
    '$quality keeps the scan data of a JPEG of quality $inputQuality',
    async ({ quality, inputQuality }) => {
      const input = await createImage()
        .jpeg({ quality: inputQuality })
        .toBuffer();
      const { bytes } = await writeSingleImage(input, { quality });
      expect(bytes.includes(getScanData(input))).toBe(true);
    },
  );

  test('30 makes a JPEG of quality 95 smaller', async () => {
    const input = await createImage({ width: 256 })
      .jpeg({ quality: 95 })
      .toBuffer();
    const { bytes } = await writeSingleImage(input, { quality: 30 });
    expect(bytes.length).toBeLessThan(input.length / 2);
  });
});
