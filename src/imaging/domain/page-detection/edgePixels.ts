import type { FeatureMaps, Line } from './types';
import type { Point } from '../../types';

export const MIN_EDGE_CONTRAST = 2;

/** The encoded angle that equals π, and therefore 0 for an undirected edge. */
export const HALF_TURN = 255;

/** About 20°. */
const MAX_ANGLE_ERROR = 28;

/** The subpixel location of the edge at `pixelIndex`. */
export function getEdgePoint(
  { edges, width }: FeatureMaps,
  pixelIndex: number,
): Point {
  const angle = (edges[pixelIndex * 4 + 1] / HALF_TURN) * Math.PI;
  const offset = edges[pixelIndex * 4 + 2] / 255 - 0.5;
  const column = pixelIndex % width;
  const row = (pixelIndex - column) / width;
  return [
    column + 0.5 + offset * Math.cos(angle),
    row + 0.5 + offset * Math.sin(angle),
  ];
}

/**
 * Returns a function that tests for an edge pixel that is parallel to `line`
 * and within `radius` pixels of a position on it.
 */
export function createEdgeDetector(
  { edges, width, height }: FeatureMaps,
  line: Line,
  radius: number,
): (position: number) => boolean {
  const { x, y, directionX, directionY } = line;
  const normalAngle =
    ((Math.atan2(directionX, -directionY) / Math.PI + 1) % 1) * HALF_TURN;
  const stride = Math.abs(directionX) > Math.abs(directionY) ? width : 1;
  const indexOffsets = [0];
  for (let distance = 1; distance <= radius; distance++) {
    indexOffsets.push(distance * stride, -distance * stride);
  }
  return (position) => {
    const column = x + directionX * position;
    const row = y + directionY * position;
    if (column < 0 || row < 0 || column >= width || row >= height) return false;
    const centerIndex = (row | 0) * width + (column | 0);
    for (let index = 0; index < indexOffsets.length; index++) {
      const pixelIndex = centerIndex + indexOffsets[index];
      if (edges[pixelIndex * 4] >= MIN_EDGE_CONTRAST) {
        const error = Math.abs(edges[pixelIndex * 4 + 1] - normalAngle);
        if (error < MAX_ANGLE_ERROR || error > HALF_TURN - MAX_ANGLE_ERROR) {
          return true;
        }
      }
    }
    return false;
  };
}
