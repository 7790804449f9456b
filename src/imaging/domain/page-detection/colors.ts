import { getLinePoint } from './lines';
import { applySoftThreshold } from './statistics';
import type { Color, FeatureMaps, Line } from './types';

/** Colors are sampled this many pixels from an edge, clear of its blur. */
export const EDGE_CLEARANCE = 4;

/** Higher than for edges, since surfaces have less chroma noise than pixels. */
const CHROMA_GAIN = 1.5;

// Two surfaces differ when their distance exceeds the sum of the sensor's
// noise and a fraction of their brightness.
const NOISE_DISTANCE = 5;
const MIN_RELATIVE_CHANGE = 0.015;

/** How much a difference in brightness counts against one in tint. */
const SHADING_WEIGHT = 0.3;

/** The surface color at a point, which is clamped to the image. */
export function getSurfaceColor(
  maps: FeatureMaps,
  x: number,
  y: number,
): Color {
  const { surfaces, width, height } = maps;
  const column = (x < 0 ? 0 : x < width ? x : width - 1) >> 1;
  const row = (y < 0 ? 0 : y < height ? y : height - 1) >> 1;
  const index = (row * ((width + 1) >> 1) + column) * 4;
  return [surfaces[index], surfaces[index + 1], surfaces[index + 2]];
}

/** `offset` is positive on the right of `line`, as in `getLinePoint`. */
export function getSurfaceColorBeside(
  maps: FeatureMaps,
  line: Line,
  position: number,
  offset: number,
): Color {
  const point = getLinePoint(line, position, offset);
  return getSurfaceColor(maps, point[0], point[1]);
}

export function getLuminance(color: Color): number {
  return 0.3 * color[0] + 0.5 * color[1] + 0.2 * color[2];
}

/** The distance in opponent colors after multiplying `first` by `gain`. */
function getColorDistance(first: Color, second: Color, gain: number): number {
  const red = gain * first[0] - second[0];
  const green = gain * first[1] - second[1];
  const blue = gain * first[2] - second[2];
  const luminance = getLuminance([red, green, blue]);
  const redGreen = CHROMA_GAIN * (red - green);
  const blueYellow = CHROMA_GAIN * (blue - (red + green) / 2);
  return Math.sqrt(
    luminance * luminance + redGreen * redGreen + blueYellow * blueYellow,
  );
}

/**
 * Compares the two sides of an edge: near 1 for different surfaces, and near 0
 * for a stroke on one surface, such as a row of text.
 */
export function getSurfaceChange(first: Color, second: Color): number {
  const brightness = (first[1] + second[1]) / 2;
  const threshold = NOISE_DISTANCE + MIN_RELATIVE_CHANGE * brightness;
  return applySoftThreshold(getColorDistance(first, second, 1), threshold);
}

/** A relative distance that discounts shading, for points that are far apart. */
export function getMaterialDistance(color: Color, reference: Color): number {
  // The offset keeps noise in dark colors from dominating the ratios.
  const referenceLevel = getLuminance(reference) + 15;
  const gain = referenceLevel / (getLuminance(color) + 15);
  return Math.hypot(
    getColorDistance(color, reference, gain) / referenceLevel,
    SHADING_WEIGHT * Math.log(gain),
  );
}
