import sharp from 'sharp';

import { renderScanPage } from '@/imaging/domain/scan-rendering/renderScanPage';
import { writeTemporaryFile } from '@/lib/temporaryFiles';

import { decodePixels, setUpImageServices } from './imageHarness';
import { generateImage } from '../../../bench/text/drawing';
import { projectCorners } from '../../../bench/text/generatePagePhoto';

const PHOTO_SIZE = { width: 450, height: 600 };
const FULL_PICTURE = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

const services = setUpImageServices();

async function renderPage(page, maxSide = 600) {
  const file = await renderScanPage(
    services,
    { corners: FULL_PICTURE, filter: 'original', rotation: 0, ...page },
    { maxSide, quality: 95 },
  );
  return { ...file, ...(await decodePixels(file.uri)) };
}

describe('a tilted square sheet with colored quadrants', () => {
  const COLOR_NAMES = {
    '1,0,0': 'red',
    '0,1,0': 'lime',
    '0,0,1': 'blue',
    '1,1,0': 'yellow',
  };
  const sheetSize = { width: 200, height: 200 };
  const corners = projectCorners(sheetSize, PHOTO_SIZE, {
    pitch: 0.7,
    yaw: 0.3,
    focalLength: 0.65,
    distance: 340,
  });
  let imageUri;

  beforeAll(async () => {
    imageUri = await generateImage(services, PHOTO_SIZE, 'jpeg', (drawing) => {
      drawing.fillBackground('black');
      drawing.projectSheet(sheetSize, corners);
      drawing.fillBox([0, 0, 100, 100], 'red');
      drawing.fillBox([100, 0, 100, 100], 'lime');
      drawing.fillBox([100, 100, 100, 100], 'blue');
      drawing.fillBox([0, 100, 100, 100], 'yellow');
    });
  });

  /** Clockwise from the top left, `inset` from each corner. */
  function listColorNames(page, inset) {
    return FULL_PICTURE.map(([x, y]) => {
      const color = page.getColor(Math.abs(x - inset), Math.abs(y - inset));
      return COLOR_NAMES[color.map((value) => Math.round(value / 255))];
    });
  }

  test('becomes square', async () => {
    const { width, height } = await renderPage({ imageUri, corners });
    expect(width).toBe(height);
  });

  test('has its quadrants meet at the center', async () => {
    const page = await renderPage({ imageUri, corners });
    expect(listColorNames(page, 0.485)).toEqual([
      'red',
      'lime',
      'blue',
      'yellow',
    ]);
  });

  test.each([
    [0, ['red', 'lime', 'blue', 'yellow']],
    [90, ['yellow', 'red', 'lime', 'blue']],
    [180, ['blue', 'yellow', 'red', 'lime']],
    [270, ['lime', 'blue', 'yellow', 'red']],
  ])('fills the page at a rotation of %i', async (rotation, expectedColors) => {
    const page = await renderPage({ imageUri, corners, rotation });
    expect(listColorNames(page, 0.02)).toEqual(expectedColors);
  });

  test('keeps only its luma in grayscale', async () => {
    const page = await renderPage({ imageUri, corners, filter: 'grayscale' });
    expect(page.getColor(0.25, 0.25)).toEqual([76, 76, 76]);
  });
});

describe('the high contrast filter', () => {
  let page;

  beforeAll(async () => {
    const lines = Array(3).fill(
      'The harbor office will send your order before noon',
    );
    const imageUri = await generateImage(
      services,
      PHOTO_SIZE,
      'jpeg',
      (drawing) => {
        drawing.fillBackground('#ddd2b8');
        drawing.fillBox([0, 0, 450, 90], '#334455');
        drawing.drawLines(lines, [30, 25], 16, 'white');
        drawing.fillBox([45, 150, 135, 120], '#383838');
        drawing.fillBox([100, 190, 25, 40], '#999999');
        drawing.drawLines(lines, [30, 400], 16, '#222222');
        drawing.fillBox([225, 330, 225, 270], 'rgba(0, 0, 0, 0.55)');
      },
    );
    page = await renderPage({ imageUri, filter: 'contrast' });
  });

  test.each([
    ['lit paper', 0.05, 0.45],
    ['shadowed paper', 0.55, 0.99],
  ])('makes %s white', (_, left, right) => {
    expect(
      Math.min(...page.listRedValues([left, 0.85], [right, 0.99])),
    ).toBeGreaterThan(250);
  });

  test('leaves at most a hairline at the edge of a hard shadow', () => {
    const rowValues = page.listRedValues([0.4, 0.9], [0.6, 0.901]);
    expect(rowValues.filter((value) => value < 200).length).toBeLessThan(3);
  });

  test('keeps shadowed text dark', () => {
    const values = page.listRedValues([0.55, 0.64], [0.85, 0.76]);
    expect(
      values.filter((value) => value < 60).length / values.length,
    ).toBeGreaterThan(0.06);
  });

  test('keeps the edges of text antialiased', () => {
    expect(
      new Set(page.listRedValues([0.1, 0.64], [0.45, 0.76])).size,
    ).toBeGreaterThan(150);
  });

  test('keeps a large dark shape solid', () => {
    expect(
      Math.max(...page.listRedValues([0.12, 0.27], [0.38, 0.3])),
    ).toBeLessThan(30);
  });

  test('keeps the midtones inside a picture', () => {
    const [gray] = page.getColor(0.25, 0.35);
    expect(gray).toBeGreaterThan(80);
    expect(gray).toBeLessThan(200);
  });

  test('keeps a dark background behind light text', () => {
    const values = page.listRedValues([0.1, 0.02], [0.85, 0.125]);
    expect(
      values.filter((value) => value < 128).length / values.length,
    ).toBeGreaterThan(0.6);
  });
});

test('a thumbnail averages fine stripes instead of aliasing them', async () => {
  const stripes = Uint8Array.from({ length: 600 * 600 }, (_, index) =>
    index % 4 < 2 ? 0 : 255,
  );
  const bytes = await sharp(stripes, {
    raw: { width: 600, height: 600, channels: 1 },
  })
    .jpeg()
    .toBuffer();
  const imageUri = await writeTemporaryFile(services.appFiles, 'jpg', bytes);
  const corners = [[0.1, 0], ...FULL_PICTURE.slice(1)];
  const page = await renderPage({ imageUri, corners }, 60);
  const values = page.listRedValues([0.2, 0.2], [0.8, 0.8]);
  expect(Math.max(...values) - Math.min(...values)).toBeLessThan(20);
});

test('a one-pixel image passes through the high contrast filter', async () => {
  const size = { width: 1, height: 1 };
  const imageUri = await generateImage(services, size, 'jpeg', (drawing) =>
    drawing.fillBackground('gray'),
  );
  const page = await renderPage({ imageUri, filter: 'contrast' });
  expect(page.getColor(0, 0)).toEqual([255, 255, 255]);
});

test('a file that is not an image is rejected', async () => {
  const imageUri = await writeTemporaryFile(
    services.appFiles,
    'jpg',
    new Uint8Array(64),
  );
  await expect(renderPage({ imageUri })).rejects.toThrow(
    'This image could not be read',
  );
});
