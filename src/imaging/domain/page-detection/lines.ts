import type { Line } from './types';
import type { Point } from '../../types';

/** Sums over a set of points, from which a least-squares line follows. */
export interface Moments {
  count: number;
  sumX: number;
  sumY: number;
  sumXX: number;
  sumXY: number;
  sumYY: number;
}

export function computeMoments(points: Point[]): Moments {
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (let index = 0; index < points.length; index++) {
    const x = points[index][0];
    const y = points[index][1];
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;
  }
  return { count: points.length, sumX, sumY, sumXX, sumXY, sumYY };
}

export function addMoments(first: Moments, second: Moments): Moments {
  return {
    count: first.count + second.count,
    sumX: first.sumX + second.sumX,
    sumY: first.sumY + second.sumY,
    sumXX: first.sumXX + second.sumXX,
    sumXY: first.sumXY + second.sumXY,
    sumYY: first.sumYY + second.sumYY,
  };
}

/** Total least squares: the line through the centroid along the main axis. */
export function fitLine(moments: Moments): Line {
  const x = moments.sumX / moments.count;
  const y = moments.sumY / moments.count;
  const varianceX = moments.sumXX / moments.count - x * x;
  const varianceY = moments.sumYY / moments.count - y * y;
  const covariance = moments.sumXY / moments.count - x * y;
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  return { x, y, directionX: Math.cos(angle), directionY: Math.sin(angle) };
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function createLine(start: Point, end: Point): Line {
  const length = getDistance(start, end);
  return {
    x: start[0],
    y: start[1],
    directionX: (end[0] - start[0]) / length,
    directionY: (end[1] - start[1]) / length,
  };
}

/**
 * The point `position` pixels along `line` and `offset` pixels to its right.
 * The right of a clockwise quad's side is the inside.
 */
export function getLinePoint(line: Line, position: number, offset = 0): Point {
  return [
    line.x + line.directionX * position - line.directionY * offset,
    line.y + line.directionY * position + line.directionX * offset,
  ];
}

/** The signed distance of `point` from `line`, positive on its right. */
export function getOffset(line: Line, point: Point): number {
  return (
    (point[1] - line.y) * line.directionX -
    (point[0] - line.x) * line.directionY
  );
}

/** The sine of the clockwise angle from `first` to `second`. */
export function getAngleSine(first: Line, second: Line): number {
  return (
    first.directionX * second.directionY - first.directionY * second.directionX
  );
}

/** The position along `line` at which `other` crosses it. */
export function getCrossingPosition(line: Line, other: Line): number {
  return getOffset(other, [line.x, line.y]) / getAngleSine(line, other);
}
