import type { Segment } from './findSegments';
import { addMoments, fitLine, getAngleSine, getOffset } from './lines';
import type { EdgeLine, Line } from './types';

const MAX_LINE_COUNT = 52;
/** Keeps stripes and rows of text from displacing every other line. */
const MAX_PARALLEL_LINE_COUNT = 16;
const MAX_PARALLEL_SINE = 0.12;
const MAX_OFFSET_BEFORE_REFIT = 5;
const MAX_OFFSET_AFTER_REFIT = 1.5;

type SegmentGroup = Pick<Segment, 'moments' | 'line' | 'weight'> & {
  /** The heaviest member, which the group's line must stay on. */
  anchor: Segment;
};

function isOnLine(line: Line, { start, end }: Segment): boolean {
  return (
    Math.abs(getOffset(line, start)) < MAX_OFFSET_AFTER_REFIT &&
    Math.abs(getOffset(line, end)) < MAX_OFFSET_AFTER_REFIT
  );
}

function areParallel(first: Line, second: Line): boolean {
  return Math.abs(getAngleSine(first, second)) < MAX_PARALLEL_SINE;
}

/** Returns false, and leaves `group` unchanged, unless both are collinear. */
function tryAddSegment(group: SegmentGroup, segment: Segment): boolean {
  if (Math.abs(getOffset(group.line, segment.start)) > MAX_OFFSET_BEFORE_REFIT)
    return false;
  if (!areParallel(group.line, segment.line)) return false;
  const moments = addMoments(group.moments, segment.moments);
  const line = fitLine(moments);
  if (!isOnLine(line, segment) || !isOnLine(line, group.anchor)) return false;
  group.moments = moments;
  group.line = line;
  group.weight += segment.weight;
  return true;
}

/**
 * Joins collinear segments across gaps and returns the heaviest lines.
 * `segments` are sorted by descending weight.
 */
export function findStraightLines(segments: Segment[]): EdgeLine[] {
  const groups: SegmentGroup[] = [];
  for (const segment of segments) {
    if (!groups.some((group) => tryAddSegment(group, segment))) {
      const { moments, line, weight } = segment;
      groups.push({ moments, line, weight, anchor: segment });
    }
  }

  groups.sort((first, second) => second.weight - first.weight);
  const lines: Line[] = [];
  for (const { line } of groups) {
    const parallelLines = lines.filter((other) => areParallel(line, other));
    if (parallelLines.length < MAX_PARALLEL_LINE_COUNT) lines.push(line);
    if (lines.length === MAX_LINE_COUNT) break;
  }
  return lines.map((line) => ({ line, bend: 0, isImageBorder: false }));
}
