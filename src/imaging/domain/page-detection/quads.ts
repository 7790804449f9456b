import {
  createLine,
  getCrossingPosition,
  getDistance,
  getLinePoint,
  getOffset,
} from './lines';
import type { Line } from './types';
import type { Point, Quad, Size } from '../../types';

export interface Side {
  /** Starts at one corner and points at the next. */
  line: Line;
  length: number;
}

export function getImageCorners({ width, height }: Size): Quad {
  return [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
}

export function getSides(polygon: Point[]): Side[] {
  return polygon.map((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    return { line: createLine(start, end), length: getDistance(start, end) };
  });
}

/** Positive when `polygon` is clockwise on screen. */
export function getSignedArea(polygon: Point[]): number {
  return polygon.reduce((area, start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    return area + (start[0] * end[1] - end[0] * start[1]) / 2;
  }, 0);
}

/** The corners at which each of four lines meets the previous one. */
export function intersectSides(lines: Line[]): Quad {
  return lines.map((line, index) =>
    getLinePoint(line, getCrossingPosition(line, lines[(index + 3) % 4])),
  ) as Quad;
}

export function isConvexClockwise(corners: Quad): boolean {
  return corners.every(
    (corner, index) =>
      getSignedArea([
        corner,
        corners[(index + 1) % 4],
        corners[(index + 2) % 4],
      ]) > 0,
  );
}

export function getAreaFraction(
  corners: Quad,
  { width, height }: Size,
): number {
  return getSignedArea(corners) / (width * height);
}

/** From the quad's center to the image's center, in fractions of the image. */
export function getCenterDistance(
  corners: Quad,
  { width, height }: Size,
): number {
  const center = getQuadPoint(corners, 0.5, 0.5);
  return Math.hypot(center[0] / width - 0.5, center[1] / height - 0.5);
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
  ];
}

/** Bilinear interpolation. `x` and `y` are fractions of the quad. */
export function getQuadPoint(corners: Quad, x: number, y: number): Point {
  return interpolatePoint(
    interpolatePoint(corners[0], corners[1], x),
    interpolatePoint(corners[3], corners[2], x),
    y,
  );
}

/** The cell centers of a `gridSize` by `gridSize` grid over a quad. */
export function getGridPoints(corners: Quad, gridSize: number): Point[] {
  const fractions = Array.from(
    { length: gridSize },
    (_, index) => (index + 0.5) / gridSize,
  );
  return fractions.flatMap((x) =>
    fractions.map((y) => getQuadPoint(corners, x, y)),
  );
}

/** The distance to the nearest side of a clockwise quad; negative outside. */
export function getDepth(sides: Side[], point: Point): number {
  return sides.reduce(
    (depth, side) => Math.min(depth, getOffset(side.line, point)),
    Infinity,
  );
}

/** Rotates a clockwise quad so that its first side points most to the right. */
export function startAtTopLeft(corners: Quad): Quad {
  const directions = getSides(corners).map((side) => side.line.directionX);
  const topIndex = directions.indexOf(Math.max(...directions));
  return corners.map((_, index) => corners[(topIndex + index) % 4]) as Quad;
}

export function clampToFractions(corners: Quad, { width, height }: Size): Quad {
  const clampFraction = (value: number) => Math.min(1, Math.max(0, value));
  return corners.map(([x, y]) => [
    clampFraction(x / width),
    clampFraction(y / height),
  ]) as Quad;
}
