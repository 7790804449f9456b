import fc from 'fast-check';

import {
  composeHomographies,
  computeHomography,
  invertHomography,
} from '@/imaging/domain/homography';
import { computePageSize } from '@/imaging/domain/scan-rendering/computePageSize';

import { A4_SIZE, projectCorners } from '../../../bench/text/generatePagePhoto';

const PHOTO_SIZE = { width: 2400, height: 3200 };
const UNIT_SQUARE = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];
const SEEDED = { seed: 1 };

const generateHundredths = (min, max) =>
  fc.integer({ min, max }).map((value) => value / 100);
const generatePose = (focalLength) =>
  fc.record({
    pitch: generateHundredths(-60, 60),
    yaw: generateHundredths(-40, 40),
    focalLength,
    distance: fc.constant(4000),
  });
const projectA4 = (pose) => projectCorners(A4_SIZE, PHOTO_SIZE, pose);

function getAspectRatioError(corners) {
  const { width, height } = computePageSize(corners, PHOTO_SIZE, Infinity);
  return Math.abs(width / height / (A4_SIZE.width / A4_SIZE.height) - 1);
}

describe('homographies', () => {
  const quad = [
    [10, 20],
    [300, 5],
    [280, 410],
    [40, 350],
  ];
  const matrix = computeHomography(quad);

  test('map the unit square to the quad', () => {
    const mappedCorners = UNIT_SQUARE.map(([unitX, unitY]) => {
      const [x, y, depth] = [0, 3, 6].map(
        (offset) =>
          matrix[offset] * unitX +
          matrix[offset + 1] * unitY +
          matrix[offset + 2],
      );
      return [Math.round(x / depth), Math.round(y / depth)];
    });
    expect(mappedCorners).toEqual(quad);
  });

  test('compose with their inverse to the identity', () => {
    expect(composeHomographies(matrix, invertHomography(matrix))).toEqual(
      [1, 0, 0, 0, 1, 0, 0, 0, 1].map((value) => expect.closeTo(value, 9)),
    );
  });
});

describe('computePageSize', () => {
  test('keeps the size of a full picture', () => {
    const side = fc.integer({ min: 1, max: 3200 });
    fc.assert(
      fc.property(side, side, (width, height) => {
        expect(computePageSize(UNIT_SQUARE, { width, height }, 3200)).toEqual({
          width,
          height,
        });
      }),
      SEEDED,
    );
  });

  test('limits the longer side to maxSide', () => {
    expect(computePageSize(UNIT_SQUARE, PHOTO_SIZE, 400)).toEqual({
      width: 300,
      height: 400,
    });
  });

  test('recovers A4 at any tilt with a typical lens', () => {
    fc.assert(
      fc.property(generatePose(fc.constant(0.65)), (pose) => {
        expect(getAspectRatioError(projectA4(pose))).toBeLessThan(0.002);
      }),
      SEEDED,
    );
  });

  test.each([
    ['wide', 0.4, 3000],
    ['telephoto', 1.2, 6000],
  ])(
    'estimates a %s lens from two vanishing points',
    (_, focalLength, distance) => {
      const corners = projectA4({
        pitch: 0.6,
        yaw: 0.35,
        focalLength,
        distance,
      });
      expect(getAspectRatioError(corners)).toBeLessThan(0.01);
    },
  );

  test('is stable when the corners are up to 8 pixels off', () => {
    const offsets = fc.array(fc.integer({ min: -8, max: 8 }), {
      minLength: 8,
      maxLength: 8,
    });
    fc.assert(
      fc.property(
        generatePose(generateHundredths(58, 72)),
        offsets,
        (pose, pixelOffsets) => {
          const corners = projectA4(pose).map(([x, y], index) => [
            x + pixelOffsets[index] / PHOTO_SIZE.width,
            y + pixelOffsets[index + 4] / PHOTO_SIZE.height,
          ]);
          expect(getAspectRatioError(corners)).toBeLessThan(0.05);
        },
      ),
      SEEDED,
    );
  });

  test('rejects corners without an area', () => {
    const corners = UNIT_SQUARE.map(() => [0.5, 0.5]);
    expect(() => computePageSize(corners, PHOTO_SIZE, 400)).toThrow(
      'corners are degenerate',
    );
  });
});
