import type { BlendMode, SkImage, SkShader } from '@shopify/react-native-skia';

import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import { createResizeShader, createRuntimeShader } from './shaders';
import { createSurface, renderImage } from './skiaImages';
import type { Size } from '../../types';
import { getImageSize } from '../sizes';
import type { SkiaScope } from './skiaScope';

// A value of Skia's BlendMode enum. It skips reading the blank destination.
const BLEND_MODE_SOURCE: BlendMode = 1;

// Bounds the duration of one synchronous draw call.
const SAMPLES_PER_BAND = 30_000;

/**
 * Draws in horizontal bands and yields between them. `samplesPerPixel` is the
 * cost of a shader that loops. `scope` owns the image.
 */
export async function renderShader(
  scope: SkiaScope,
  shader: SkShader,
  { width, height }: Size,
  samplesPerPixel = 1,
): Promise<SkImage> {
  const { skia, trackResource } = scope;
  const surface = createSurface(skia, { width, height });
  try {
    const canvas = surface.getCanvas();
    const paint = trackResource(skia.Paint());
    paint.setShader(shader);
    paint.setBlendMode(BLEND_MODE_SOURCE);
    const bandHeight = Math.ceil(SAMPLES_PER_BAND / samplesPerPixel / width);
    for (let y = 0; y < height; y += bandHeight) {
      canvas.drawRect({ x: 0, y, width, height: bandHeight }, paint);
      await yieldAndCheckCancellation();
    }
    return trackResource(surface.makeImageSnapshot());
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
  const paint = scope.trackResource(scope.skia.Paint());
  paint.setShader(createRuntimeShader(scope, sksl, children));
  return scope.trackResource(
    renderImage(scope.skia, outputSize, (canvas) => canvas.drawPaint(paint)),
  );
}
