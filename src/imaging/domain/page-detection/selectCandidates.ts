import type { Outline } from './findOutlines';
import {
  getAreaFraction,
  getCenterDistance,
  getSignedArea,
  intersectSides,
  isConvexClockwise,
} from './quads';
import { selectTopItems } from './statistics';
import type { QuadCandidate } from './types';
import type { Size } from '../../types';

const MAX_OUTLINE_COUNT = 800;
const MAX_CANDIDATE_COUNT = 50;
const MAX_BORDER_SIDE_COUNT = 2;
const MIN_AREA_FRACTION = 0.025;
/** A mild preference for large quads over the cells and pictures in them. */
const AREA_EXPONENT = 0.1;

function createCandidate({ profiles, score }: Outline): QuadCandidate {
  const corners = intersectSides(profiles.map(({ line }) => line));
  if (getSignedArea(corners) >= 0) {
    return { corners, edgeLines: profiles, outlineScore: score };
  }
  return {
    corners: [corners[0], corners[3], corners[2], corners[1]],
    edgeLines: [...profiles].reverse(),
    outlineScore: score,
  };
}

/** Keeps the few outlines that are worth the cost of sampling their colors. */
export function selectCandidates(
  size: Size,
  outlines: Outline[],
): QuadCandidate[] {
  const candidates = selectTopItems(
    outlines,
    MAX_OUTLINE_COUNT,
    ({ score }) => score,
  )
    .map(createCandidate)
    .filter(
      ({ corners, edgeLines }) =>
        edgeLines.filter(({ isImageBorder }) => isImageBorder).length <=
          MAX_BORDER_SIDE_COUNT &&
        getAreaFraction(corners, size) >= MIN_AREA_FRACTION &&
        isConvexClockwise(corners),
    );
  return selectTopItems(
    candidates,
    MAX_CANDIDATE_COUNT,
    ({ corners, outlineScore }) =>
      outlineScore *
      getAreaFraction(corners, size) ** AREA_EXPONENT *
      (1 - getCenterDistance(corners, size)),
  );
}
