import type { Quad, Size } from '../../types';
import { getSupport, type LineProfile } from './lineProfiles';
import { getAngleSine, getCrossingPosition, getLinePoint } from './lines';
import { getSides, getSignedArea } from './quads';
import type { QuadCandidate } from './types';

const MIN_CORNER_SINE = 0.7;
const MAX_OPPOSITE_SINE = 0.65;
const MAX_CORNER_OVERHANG = 0.15;
const MIN_SIDE_LENGTH = 30;
const MIN_SIDE_SUPPORT = 0.25;
const OVERSHOOT_START = 4;
const OVERSHOOT_END = 20;
const OVERSHOOT_WEIGHT = 0.1;
const MIN_AREA_FRACTION = 0.03;
const MAX_CANDIDATE_COUNT = 40;

/** NaN where the crossing cannot be the corner of a page. */
function getCornerPosition(
  { width, height }: Size,
  { line }: LineProfile,
  { line: other }: LineProfile,
): number {
  if (Math.abs(getAngleSine(line, other)) < MIN_CORNER_SINE) return NaN;
  const position = getCrossingPosition(line, other);
  const corner = getLinePoint(line, position);
  const isNearImage =
    Math.abs(corner[0] / width - 0.5) < 0.5 + MAX_CORNER_OVERHANG &&
    Math.abs(corner[1] / height - 0.5) < 0.5 + MAX_CORNER_OVERHANG;
  return isNearImage ? position : NaN;
}

function scoreSide(profile: LineProfile, from: number, to: number): number {
  const start = from < to ? from : to;
  const end = from < to ? to : from;
  if (!(end - start >= MIN_SIDE_LENGTH)) return 0;
  const support = getSupport(profile, start, end);
  if (support < MIN_SIDE_SUPPORT) return 0;
  if (profile.isImageBorder) return support;
  const overshoot =
    getSupport(profile, start - OVERSHOOT_END, start - OVERSHOOT_START) +
    getSupport(profile, end + OVERSHOOT_START, end + OVERSHOOT_END);
  return support * (1 - 2 * OVERSHOOT_WEIGHT * overshoot);
}

/** Returns the convex quads whose outlines follow edges best. */
export function findQuadCandidates(
  size: Size,
  profiles: LineProfile[],
): QuadCandidate[] {
  const positions = profiles.map((profile) =>
    profiles.map((other) => getCornerPosition(size, profile, other)),
  );
  const outlines: { indices: number[]; score: number }[] = [];
  for (let a = 0; a < profiles.length; a++) {
    for (let c = a + 1; c < profiles.length; c++) {
      const sine = getAngleSine(profiles[a].line, profiles[c].line);
      if (Math.abs(sine) > MAX_OPPOSITE_SINE) continue;
      const connectors: { index: number; score: number }[] = [];
      for (let b = a + 1; b < profiles.length; b++) {
        const score = scoreSide(profiles[b], positions[b][a], positions[b][c]);
        if (!(score > 0)) continue;
        for (const { index: d, score: otherScore } of connectors) {
          const first = scoreSide(
            profiles[a],
            positions[a][b],
            positions[a][d],
          );
          if (!(first > 0)) continue;
          const third = scoreSide(
            profiles[c],
            positions[c][b],
            positions[c][d],
          );
          if (!(third > 0)) continue;
          outlines.push({
            indices: [a, b, c, d],
            score: (first * score * third * otherScore) ** 0.25,
          });
        }
        connectors.push({ index: b, score });
      }
    }
  }
  outlines.sort((first, second) => second.score - first.score);
  const candidates: QuadCandidate[] = [];
  for (const { indices, score } of outlines) {
    const borderSideCount = indices.filter(
      (index) => profiles[index].isImageBorder,
    ).length;
    if (borderSideCount > 2) continue;
    const corners = indices.map((index, sideIndex) =>
      getLinePoint(
        profiles[index].line,
        positions[index][indices[(sideIndex + 1) % 4]],
      ),
    ) as Quad;
    const area = getSignedArea(corners);
    if (Math.abs(area) < MIN_AREA_FRACTION * size.width * size.height) continue;
    if (area < 0) corners.reverse();
    const sides = getSides(corners);
    if (
      sides.some(
        (side, index) =>
          getAngleSine(side.line, sides[(index + 1) % 4].line) < 0,
      )
    )
      continue;
    candidates.push({ corners, borderSideCount, outlineScore: score });
    if (candidates.length === MAX_CANDIDATE_COUNT) break;
  }
  return candidates;
}
