import type { Quad, Size } from '../../types';
import { computeHomography } from '../homography';

/** A side of the sheet in camera space, with `z` divided by the focal length. */
interface SheetAxis {
  x: number;
  y: number;
  z: number;
}

// Focal lengths are in image diagonals: 0.65 is a 28 mm equivalent lens.
const TYPICAL_FOCAL_LENGTH = 0.65;
const MIN_FOCAL_LENGTH = 0.3;
const MAX_FOCAL_LENGTH = 3;

// The variance that imprecise corners add to the cosine between the axes,
// divided by the variance of the squared focal length among phone cameras.
const PRIOR_WEIGHT = (0.015 / 0.3) ** 2;

/**
 * Finds the focal length at which the axes are perpendicular. That equation is
 * singular when two sides are parallel in the image, so it is solved by least
 * squares with the typical lens as a prior.
 */
function estimateFocalLength(first: SheetAxis, second: SheetAxis): number {
  const norm = Math.hypot(first.x, first.y) * Math.hypot(second.x, second.y);
  const imageCosine = (first.x * second.x + first.y * second.y) / norm;
  const depthProduct = (first.z * second.z) / norm;
  const squaredFocalLength =
    (PRIOR_WEIGHT * TYPICAL_FOCAL_LENGTH ** 2 - imageCosine * depthProduct) /
    (PRIOR_WEIGHT + depthProduct ** 2);
  const isPlausible =
    squaredFocalLength >= MIN_FOCAL_LENGTH ** 2 &&
    squaredFocalLength <= MAX_FOCAL_LENGTH ** 2;
  return isPlausible ? Math.sqrt(squaredFocalLength) : TYPICAL_FOCAL_LENGTH;
}

/**
 * The width over the height of the rectangle that a pinhole camera, centered
 * on the image, projects to `pixelCorners`.
 */
export function estimateAspectRatio(
  pixelCorners: Quad,
  { width, height }: Size,
): number {
  const diagonal = Math.hypot(width, height);
  const homography = computeHomography(
    pixelCorners.map(([x, y]) => [
      (x - width / 2) / diagonal,
      (y - height / 2) / diagonal,
    ]) as Quad,
  );
  const [horizontalAxis, verticalAxis] = [0, 1].map((columnIndex) => ({
    x: homography[columnIndex],
    y: homography[columnIndex + 3],
    z: homography[columnIndex + 6],
  }));
  const focalLength = estimateFocalLength(horizontalAxis, verticalAxis);
  const getLength = ({ x, y, z }: SheetAxis) =>
    Math.hypot(x, y, z * focalLength);
  return getLength(horizontalAxis) / getLength(verticalAxis);
}
