import { getSurfaceChange } from './colors';
import { createEdgeFinder } from './edgePixels';
import { getImageCorners, getSides } from './quads';
import type { FeatureMaps, Line } from './types';

const SAMPLE_SPACING = 3;
const BORDER_SUPPORT = 0.45;
const STROKE_SUPPORT = 0.5;

export interface LineProfile {
  line: Line;
  isImageBorder: boolean;
  /** The position along `line` at which the samples start. */
  startPosition: number;
  /** Prefix sums of the samples' support, each from 0 to 1. */
  supportSums: Float32Array;
}

function createProfile(
  maps: FeatureMaps,
  line: Line,
  isImageBorder: boolean,
): LineProfile {
  const findEdge = createEdgeFinder(maps, line, 2);
  const reach = 0.75 * Math.hypot(maps.width, maps.height);
  const centerPosition =
    (maps.width / 2 - line.x) * line.directionX +
    (maps.height / 2 - line.y) * line.directionY;
  const startPosition = centerPosition - reach;
  const sampleCount = Math.ceil((2 * reach) / SAMPLE_SPACING);
  const supportSums = new Float32Array(sampleCount + 1);
  let sum = 0;
  for (let index = 0; index < sampleCount && !isImageBorder; index++) {
    const position = startPosition + (index + 0.5) * SAMPLE_SPACING;
    if (findEdge(position) >= 0) {
      const surfaceChange = getSurfaceChange(maps, line, position);
      sum += STROKE_SUPPORT + (1 - STROKE_SUPPORT) * surfaceChange;
    }
    supportSums[index + 1] = sum;
  }
  return { line, isImageBorder, startPosition, supportSums };
}

/** Adds the image's borders, which bound a page that leaves the frame. */
export function createLineProfiles(
  maps: FeatureMaps,
  lines: Line[],
): LineProfile[] {
  return [
    ...lines.map((line) => createProfile(maps, line, false)),
    ...getSides(getImageCorners(maps)).map(({ line }) =>
      createProfile(maps, line, true),
    ),
  ];
}

/** The mean support between two positions, given in either order. */
export function getSupport(
  { isImageBorder, startPosition, supportSums }: LineProfile,
  from: number,
  to: number,
): number {
  if (isImageBorder) return BORDER_SUPPORT;
  const fromIndex = ((from - startPosition) / SAMPLE_SPACING + 0.5) | 0;
  const toIndex = ((to - startPosition) / SAMPLE_SPACING + 0.5) | 0;
  return (
    (supportSums[toIndex] - supportSums[fromIndex]) / (toIndex - fromIndex)
  );
}
