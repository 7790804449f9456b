import { EDGE_CLEARANCE, getLuminance, getSurfaceColorBeside } from './colors';
import { type InkSample, isInk } from './ink';
import { getLinePoint } from './lines';
import { estimatePaperColor } from './paperColor';
import { getDepth, getSides, type Side } from './quads';
import type { Color, EdgeLine, FeatureMaps, QuadCandidate } from './types';

const SIDE_FRACTIONS = [1, 3, 5, 7, 9, 11, 13, 15].map((value) => value / 16);

/** Far enough from a side to clear a cable, a pen or a shadow along it. */
const FAR_CLEARANCE = 12;

/** A surface this bright, relative to the paper, may be more of the paper. */
const MIN_PAPER_BRIGHTNESS = 0.88;

export interface SideSample {
  inside: Color;
  outside: Color;
  farInside: Color;
  farOutside: Color;
  hasInkInside: boolean;
}

export interface SampledSide extends Side {
  isImageBorder: boolean;
  samples: SideSample[];
}

/** A candidate with the colors in and around it. */
export interface SampledCandidate extends QuadCandidate {
  paperColor: Color;
  sides: SampledSide[];
  inkCounts: { inside: number; outsideOnPaper: number; total: number };
}

function sampleSide(
  maps: FeatureMaps,
  { line, length }: Side,
  { bend, isImageBorder }: EdgeLine,
): SampledSide {
  const clearance = EDGE_CLEARANCE + bend / 2;
  const samples = SIDE_FRACTIONS.map((fraction) => {
    const position = fraction * length;
    return {
      inside: getSurfaceColorBeside(maps, line, position, clearance),
      outside: getSurfaceColorBeside(maps, line, position, -clearance),
      farInside: getSurfaceColorBeside(maps, line, position, FAR_CLEARANCE),
      farOutside: getSurfaceColorBeside(maps, line, position, -FAR_CLEARANCE),
      hasInkInside:
        isInk(maps, getLinePoint(line, position - 2, clearance - 1)) ||
        isInk(maps, getLinePoint(line, position + 2, clearance + 1)),
    };
  });
  return { line, length, isImageBorder, samples };
}

export function sampleAppearance(
  maps: FeatureMaps,
  inkSamples: InkSample[],
  candidate: QuadCandidate,
): SampledCandidate {
  const paperColor = estimatePaperColor(maps, candidate.corners);
  const sides = getSides(candidate.corners).map((side, index) =>
    sampleSide(maps, side, candidate.edgeLines[index]),
  );
  const minPaperLuminance = MIN_PAPER_BRIGHTNESS * getLuminance(paperColor);
  const inkCounts = { inside: 0, outsideOnPaper: 0, total: inkSamples.length };
  inkSamples.forEach(({ point, surfaceLuminance }) => {
    const depth = getDepth(sides, point);
    if (depth > EDGE_CLEARANCE) inkCounts.inside++;
    if (depth < -EDGE_CLEARANCE && surfaceLuminance > minPaperLuminance) {
      inkCounts.outsideOnPaper++;
    }
  });
  return { ...candidate, paperColor, sides, inkCounts };
}
