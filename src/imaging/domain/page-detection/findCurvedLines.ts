import type { Segment } from './findSegments';
import {
  addMoments,
  fitLine,
  getAngleSine,
  getDistance,
  getOffset,
} from './lines';
import type { EdgeLine } from './types';
import type { Point } from '../../types';

const MAX_SEGMENT_COUNT = 50;
const MAX_LINE_COUNT = 6;
const MAX_JOINT_GAP = 16;
const MAX_JOINT_SINE = 0.3;
const MIN_BEND = 2;
const MAX_BEND_PER_LENGTH = 0.05;

/** The far end of `segment` if it continues a curve from `tail` to `head`. */
function getContinuation(
  tail: Point,
  head: Point,
  { start, end }: Segment,
): Point | null {
  const [near, far] =
    getDistance(tail, start) < getDistance(tail, end)
      ? [start, end]
      : [end, start];
  const isAdjacent = getDistance(head, near) < MAX_JOINT_GAP;
  const isBeyondHead =
    getDistance(tail, near) > getDistance(tail, head) - MIN_BEND;
  return isAdjacent && isBeyondHead ? far : null;
}

/** Removes from `unused`, and returns, the segments that extend `seed`. */
function collectCurve(seed: Segment, unused: Set<Segment>): Segment[] {
  const curve = [seed];
  unused.delete(seed);
  function extendCurve(tail: Point, head: Point): void {
    for (const segment of unused) {
      if (Math.abs(getAngleSine(seed.line, segment.line)) > MAX_JOINT_SINE)
        continue;
      const nextHead = getContinuation(tail, head, segment);
      if (!nextHead) continue;
      curve.push(segment);
      unused.delete(segment);
      return extendCurve(tail, nextHead);
    }
  }
  extendCurve(seed.start, seed.end);
  extendCurve(seed.end, seed.start);
  return curve;
}

/**
 * Approximates the gently curved edges of curled receipts and book pages,
 * which no straight line follows. `segments` are sorted by descending weight.
 */
export function findCurvedLines(segments: Segment[]): EdgeLine[] {
  const unused = new Set(segments.slice(0, MAX_SEGMENT_COUNT));
  const lines: EdgeLine[] = [];
  for (const seed of unused) {
    const curve = collectCurve(seed, unused);
    const moments = curve.map((segment) => segment.moments).reduce(addMoments);
    const line = fitLine(moments);
    const joints = curve.flatMap(({ start, end }) => [start, end]);
    const bend = Math.max(
      ...joints.map((joint) => Math.abs(getOffset(line, joint))),
    );
    if (bend >= MIN_BEND && bend <= MAX_BEND_PER_LENGTH * moments.count) {
      lines.push({ line, bend, isImageBorder: false });
    }
  }
  return lines.slice(0, MAX_LINE_COUNT);
}
