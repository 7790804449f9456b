import sharp from 'sharp';

import { writeTemporaryFile } from '@/lib/temporaryFiles';
import { loadUprightImage } from '@/reading/domain/text-recognition/loadUprightImage';
import { recognizeImage } from '@/reading/domain/text-recognition/recognizeImage';

import { generateImage } from '../../../bench/text/drawing';
import { setUpImageServices } from '../scan-rendering/imageHarness';

const IMAGE_SIZE = { width: 240, height: 120 };
const LINE = 'The harbor office will send';
const LINE_BOX = [20, 29, 173, 11];
const BOX_TOLERANCE = 3;

const services = setUpImageServices();

/** Reports the bounds of all dark pixels as one line. */
async function recognizeInkBounds(uri) {
  const thresholded = await sharp(uri).threshold(160).png().toBuffer();
  const { info } = await sharp(thresholded)
    .trim({ background: 'white' })
    .toBuffer({ resolveWithObject: true });
  const box = [
    -info.trimOffsetLeft,
    -info.trimOffsetTop,
    info.width,
    info.height,
  ];
  return { text: LINE, blocks: [{ text: LINE, box }] };
}

function recognizeImageWithEngine(recognize, uri) {
  return recognizeImage({ ...services, textRecognizer: { recognize } }, uri);
}

function generateLineImage({
  background = 'white',
  color = 'black',
  skewDegrees = 0,
  hasShadow = false,
} = {}) {
  const [x, y, width, height] = LINE_BOX;
  return generateImage(services, IMAGE_SIZE, 'png', (drawing) => {
    drawing.fillBackground(background);
    drawing.canvas.rotate(skewDegrees, x + width / 2, y + height / 2);
    drawing.drawLines([LINE], [x, y + height], 14, color);
    if (hasShadow) drawing.fillBox([120, 0, 120, 120], 'rgba(0, 0, 0, 0.4)');
  });
}

function expectLineBox({ blocks: [{ box }] }) {
  const snappedBox = box.map((value, index) =>
    Math.abs(value - LINE_BOX[index]) <= BOX_TOLERANCE
      ? LINE_BOX[index]
      : value,
  );
  expect(snappedBox).toEqual(LINE_BOX);
}

test.each([
  ['a transparent background', { background: 'transparent' }],
  ['a dark theme', { background: '#15151c', color: '#e0e0e0' }],
  ['a shadow', { hasShadow: true }],
  ['a skew', { skewDegrees: 9 }],
])('the engine sees one level, dark line despite %s', async (_, options) => {
  const uri = await generateLineImage(options);
  expectLineBox(await recognizeImageWithEngine(recognizeInkBounds, uri));
});

test('boxes are relative to the image after its EXIF orientation', async () => {
  const bytes = await sharp(await generateLineImage())
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .webp()
    .toBuffer();
  const uri = await writeTemporaryFile(services.appFiles, 'webp', bytes);
  const page = await recognizeImageWithEngine(recognizeInkBounds, uri);
  expect(page).toMatchObject(IMAGE_SIZE);
  expectLineBox(page);
});

test('a long receipt keeps its width', async () => {
  const bytes = await sharp({
    create: { width: 500, height: 8000, channels: 3, background: 'white' },
  })
    .jpeg()
    .toBuffer();
  const uri = await writeTemporaryFile(services.appFiles, 'jpg', bytes);
  const image = await loadUprightImage(services, uri);
  expect(image.width()).toBe(500);
  image.dispose();
});

describe('a blank image', () => {
  let uri;
  let initialCacheSize;

  beforeEach(async () => {
    uri = await generateImage(
      services,
      { width: 9, height: 2 },
      'jpeg',
      (drawing) => drawing.fillBackground('white'),
    );
    initialCacheSize = await services.appFiles.getCacheSize();
  });

  test('gives empty text and leaves no temporary file', async () => {
    const page = await recognizeImageWithEngine(
      async () => ({ text: '', blocks: [] }),
      uri,
    );
    expect(page).toEqual({ text: '', blocks: [], width: 9, height: 2 });
    expect(await services.appFiles.getCacheSize()).toBe(initialCacheSize);
  });

  test('leaves no temporary file when the engine fails', async () => {
    const result = recognizeImageWithEngine(
      () => Promise.reject(new Error('engine failed')),
      uri,
    );
    await expect(result).rejects.toThrow('engine failed');
    expect(await services.appFiles.getCacheSize()).toBe(initialCacheSize);
  });
});

test('a file that is not an image is rejected', async () => {
  const uri = await writeTemporaryFile(
    services.appFiles,
    'png',
    new Uint8Array(64),
  );
  await expect(
    recognizeImageWithEngine(recognizeInkBounds, uri),
  ).rejects.toThrow('not a JPEG, PNG or WebP');
});
