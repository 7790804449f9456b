import type { Point, Quad, Size } from '../../types';
import { createLine, getDistance, getOffset } from './lines';
import type { Line } from './types';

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
