import sharp from 'sharp';

import { detectPageCorners } from '@/imaging/domain/page-detection/detectPageCorners';
import { writeTemporaryFile } from '@/lib/temporaryFiles';

import { createSvg, drawPolygon } from '../../../bench/corners/scenes/svg';
import { setUpImageServices } from '../scan-rendering/imageHarness';

const services = setUpImageServices();

const SIZE = { width: 200, height: 160 };
const PAGE_FRACTIONS = [
  [0.25, 0.15],
  [0.7, 0.2],
  [0.8, 0.9],
  [0.15, 0.8],
];

function drawQuad(fractions, color) {
  return drawPolygon(
    fractions.map(([x, y]) => [x * SIZE.width, y * SIZE.height]),
    color,
  );
}

function createImage(backgroundColor, content) {
  return sharp(createSvg(SIZE, content)).flatten({
    background: backgroundColor,
  });
}

async function detectInBytes(bytes) {
  const uri = await writeTemporaryFile(services.appFiles, 'png', bytes);
  try {
    return await detectPageCorners(services, uri);
  } finally {
    await services.appFiles.deleteTemporaryFile(uri);
  }
}

async function detectInImage(image) {
  return detectInBytes(await image.png().toBuffer());
}

function expectCornersNear(actual, expected) {
  expect(actual).toEqual(
    expected.map((corner) => corner.map((value) => expect.closeTo(value, 2))),
  );
}

describe('corners', () => {
  test('are fractions of the image, clockwise from the top left', async () => {
    const image = createImage('#543', drawQuad(PAGE_FRACTIONS, '#eee'));
    expectCornersNear(await detectInImage(image), PAGE_FRACTIONS);
  });

  test('refer to the upright image when the file has an orientation', async () => {
    const storedImage = createImage('#543', drawQuad(PAGE_FRACTIONS, '#eee'))
      .rotate(270)
      .withMetadata({ orientation: 6 });
    expectCornersNear(await detectInImage(storedImage), PAGE_FRACTIONS);
  });

  test('are found when the page differs from the desk only in tint', async () => {
    const image = createImage('#dcd2c3', drawQuad(PAGE_FRACTIONS, '#cad2de'));
    expectCornersNear(await detectInImage(image), PAGE_FRACTIONS);
  });

  test('include one that an object covers', async () => {
    const coin = '<circle cx="70%" cy="20%" r="18" fill="#a75"/>';
    const image = createImage('#543', drawQuad(PAGE_FRACTIONS, '#eee') + coin);
    expectCornersNear(await detectInImage(image), PAGE_FRACTIONS);
  });

  test('are clamped to the image', async () => {
    const visibleCorners = PAGE_FRACTIONS.slice(0, 3);
    const image = createImage(
      '#543',
      drawQuad([...visibleCorners, [-0.04, 0.8]], '#eee'),
    );
    expectCornersNear(await detectInImage(image), [
      ...visibleCorners,
      [0, 0.8],
    ]);
  });

  test('lie on the borders for a receipt that is longer than the frame', async () => {
    const expected = [
      [0.3, 0],
      [0.65, 0],
      [0.72, 1],
      [0.33, 1],
    ];
    const image = createImage('#543', drawQuad(expected, '#eee'));
    expectCornersNear(await detectInImage(image), expected);
  });
});

describe('the result is null for', () => {
  test('a blank image', async () => {
    expect(await detectInImage(createImage('#888', ''))).toBeNull();
  });

  test('a ruled frame on a page that fills the image', async () => {
    const frame =
      '<rect x="30" y="25" width="140" height="110" fill="none" stroke="black" transform="rotate(1)"/>';
    expect(await detectInImage(createImage('#ccc', frame))).toBeNull();
  });

  test('a picture on a scanned page', async () => {
    const picture =
      '<rect x="30" y="25" width="140" height="110" fill="#357" transform="rotate(1)"/>';
    expect(await detectInImage(createImage('#f4f4f4', picture))).toBeNull();
  });

  test('the panel between the toolbars of a screenshot', async () => {
    const panel = '<rect y="25" width="200" height="110" fill="white"/>';
    expect(await detectInImage(createImage('#235', panel))).toBeNull();
  });

  test.each([
    [1, 1],
    [3, 2000],
    [2000, 3],
  ])('an image of %i by %i pixels', async (width, height) => {
    const image = createImage('#543', drawQuad(PAGE_FRACTIONS, '#eee'));
    expect(
      await detectInImage(image.resize(width, height, { fit: 'fill' })),
    ).toBeNull();
  });
});

describe('resources', () => {
  afterEach(() => jest.restoreAllMocks());

  test('an undecodable file is rejected', async () => {
    await expect(detectInBytes(new Uint8Array(64))).rejects.toThrow();
  });

  test('the small copy is deleted', async () => {
    await detectInImage(createImage('#888', ''));
    expect(await services.appFiles.getCacheSize()).toBe(0);
  });

  test('the small copy is deleted when Skia fails', async () => {
    jest.spyOn(services.skia.Surface, 'Make').mockReturnValue(null);
    await expect(detectInImage(createImage('#888', ''))).rejects.toThrow(
      'Surface.Make',
    );
    expect(await services.appFiles.getCacheSize()).toBe(0);
  });

  test('the objects from Skia factories are disposed', async () => {
    const { skia } = services;
    const factories = [
      jest.spyOn(skia, 'Paint'),
      jest.spyOn(skia.Image, 'MakeImageFromEncoded'),
      jest.spyOn(skia.RuntimeEffect, 'Make'),
      jest.spyOn(skia.Surface, 'Make'),
    ];
    await detectInImage(createImage('#888', ''));
    const disposalStates = factories.flatMap(({ mock }) =>
      mock.results.map(({ value }) => value.ref.isDeleted()),
    );
    expect(new Set(disposalStates)).toEqual(new Set([true]));
  });
});
