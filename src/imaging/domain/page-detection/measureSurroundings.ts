import { getLuminance, getSurfaceChange, getSurfaceColor } from './colors';
import { getPaperSimilarity } from './paperColor';
import { getDepth, getGridPoints, getImageCorners } from './quads';
import type { SampledCandidate } from './sampleAppearance';
import { getMean, selectTopItems } from './statistics';
import type { FeatureMaps } from './types';

const GRID_SIZE = 16;

export interface Surroundings {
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

export function measureSurroundings(
  maps: FeatureMaps,
  { sides }: SampledCandidate,
): Surroundings {
  const samples = sides.flatMap((side) =>
    side.isImageBorder ? [] : side.samples,
  );
  const insideColors = samples.map(({ inside }) => inside);
  const outsideColors = samples.map(({ outside }) => outside);
  const medianIndex = Math.floor(samples.length / 2);
  const medianColor = selectTopItems(
    outsideColors,
    samples.length,
    getLuminance,
  )[medianIndex];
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
