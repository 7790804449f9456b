import type { Quad, Size } from '../types';

/** A 3 by 3 matrix in row-major order, as Skia expects it. */
export type Homography = number[];

/**
 * Maps the unit square to a convex `quad`: (0, 0) to its first corner, (1, 0)
 * to its second and (1, 1) to its third.
 */
export function computeHomography(quad: Quad): Homography {
  const [[x0, y0], [x1, y1], [x2, y2], [x3, y3]] = quad;
  // Both residuals are zero for a parallelogram.
  const residualX = x0 - x1 + x2 - x3;
  const residualY = y0 - y1 + y2 - y3;
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const perspectiveX =
    (residualX * (y3 - y2) - residualY * (x3 - x2)) / determinant;
  const perspectiveY =
    (residualY * (x1 - x2) - residualX * (y1 - y2)) / determinant;
  return [
    [x1 - x0 + perspectiveX * x1, x3 - x0 + perspectiveY * x3, x0],
    [y1 - y0 + perspectiveX * y1, y3 - y0 + perspectiveY * y3, y0],
    [perspectiveX, perspectiveY, 1],
  ].flat();
}

export function invertHomography(matrix: Homography): Homography {
  const getElement = (row: number, column: number) =>
    matrix[(row % 3) * 3 + (column % 3)];
  const getCofactor = (row: number, column: number) =>
    getElement(row + 1, column + 1) * getElement(row + 2, column + 2) -
    getElement(row + 1, column + 2) * getElement(row + 2, column + 1);
  const determinant = [0, 1, 2].reduce(
    (sum, column) => sum + matrix[column] * getCofactor(0, column),
    0,
  );
  return matrix.map(
    (_, index) => getCofactor(index % 3, Math.floor(index / 3)) / determinant,
  );
}

/** Converts corners from fractions of an image to its pixels. */
export function convertToPixelCorners(
  corners: Quad,
  { width, height }: Size,
): Quad {
  return corners.map(([x, y]) => [x * width, y * height]) as Quad;
}

/** The result applies `inner` first and `outer` second. */
export function composeHomographies(
  outer: Homography,
  inner: Homography,
): Homography {
  return [0, 3, 6].flatMap((rowOffset) =>
    [0, 1, 2].map(
      (column) =>
        outer[rowOffset] * inner[column] +
        outer[rowOffset + 1] * inner[column + 3] +
        outer[rowOffset + 2] * inner[column + 6],
    ),
  );
}

export function getResizeMatrix(source: Size, target: Size): Homography {
  const scaleX = target.width / source.width;
  const scaleY = target.height / source.height;
  return [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1];
}
