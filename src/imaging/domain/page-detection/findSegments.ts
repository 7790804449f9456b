import type { Point } from '../../types';
import { getSurfaceChange } from './colors';
import {
  computeMoments,
  createLine,
  fitLine,
  getDistance,
  getOffset,
  type Moments,
} from './lines';
import { traceEdgeChains } from './traceEdgeChains';
import type { FeatureMaps, Line } from './types';

const MIN_POINT_COUNT = 7;
const MAX_BEND_PIXELS = 1.5;
const STROKE_WEIGHT = 0.15;

export interface Segment {
  start: Point;
  end: Point;
  moments: Moments;
  line: Line;
  /** The length, discounted where both sides are the same surface. */
  weight: number;
}

/** Ramer-Douglas-Peucker, returning the points of each straight run. */
function splitAtBends(points: Point[]): Point[][] {
  if (points.length < MIN_POINT_COUNT) return [];
  const chord = createLine(points[0], points[points.length - 1]);
  let bendIndex = -1;
  let bendDistance = MAX_BEND_PIXELS;
  for (let index = 1; index < points.length - 1; index++) {
    const distance = Math.abs(getOffset(chord, points[index]));
    if (distance > bendDistance) {
      bendIndex = index;
      bendDistance = distance;
    }
  }
  if (bendIndex < 0) return [points];
  return splitAtBends(points.slice(0, bendIndex)).concat(
    splitAtBends(points.slice(bendIndex)),
  );
}

function createSegment(maps: FeatureMaps, points: Point[]): Segment {
  const start = points[0];
  const end = points[points.length - 1];
  const length = getDistance(start, end);
  const moments = computeMoments(points);
  const line = fitLine(moments);
  const surfaceChange =
    (getSurfaceChange(maps, line, -length / 4) +
      getSurfaceChange(maps, line, length / 4)) /
    2;
  const weight = (length - 4) * (STROKE_WEIGHT + surfaceChange);
  return { start, end, moments, line, weight };
}

export function findSegments(maps: FeatureMaps): Segment[] {
  return traceEdgeChains(maps, MIN_POINT_COUNT)
    .flatMap(splitAtBends)
    .map((points) => createSegment(maps, points));
}
