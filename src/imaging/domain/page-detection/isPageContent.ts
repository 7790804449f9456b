// When a page fills the image, its tables, pictures and panels are the best
// rectangles in it. Cropping to one would discard the rest of the page.
import { getLuminance, getSurfaceChange, getSurfaceColor } from './colors';
import { getPaperSimilarity } from './paperColor';
import { getDepth, getGridPoints, getImageCorners } from './quads';
import type { ScoredCandidate } from './scoreCandidate';
import { getMean, selectBest } from './statistics';
import type { FeatureMaps } from './types';

const GRID_SIZE = 16;

const MAX_SCREENSHOT_TILT_DEGREES = 0.1;
const MAX_SCAN_TILT_DEGREES = 3;
const MIN_PAPER_LUMINANCE = 130;
const MIN_SCANNED_PAPER_LUMINANCE = 215;

interface Surroundings {
  /** The largest angle between a side and the nearest axis of the image. */
  tiltDegrees: number;
  /** The mean surface change across the outline, from 0 to 1. */
  contrast: number;
  /** The luminance just inside the outline over that just outside it. */
  brightnessRatio: number;
  /** The median luminance just outside the outline. */
  luminance: number;
  /** 1 when one material extends from the outline to the image's borders. */
  uniformity: number;
}

function measureSurroundings(
  maps: FeatureMaps,
  { sides }: ScoredCandidate,
): Surroundings {
  const samples = sides.flatMap((side) =>
    side.isImageBorder ? [] : side.samples,
  );
  const insideColors = samples.map(({ inside }) => inside);
  const outsideColors = samples.map(({ outside }) => outside);
  const medianIndex = Math.floor(samples.length / 2);
  const medianColor = selectBest(outsideColors, samples.length, getLuminance)[
    medianIndex
  ];
  const similarities = getGridPoints(getImageCorners(maps), GRID_SIZE)
    .filter((point) => getDepth(sides, point) < 0)
    .map((point) =>
      getPaperSimilarity(getSurfaceColor(maps, ...point), medianColor),
    );
  const tiltSines = sides.map(({ line }) =>
    Math.min(Math.abs(line.directionX), Math.abs(line.directionY)),
  );
  return {
    tiltDegrees: (Math.asin(Math.max(...tiltSines)) * 180) / Math.PI,
    contrast: getMean(
      samples.map(({ inside, outside }) => getSurfaceChange(inside, outside)),
    ),
    brightnessRatio:
      getMean(insideColors.map(getLuminance)) /
      getMean(outsideColors.map(getLuminance)),
    luminance: getLuminance(medianColor),
    uniformity: getMean(similarities),
  };
}

/** A table or a block of text has the same paper on both sides of its outline. */
function isTableOrText(
  { contrast, tiltDegrees }: Surroundings,
  { cues }: ScoredCandidate,
): boolean {
  if (cues.borderSideCount > 0) return contrast < 0.7;
  return contrast < (tiltDegrees < MAX_SCAN_TILT_DEGREES ? 0.5 : 0.25);
}

function isPictureBesideText(
  { brightnessRatio, luminance, uniformity }: Surroundings,
  { cues }: ScoredCandidate,
): boolean {
  const isOnPaper = luminance > MIN_PAPER_LUMINANCE && uniformity > 0.7;
  return isOnPaper && brightnessRatio < 0.88 && cues.inkShareCutOff > 0.2;
}

/** No photographed desk is as bright and evenly lit as scanned paper. */
function isPictureOnScan({
  brightnessRatio,
  luminance,
  tiltDegrees,
  uniformity,
}: Surroundings): boolean {
  const isOnScannedPaper =
    luminance > MIN_SCANNED_PAPER_LUMINANCE && uniformity > 0.95;
  const isOnPureWhite = luminance > 250;
  return (
    (isOnScannedPaper || isOnPureWhite) &&
    brightnessRatio < 1 &&
    tiltDegrees < MAX_SCAN_TILT_DEGREES
  );
}

/** Only software aligns a rectangle exactly with the pixel grid. */
function isScreenshotPanel(
  { brightnessRatio, tiltDegrees }: Surroundings,
  { cues, paperColor }: ScoredCandidate,
): boolean {
  const isWholePageOnDarkBackground =
    cues.borderSideCount === 0 &&
    cues.inkShareCutOff < 0.2 &&
    brightnessRatio > 1.15 &&
    getLuminance(paperColor) > MIN_PAPER_LUMINANCE;
  return (
    tiltDegrees < MAX_SCREENSHOT_TILT_DEGREES && !isWholePageOnDarkBackground
  );
}

/** Whether `candidate` is printed on a larger page instead of being a page. */
export function isPageContent(
  maps: FeatureMaps,
  candidate: ScoredCandidate,
): boolean {
  const surroundings = measureSurroundings(maps, candidate);
  return (
    isTableOrText(surroundings, candidate) ||
    isPictureBesideText(surroundings, candidate) ||
    isPictureOnScan(surroundings) ||
    isScreenshotPanel(surroundings, candidate)
  );
}
