import type { SkImage, SkShader } from '@shopify/react-native-skia';

import { yieldToEventLoop } from '@/lib/yieldToEventLoop';

import type { Size } from '../../types';
import { renderImage } from '../skiaImages';
import { createResizeShader, createRuntimeShader } from './shaders';
import { getImageSize } from './sizes';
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

/**
 * Runs `sksl` in a single draw call, so it suits only small images. `images`
 * are its children, each stretched to the size of the first.
 */
export function applySksl(
  scope: SkiaScope,
  sksl: string,
  images: SkImage[],
  outputSize = getImageSize(images[0]),
): SkImage {
  const children = images.map((image) =>
    createResizeShader(scope, image, getImageSize(images[0])),
  );
  const paint = scope.track(scope.skia.Paint());
  paint.setShader(createRuntimeShader(scope, sksl, children));
  return scope.track(
    renderImage(scope.skia, outputSize, (canvas) => canvas.drawPaint(paint)),
  );
}
