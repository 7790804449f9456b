import type { Quad } from '../../types';
import { findLines } from './findLines';
import { findQuadCandidates } from './findQuadCandidates';
import { findSegments } from './findSegments';
import { createLineProfiles } from './lineProfiles';
import { getSignedArea, startAtTopLeft } from './quads';
import type { FeatureMaps, QuadCandidate } from './types';

const MIN_OUTLINE_SCORE = 0.45;

function scoreCandidate({ corners, outlineScore }: QuadCandidate): number {
  return outlineScore * getSignedArea(corners) ** 0.15;
}

function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/** The JavaScript part of page detection. Corners are fractions of the image. */
export function locatePage(maps: FeatureMaps): Quad | null {
  const profiles = createLineProfiles(maps, findLines(findSegments(maps)));
  const [best] = findQuadCandidates(maps, profiles).sort(
    (first, second) => scoreCandidate(second) - scoreCandidate(first),
  );
  if (!best || best.outlineScore < MIN_OUTLINE_SCORE) return null;
  return startAtTopLeft(best.corners).map(([x, y]) => [
    clampFraction(x / maps.width),
    clampFraction(y / maps.height),
  ]) as Quad;
}
