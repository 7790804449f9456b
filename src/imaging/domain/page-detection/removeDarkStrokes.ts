import type { BlendMode, SkImage } from '@shopify/react-native-skia';

import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import type { Point } from '../../types';
import { getImageSize, scaleSize } from '../sizes';
import { renderImage } from '../skia/skiaImages';
import type { SkiaScope } from '../skia/skiaScope';

// Values of Skia's BlendMode enum, whose module cannot be loaded in Node.
const BLEND_MODE_DARKEN: BlendMode = 16;
const BLEND_MODE_LIGHTEN: BlendMode = 17;

const BLOCK_SHIFTS: Point[] = [
  [-0.5, -0.5],
  [0.5, -0.5],
  [-0.5, 0.5],
  [0.5, 0.5],
];
const ROW_SHIFTS: Point[] = [
  [0, 0],
  [-1, 0],
  [1, 0],
];
const COLUMN_SHIFTS: Point[] = [
  [0, 0],
  [0, -1],
  [0, 1],
];

const PASSES = [
  { blendMode: BLEND_MODE_LIGHTEN, shifts: BLOCK_SHIFTS, scale: 0.5 },
  { blendMode: BLEND_MODE_LIGHTEN, shifts: ROW_SHIFTS, scale: 1 },
  { blendMode: BLEND_MODE_LIGHTEN, shifts: COLUMN_SHIFTS, scale: 1 },
  { blendMode: BLEND_MODE_DARKEN, shifts: ROW_SHIFTS, scale: 1 },
  { blendMode: BLEND_MODE_DARKEN, shifts: COLUMN_SHIFTS, scale: 1 },
];

/**
 * A morphological closing in color, at half the size of `image`. On a CPU
 * surface, blending shifted copies is faster than Skia's morphology filters.
 */
export async function removeDarkStrokes(
  { skia, trackResource }: SkiaScope,
  image: SkImage,
): Promise<SkImage> {
  const paint = trackResource(skia.Paint());
  paint.setAntiAlias(false);
  let result = image;
  for (const { blendMode, shifts, scale } of PASSES) {
    const source = result;
    paint.setBlendMode(blendMode);
    result = trackResource(
      renderImage(skia, scaleSize(getImageSize(source), scale), (canvas) => {
        canvas.scale(scale, scale);
        for (const [x, y] of shifts) canvas.drawImage(source, x, y, paint);
      }),
    );
    await yieldAndCheckCancellation();
  }
  return result;
}
