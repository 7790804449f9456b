// When a page fills the image, its tables, pictures and panels are the best
// rectangles in it. Cropping to one would discard the rest of the page.
import { getLuminance } from './colors';
import { measureSurroundings, type Surroundings } from './measureSurroundings';
import type { ScoredCandidate } from './scoreCandidate';
import type { FeatureMaps } from './types';

const MAX_TILT_DEGREES = { screenshot: 0.1, scan: 3 };
const MIN_LUMINANCE = { paper: 130, scannedPaper: 215, pureWhite: 250 };
const MIN_UNIFORMITY = { paper: 0.7, scannedPaper: 0.95 };

/** The more a quad resembles a page's layout, the more contrast it needs. */
const MIN_PAGE_CONTRAST = { default: 0.25, printLike: 0.5, cutOff: 0.7 };

/** Ink only darkens paper. The excess over 1 allows for vignetting. */
const MAX_PRINT_BRIGHTNESS_RATIO = 1.02;
const MAX_PICTURE_BRIGHTNESS_RATIO = 0.88;
const MIN_DARK_BACKGROUND_RATIO = 1.15;
const MAX_NOISE_INK_SHARE = 0.2;

type Evidence = Surroundings & ScoredCandidate;

/** A table or a text block has the same paper on both sides of its outline. */
function isTableOrText({
  brightnessRatio,
  contrast,
  cues,
  tiltDegrees,
}: Evidence): boolean {
  const isUpright = tiltDegrees < MAX_TILT_DEGREES.scan;
  if (cues.borderSideCount > 0) {
    return (
      contrast < MIN_PAGE_CONTRAST.cutOff || (isUpright && brightnessRatio < 1)
    );
  }
  const resemblesPrint =
    isUpright && brightnessRatio < MAX_PRINT_BRIGHTNESS_RATIO;
  return contrast < MIN_PAGE_CONTRAST[resemblesPrint ? 'printLike' : 'default'];
}

function isPictureBesideText(evidence: Evidence): boolean {
  return (
    evidence.luminance > MIN_LUMINANCE.paper &&
    evidence.uniformity > MIN_UNIFORMITY.paper &&
    evidence.brightnessRatio < MAX_PICTURE_BRIGHTNESS_RATIO &&
    evidence.cues.inkShareCutOff > MAX_NOISE_INK_SHARE
  );
}

/** A photographed desk is rarely as bright and evenly lit as scanned paper. */
function isPictureOnScan({
  brightnessRatio,
  luminance,
  tiltDegrees,
  uniformity,
}: Evidence): boolean {
  const isOnScannedPaper =
    luminance > MIN_LUMINANCE.pureWhite ||
    (luminance > MIN_LUMINANCE.scannedPaper &&
      uniformity > MIN_UNIFORMITY.scannedPaper);
  return (
    isOnScannedPaper &&
    brightnessRatio < 1 &&
    tiltDegrees < MAX_TILT_DEGREES.scan
  );
}

/** Only software aligns a rectangle exactly with the pixel grid. */
function isScreenshotPanel({
  brightnessRatio,
  cues,
  paperColor,
  tiltDegrees,
}: Evidence): boolean {
  const isWholePageOnDarkBackground =
    cues.borderSideCount === 0 &&
    cues.inkShareCutOff <= MAX_NOISE_INK_SHARE &&
    brightnessRatio > MIN_DARK_BACKGROUND_RATIO &&
    getLuminance(paperColor) > MIN_LUMINANCE.paper;
  return (
    tiltDegrees < MAX_TILT_DEGREES.screenshot && !isWholePageOnDarkBackground
  );
}

/** Whether `candidate` is printed on a larger page instead of being a page. */
export function isPageContent(
  maps: FeatureMaps,
  candidate: ScoredCandidate,
): boolean {
  const evidence = { ...candidate, ...measureSurroundings(maps, candidate) };
  return (
    isTableOrText(evidence) ||
    isPictureBesideText(evidence) ||
    isPictureOnScan(evidence) ||
    isScreenshotPanel(evidence)
  );
}
