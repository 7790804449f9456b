import type { SkImage, SkShader } from '@shopify/react-native-skia';

import { yieldToEventLoop } from '@/lib/yieldToEventLoop';

import type { Size } from '../../types';
import { createResizeShader } from './shaders';
import type { SkiaScope } from './skiaScope';

// Bounds the duration of one synchronous draw call.
const BAND_PIXEL_COUNT = 150_000;

/** Draws in horizontal bands, yielding after each. `scope` owns the image. */
export async function renderShader(
  { skia, track }: SkiaScope,
  shader: SkShader,
  { width, height }: Size,
): Promise<SkImage> {
  const surface = skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Surface.Make failed: width=${width}, height=${height}`);
  }
  try {
    const canvas = surface.getCanvas();
    const paint = track(skia.Paint());
    paint.setShader(shader);
    const bandHeight = Math.ceil(BAND_PIXEL_COUNT / width);
    for (let y = 0; y < height; y += bandHeight) {
      canvas.drawRect({ x: 0, y, width, height: bandHeight }, paint);
      await yieldToEventLoop();
    }
    return track(surface.makeImageSnapshot());
  } finally {
    surface.dispose();
  }
}

export function resizeImage(
  scope: SkiaScope,
  image: SkImage,
  size: Size,
): Promise<SkImage> {
  return renderShader(scope, createResizeShader(scope, image, size), size);
}
