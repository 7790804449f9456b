import fc from 'fast-check';

import { computePageLayout } from '@/pdf/domain/pageLayout';

const POINTS_PER_MM = 72 / 25.4;
const sides = fc.integer({ min: 1, max: 30_000 });

function assertForAllLayouts(
  assertLayout,
  pageSizes = ['A4', 'Letter', 'fit'],
) {
  const sizes = fc.record({ width: sides, height: sides });
  const setups = fc.record({
    pageSize: fc.constantFrom(...pageSizes),
    orientation: fc.constantFrom('portrait', 'landscape', 'auto'),
    marginMm: fc.nat(50),
  });
  const property = fc.property(sizes, setups, (size, setup) => {
    const margin = setup.marginMm * POINTS_PER_MM;
    assertLayout({ ...computePageLayout(size, setup), size, margin });
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
}

test('keeps the aspect ratio of the image', () => {
  assertForAllLayouts(({ image, size }) => {
    expect(image.width / size.width).toBeCloseTo(image.height / size.height, 8);
  });
});

test('centers the image', () => {
  assertForAllLayouts(({ page, image }) => {
    expect(2 * image.x + image.width).toBeCloseTo(page.width);
    expect(2 * image.y + image.height).toBeCloseTo(page.height);
  });
});

test('scales the image up to the margin and no further', () => {
  assertForAllLayouts(({ image, margin }) => {
    expect(Math.min(image.x, image.y)).toBeCloseTo(margin);
  });
});

test('surrounds a 297 mm image with equal margins when pageSize is fit', () => {
  assertForAllLayouts(
    ({ image }) => {
      expect(Math.max(image.width, image.height) / POINTS_PER_MM).toBeCloseTo(
        297,
      );
      expect(image.x).toBeCloseTo(image.y);
    },
    ['fit'],
  );
});

test.each([
  ['A4', 'portrait', 200, [595, 842]],
  ['A4', 'landscape', 50, [842, 595]],
  ['A4', 'auto', 200, [842, 595]],
  ['Letter', 'auto', 50, [612, 792]],
  ['Letter', 'auto', 100, [612, 792]],
])(
  'sizes a %s %s page for a %i × 100 image',
  (pageSize, orientation, width, expected) => {
    const setup = { pageSize, orientation, marginMm: 10 };
    const { page } = computePageLayout({ width, height: 100 }, setup);
    expect([page.width, page.height].map(Math.round)).toEqual(expected);
  },
);
