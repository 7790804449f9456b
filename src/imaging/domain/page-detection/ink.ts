import { getLuminance, getSurfaceColor } from './colors';
import type { FeatureMaps } from './types';
import type { Point } from '../../types';

const MAX_INK_BRIGHTNESS = 0.85;
const NOISE_LEVEL = 5;

/** A prime, so that the samples do not line up in columns. */
const PIXEL_STRIDE = 53;
const MAX_SAMPLE_COUNT = 80;

export interface InkSample {
  point: Point;
  surfaceLuminance: number;
}

/** Whether `point` is on a thin dark stroke. Green stands in for luminance. */
export function isInk(maps: FeatureMaps, point: Point): boolean {
  const x = point[0] | 0;
  const y = point[1] | 0;
  if (x < 0 || y < 0 || x >= maps.width || y >= maps.height) return false;
  const green = maps.pixels[(y * maps.width + x) * 4 + 1];
  const minSurfaceGreen = (green + NOISE_LEVEL) / MAX_INK_BRIGHTNESS;
  // A stroke is darker than all sides, unlike the dark side of a step.
  return (
    getSurfaceColor(maps, x - 2, y - 2)[1] > minSurfaceGreen &&
    getSurfaceColor(maps, x + 2, y + 2)[1] > minSurfaceGreen &&
    getSurfaceColor(maps, x - 2, y + 2)[1] > minSurfaceGreen &&
    getSurfaceColor(maps, x + 2, y - 2)[1] > minSurfaceGreen
  );
}

/** An even sample of the image's thin dark strokes, which are mostly text. */
export function findInkSamples(maps: FeatureMaps): InkSample[] {
  const { width, height } = maps;
  const points: Point[] = [];
  for (let index = 0; index < width * height; index += PIXEL_STRIDE) {
    const point: Point = [index % width, Math.floor(index / width)];
    if (isInk(maps, point)) points.push(point);
  }
  const stride = Math.ceil(points.length / MAX_SAMPLE_COUNT);
  return points
    .filter((_, index) => index % stride === 0)
    .map((point) => ({
      point,
      surfaceLuminance: getLuminance(getSurfaceColor(maps, ...point)),
    }));
}
