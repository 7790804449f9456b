import { getSurfaceChange } from './colors';
import { createLine, getAngleSine } from './lines';
import { getPaperSimilarity } from './paperColor';
import { getAreaFraction, getCenterDistance, getQuadPoint } from './quads';
import type {
  SampledCandidate,
  SampledSide,
  SideSample,
} from './sampleAppearance';
import { getMean, applySoftThreshold } from './statistics';
import type { Size } from '../../types';

/**
 * Evidence for a page is positive, and evidence against it is negative. The
 * values are rounded from a softmax regression over labeled photos and scenes.
 */
const CUE_WEIGHTS = {
  logOutlineScore: 27,
  logAreaFraction: 2.2,
  borderSideCount: -1,
  centerDistance: -20,
  skew: -28,
  convergence: -11,
  weakestContrast: 6,
  weakestFarContrast: 8,
  marginMismatch: -7,
  marginInk: -14,
  inkPresence: 2,
  inkShareInside: 3.5,
  inkShareCutOff: -5,
};

type Cue = keyof typeof CUE_WEIGHTS;

export interface ScoredCandidate extends SampledCandidate {
  cues: Record<Cue, number>;
  /** About 15 for a clear page, and about -15 for a barely visible one. */
  score: number;
}

/** About this many ink samples occur by chance, so they prove little. */
const NOISE_INK_COUNT = 4;

/** People aim at a page from roughly above, so it is central and rectangular. */
function measureShapeCues(
  size: Size,
  { corners, sides, outlineScore }: SampledCandidate,
) {
  const [top, right, bottom, left] = sides;
  const midlineSine = getAngleSine(
    createLine(getQuadPoint(corners, 0, 0.5), getQuadPoint(corners, 1, 0.5)),
    createLine(getQuadPoint(corners, 0.5, 0), getQuadPoint(corners, 0.5, 1)),
  );
  return {
    logOutlineScore: Math.log(outlineScore),
    logAreaFraction: Math.log(getAreaFraction(corners, size)),
    borderSideCount: sides.filter((side) => side.isImageBorder).length,
    centerDistance: getCenterDistance(corners, size),
    skew: 1 - midlineSine ** 2,
    convergence:
      getAngleSine(top.line, bottom.line) ** 2 +
      getAngleSine(left.line, right.line) ** 2,
  };
}

function averageEachSide(
  sides: SampledSide[],
  getValue: (sample: SideSample) => number,
): number[] {
  return sides.map(({ samples }) => getMean(samples.map(getValue)));
}

/** A page has a blank margin of paper inside each side, and the desk outside. */
function measureMarginCues({ sides, paperColor }: SampledCandidate) {
  const visibleSides = sides.filter((side) => !side.isImageBorder);
  const contrasts = averageEachSide(visibleSides, ({ inside, outside }) =>
    getSurfaceChange(inside, outside),
  );
  const farContrasts = averageEachSide(
    visibleSides,
    ({ farInside, farOutside }) => getSurfaceChange(farInside, farOutside),
  );
  const insideSimilarities = averageEachSide(sides, ({ inside }) =>
    getPaperSimilarity(inside, paperColor),
  );
  return {
    weakestContrast: Math.min(...contrasts),
    weakestFarContrast: Math.min(...farContrasts),
    marginMismatch: 1 - getMean(insideSimilarities),
    marginInk: getMean(
      averageEachSide(sides, ({ hasInkInside }) => Number(hasInkInside)),
    ),
  };
}

/** A page holds the text in the image and leaves none behind on its paper. */
function measureInkCues({ inkCounts }: SampledCandidate) {
  const { inside, outsideOnPaper, total } = inkCounts;
  return {
    inkPresence: applySoftThreshold(inside, NOISE_INK_COUNT),
    inkShareInside: inside / (total + NOISE_INK_COUNT),
    inkShareCutOff:
      outsideOnPaper / (inside + outsideOnPaper + NOISE_INK_COUNT),
  };
}

export function scoreCandidate(
  size: Size,
  candidate: SampledCandidate,
): ScoredCandidate {
  const cues = {
    ...measureShapeCues(size, candidate),
    ...measureMarginCues(candidate),
    ...measureInkCues(candidate),
  };
  const score = (Object.keys(CUE_WEIGHTS) as Cue[]).reduce(
    (sum, cue) => sum + CUE_WEIGHTS[cue] * cues[cue],
    0,
  );
  return { ...candidate, cues, score };
}
