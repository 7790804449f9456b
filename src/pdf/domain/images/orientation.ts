import type { ExifOrientation, Rotation } from '@/imaging/types';

import type { Rectangle } from '../pageLayout';

export type Matrix = [number, number, number, number, number, number];

// Each orientation is the previous one in its cycle, turned 90° clockwise.
const UNMIRRORED_CYCLE: ExifOrientation[] = [1, 6, 3, 8];
const MIRRORED_CYCLE: ExifOrientation[] = [2, 7, 4, 5];

// Maps the stored image's unit square onto the displayed one, with y upward.
const UNIT_MATRICES: Record<ExifOrientation, Matrix> = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};

export function rotateOrientation(
  orientation: ExifOrientation,
  rotation: Rotation,
): ExifOrientation {
  const cycle = MIRRORED_CYCLE.includes(orientation)
    ? MIRRORED_CYCLE
    : UNMIRRORED_CYCLE;
  return cycle[(cycle.indexOf(orientation) + rotation / 90) % cycle.length];
}

/** The matrix that draws a stored image upright and fills `area`. */
export function computeImageMatrix(
  orientation: ExifOrientation,
  area: Rectangle,
): Matrix {
  const { x, y, width, height } = area;
  const [a, b, c, d, e, f] = UNIT_MATRICES[orientation];
  return [
    a * width,
    b * height,
    c * width,
    d * height,
    e * width + x,
    f * height + y,
  ];
}
