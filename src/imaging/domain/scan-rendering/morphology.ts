import type { BlendMode, SkImage } from '@shopify/react-native-skia';

import { yieldToEventLoop } from '@/lib/yieldToEventLoop';

import { renderImage } from '../skiaImages';
import { getImageSize } from './sizes';
import type { SkiaScope } from './skiaScope';

// Values of Skia's BlendMode enum, whose module cannot be loaded in Node.
const BLEND_MODE_DARKEN: BlendMode = 16;
const BLEND_MODE_LIGHTEN: BlendMode = 17;

/**
 * Blends shifted copies into the minimum or maximum of a square window.
 * Skia's morphology filters are slower on the CPU and erode the image border.
 */
async function blendNeighbors(
  { skia, track }: SkiaScope,
  image: SkImage,
  radius: number,
  blendMode: BlendMode,
): Promise<SkImage> {
  const paint = track(skia.Paint());
  paint.setBlendMode(blendMode);
  const blendAlongAxis = (source: SkImage, stepX: number, stepY: number) =>
    track(
      renderImage(skia, getImageSize(source), (canvas) => {
        for (let offset = -radius; offset <= radius; offset++) {
          canvas.drawImage(source, offset * stepX, offset * stepY, paint);
        }
      }),
    );
  const result = blendAlongAxis(blendAlongAxis(image, 1, 0), 0, 1);
  await yieldToEventLoop();
  return result;
}

/** Removes dark details up to twice `radius` wide and keeps other edges. */
export async function applyClosing(
  scope: SkiaScope,
  image: SkImage,
  radius: number,
): Promise<SkImage> {
  const dilated = await blendNeighbors(
    scope,
    image,
    radius,
    BLEND_MODE_LIGHTEN,
  );
  return blendNeighbors(scope, dilated, radius, BLEND_MODE_DARKEN);
}
