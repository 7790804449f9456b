import type { Point, Size } from '../../types';
import { getLinePoint } from './lines';
import type { Color, FeatureMaps, Line } from './types';

/** White paper on a white desk differs mostly in tint. */
export const CHROMA_GAIN = 1.5;

/** Colors are sampled this many pixels from an edge, clear of its blur. */
export const EDGE_CLEARANCE = 3;

/** The byte index of the pixel nearest to `point` in an RGBA bitmap. */
export function getByteIndex({ width, height }: Size, point: Point): number {
  const x = point[0] < 0 ? 0 : point[0] >= width ? width - 1 : point[0] | 0;
  const y = point[1] < 0 ? 0 : point[1] >= height ? height - 1 : point[1] | 0;
  return (y * width + x) * 4;
}

export function getSurfaceColor(maps: FeatureMaps, point: Point): Color {
  const { surfaces } = maps;
  const index = getByteIndex(maps, point);
  return [surfaces[index], surfaces[index + 1], surfaces[index + 2]];
}

export function getLuminance(color: Color): number {
  return 0.3 * color[0] + 0.5 * color[1] + 0.2 * color[2];
}

export function getColorDistance(first: Color, second: Color): number {
  const red = first[0] - second[0];
  const green = first[1] - second[1];
  const blue = first[2] - second[2];
  const luminance = 0.3 * red + 0.5 * green + 0.2 * blue;
  const redGreen = CHROMA_GAIN * (red - green);
  const blueYellow = CHROMA_GAIN * (blue - (red + green) / 2);
  return Math.sqrt(
    luminance * luminance + redGreen * redGreen + blueYellow * blueYellow,
  );
}

/**
 * Approaches 1 where `line` separates two different surfaces, and is 0 where
 * it is a stroke on one surface, such as a row of text.
 */
export function getSurfaceChange(
  maps: FeatureMaps,
  line: Line,
  position: number,
): number {
  const distance = getColorDistance(
    getSurfaceColor(maps, getLinePoint(line, position, EDGE_CLEARANCE)),
    getSurfaceColor(maps, getLinePoint(line, position, -EDGE_CLEARANCE)),
  );
  return distance / (distance + 10);
}
