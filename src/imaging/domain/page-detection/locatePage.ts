import type { Quad } from '../../types';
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
import { scoreCandidate, type ScoredCandidate } from './scoreCandidate';
import { selectCandidates } from './selectCandidates';
import { selectBest } from './statistics';
import type { EdgeLine, FeatureMaps } from './types';

function findEdgeLines(maps: FeatureMaps): EdgeLine[] {
  const segments = findSegments(maps);
  const imageBorders = getSides(getImageCorners(maps)).map(({ line }) => ({
    line,
    bend: 0,
    isImageBorder: true,
  }));
  return [
    ...findStraightLines(segments),
    ...findCurvedLines(segments),
    ...imageBorders,
  ];
}

export function findCandidates(maps: FeatureMaps): ScoredCandidate[] {
  const paperColor = estimateCentralPaperColor(maps);
  const profiles = findEdgeLines(maps).map((edgeLine) =>
    createLineProfile(maps, edgeLine, paperColor),
  );
  const candidates = selectCandidates(maps, findOutlines(maps, profiles));
  const inkSamples = findInkSamples(maps);
  return candidates.map((candidate) =>
    scoreCandidate(maps, sampleAppearance(maps, inkSamples, candidate)),
  );
}

/** The JavaScript part of page detection. Corners are fractions of the image. */
export function locatePage(maps: FeatureMaps): Quad | null {
  const [best] = selectBest(findCandidates(maps), 1, ({ score }) => score);
  if (!best || !isPlausiblePage(best) || isPageContent(maps, best)) return null;
  const corners = clampToFractions(startAtTopLeft(best.corners), maps);
  return isConvexClockwise(corners) ? corners : null;
}
