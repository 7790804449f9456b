import { findCurvedLines } from './findCurvedLines';
import { findOutlines } from './findOutlines';
import { findSegments } from './findSegments';
import { findStraightLines } from './findStraightLines';
import { findInkSamples } from './ink';
import { isPageContent } from './isPageContent';
import { isPlausiblePage } from './isPlausiblePage';
import { createLineProfile } from './lineProfiles';
import { estimateCentralPaperColor } from './paperColor';
import {
  clampToFractions,
  getImageCorners,
  getSides,
  isConvexClockwise,
  startAtTopLeft,
} from './quads';
import { sampleAppearance } from './sampleAppearance';
import { scoreCandidate } from './scoreCandidate';
import { selectCandidates } from './selectCandidates';
import { selectTopItems } from './statistics';
import type { EdgeLine, FeatureMaps, QuadCandidate } from './types';
import type { Quad } from '../../types';

function getImageBorders(maps: FeatureMaps): EdgeLine[] {
  return getSides(getImageCorners(maps)).map(({ line }) => ({
    line,
    bend: 0,
    isImageBorder: true,
  }));
}

/** Null when the best is rejected, since the second best is usually part of it. */
function choosePage(
  maps: FeatureMaps,
  candidates: QuadCandidate[],
): Quad | null {
  const inkSamples = findInkSamples(maps);
  const scoredCandidates = candidates.map((candidate) =>
    scoreCandidate(maps, sampleAppearance(maps, inkSamples, candidate)),
  );
  const [best] = selectTopItems(scoredCandidates, 1, ({ score }) => score);
  if (!best || !isPlausiblePage(best) || isPageContent(maps, best)) return null;
  const corners = clampToFractions(startAtTopLeft(best.corners), maps);
  return isConvexClockwise(corners) ? corners : null;
}

/**
 * The JavaScript part of page detection: edge pixels to segments, lines,
 * outlines and finally corners, as fractions of the image. It is pure, and
 * yields between stages so that its caller can keep the screen responsive.
 */
export function* locatePage(maps: FeatureMaps): Generator<void, Quad | null> {
  const segments = findSegments(maps);
  yield;
  const paperColor = estimateCentralPaperColor(maps);
  const profiles = [
    ...findStraightLines(segments),
    ...findCurvedLines(segments),
    ...getImageBorders(maps),
  ].map((edgeLine) => createLineProfile(maps, edgeLine, paperColor));
  yield;
  const outlines = findOutlines(maps, profiles);
  yield;
  return choosePage(maps, selectCandidates(maps, outlines));
}
