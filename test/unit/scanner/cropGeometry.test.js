import fc from 'fast-check';

import {
  GUIDE_CORNERS,
  invertRotation,
  moveCorner,
  rotateCorners,
} from '@/scanner/domain/cropGeometry';
import { reduceDraftPages } from '@/scanner/domain/draftPages';

const SHEET = [
  [0.25, 0.125],
  [0.75, 0.25],
  [1, 1],
  [0, 0.875],
];

function getSide([startX, startY], [endX, endY], [x, y]) {
  return Math.sign(
    (endX - startX) * (y - startY) - (endY - startY) * (x - startX),
  );
}

test('no sequence of drags moves a corner out of the picture or across a diagonal', () => {
  const coordinate = fc
    .integer({ min: -20, max: 120 })
    .map((percent) => percent / 100);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(3), fc.tuple(coordinate, coordinate))),
      (drags) => {
        const corners = drags.reduce(
          (quad, [index, target]) => moveCorner(quad, index, target),
          GUIDE_CORNERS,
        );
        const sides = corners.map((corner, index) =>
          getSide(corners.at(index - 1), corners.at(index - 3), corner),
        );
        expect(corners.flat().every((value) => value >= 0 && value <= 1)).toBe(
          true,
        );
        expect(sides).toEqual([-1, -1, -1, -1]);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('a quarter turn moves the bottom left corner to the top left', () => {
  expect(rotateCorners(SHEET, 90)[0]).toEqual([0.125, 0]);
});

test.each([0, 90, 180, 270])(
  'the inverse of a rotation by %i restores the corners',
  (rotation) => {
    expect(
      rotateCorners(rotateCorners(SHEET, rotation), invertRotation(rotation)),
    ).toEqual(SHEET);
  },
);

test('a late detection does not replace corners that the user dragged', () => {
  const pages = [{ id: 'a', corners: moveCorner(GUIDE_CORNERS, 0, [0, 0]) }];
  expect(
    reduceDraftPages(pages, { type: 'detected', pageId: 'a', corners: SHEET }),
  ).toBe(pages);
});
