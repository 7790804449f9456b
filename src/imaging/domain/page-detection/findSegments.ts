import {
  EDGE_CLEARANCE,
  getLuminance,
  getSurfaceChange,
  getSurfaceColorBeside,
} from './colors';
import {
  computeMoments,
  createLine,
  fitLine,
  getDistance,
  getOffset,
  type Moments,
} from './lines';
import { getMean, selectTopItems } from './statistics';
import { traceEdgeChains } from './traceEdgeChains';
import type { FeatureMaps, Line } from './types';
import type { Point } from '../../types';

const MIN_POINT_COUNT = 6;
const MAX_BEND_PIXELS = 1.5;
const MAX_SEGMENT_COUNT = 250;

/** Noise produces segments of about this length. */
const NOISE_LENGTH = 3;

/** Added to each factor of a weight, so that none rules a segment out. */
const FACTOR_FLOOR = 0.15;

export interface Segment {
  start: Point;
  end: Point;
  moments: Moments;
  line: Line;
  /** The length, discounted by how unlike a page's edge the segment is. */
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

/**
 * A page's edge tends to face the center of the image, to be bright on that
 * side, and to have another surface on the other side.
 */
function weighSegment(maps: FeatureMaps, line: Line, length: number): number {
  const center: Point = [maps.width / 2, maps.height / 2];
  const centerOffset = getOffset(line, center);
  const facing =
    Math.abs(centerOffset) / (getDistance(center, [line.x, line.y]) + 1);
  const inwardOffset = centerOffset < 0 ? -EDGE_CLEARANCE : EDGE_CLEARANCE;
  const colorFactors = [-length / 4, length / 4].map((position) => {
    const inside = getSurfaceColorBeside(maps, line, position, inwardOffset);
    const outside = getSurfaceColorBeside(maps, line, position, -inwardOffset);
    return (
      (FACTOR_FLOOR + getSurfaceChange(inside, outside)) *
      (FACTOR_FLOOR + getLuminance(inside) / 255)
    );
  });
  return (
    (length - NOISE_LENGTH) * (FACTOR_FLOOR + facing) * getMean(colorFactors)
  );
}

function createSegment(maps: FeatureMaps, points: Point[]): Segment {
  const start = points[0];
  const end = points[points.length - 1];
  const moments = computeMoments(points);
  const line = fitLine(moments);
  const weight = weighSegment(maps, line, getDistance(start, end));
  return { start, end, moments, line, weight };
}

/** The heaviest straight pieces of edges, by descending weight. */
export function findSegments(maps: FeatureMaps): Segment[] {
  const segments = traceEdgeChains(maps, MIN_POINT_COUNT)
    .flatMap(splitAtBends)
    .map((points) => createSegment(maps, points));
  return selectTopItems(segments, MAX_SEGMENT_COUNT, ({ weight }) => weight);
}
