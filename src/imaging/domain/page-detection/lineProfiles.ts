import {
  EDGE_CLEARANCE,
  getSurfaceChange,
  getSurfaceColorBeside,
} from './colors';
import { createEdgeDetector } from './edgePixels';
import { getPaperSimilarity } from './paperColor';
import type { Color, EdgeLine, FeatureMaps, Line } from './types';

const SAMPLE_SPACING = 4;
const SEARCH_RADIUS = 2;

// Support is 1 where a straight edge separates two surfaces. Weaker evidence:
const CURVED_SUPPORT = 0.8;
const STROKE_SUPPORT = 0.5;
const BORDER_SUPPORT = 0.55;

/** How well each part of a line is supported by an edge in the image. */
export interface LineProfile extends EdgeLine {
  /** The positions along `line` at which it enters and leaves the image. */
  startPosition: number;
  endPosition: number;
  /** Prefix sums, so that any stretch is scored in constant time. */
  supportSums: Float32Array;
}

type SupportSampler = (position: number) => number;

/** The image's border can bound the page only where paper reaches it. */
function createBorderSampler(
  maps: FeatureMaps,
  { line }: EdgeLine,
  paperColor: Color,
): SupportSampler {
  return (position) => {
    const color = getSurfaceColorBeside(maps, line, position, EDGE_CLEARANCE);
    return BORDER_SUPPORT * getPaperSimilarity(color, paperColor);
  };
}

function createEdgeSampler(
  maps: FeatureMaps,
  { line, bend }: EdgeLine,
): SupportSampler {
  const hasEdge = createEdgeDetector(maps, line, Math.max(SEARCH_RADIUS, bend));
  const clearance = EDGE_CLEARANCE + bend / 2;
  const maxSupport = bend > 0 ? CURVED_SUPPORT : 1;
  return (position) => {
    if (!hasEdge(position)) return 0;
    const surfaceChange = getSurfaceChange(
      getSurfaceColorBeside(maps, line, position, clearance),
      getSurfaceColorBeside(maps, line, position, -clearance),
    );
    return maxSupport * (STROKE_SUPPORT + (1 - STROKE_SUPPORT) * surfaceChange);
  };
}

/** The positions at which one coordinate of a line is from 0 to `limit`. */
function clipCoordinate(origin: number, direction: number, limit: number) {
  if (direction === 0) return { start: -Infinity, end: Infinity };
  const crossings = [-origin / direction, (limit - origin) / direction];
  return { start: Math.min(...crossings), end: Math.max(...crossings) };
}

function clipToImage({ width, height }: FeatureMaps, line: Line) {
  const horizontal = clipCoordinate(line.x, line.directionX, width);
  const vertical = clipCoordinate(line.y, line.directionY, height);
  return {
    startPosition: Math.max(horizontal.start, vertical.start),
    endPosition: Math.min(horizontal.end, vertical.end),
  };
}

export function createLineProfile(
  maps: FeatureMaps,
  edgeLine: EdgeLine,
  paperColor: Color,
): LineProfile {
  const { startPosition, endPosition } = clipToImage(maps, edgeLine.line);
  const sampleCount = Math.ceil((endPosition - startPosition) / SAMPLE_SPACING);
  const sampleSupport = edgeLine.isImageBorder
    ? createBorderSampler(maps, edgeLine, paperColor)
    : createEdgeSampler(maps, edgeLine);
  const supportSums = new Float32Array(sampleCount + 1);
  for (let index = 0; index < sampleCount; index++) {
    const position = startPosition + (index + 0.5) * SAMPLE_SPACING;
    supportSums[index + 1] = supportSums[index] + sampleSupport(position);
  }
  return { ...edgeLine, startPosition, endPosition, supportSums };
}

/**
 * The mean support from `start` to `end`, in which the part outside the image
 * has `hiddenSupport`.
 */
export function getSupport(
  { startPosition, endPosition, supportSums }: LineProfile,
  start: number,
  end: number,
  hiddenSupport: number,
): number {
  const visibleStart = start > startPosition ? start : startPosition;
  const visibleEnd = end < endPosition ? end : endPosition;
  const startIndex =
    ((visibleStart - startPosition) / SAMPLE_SPACING + 0.5) | 0;
  const endIndex = ((visibleEnd - startPosition) / SAMPLE_SPACING + 0.5) | 0;
  if (endIndex <= startIndex) return hiddenSupport;
  const visibleSupport =
    (supportSums[endIndex] - supportSums[startIndex]) / (endIndex - startIndex);
  const visibleFraction = (visibleEnd - visibleStart) / (end - start);
  return hiddenSupport + (visibleSupport - hiddenSupport) * visibleFraction;
}
