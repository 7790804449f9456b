// Skia's own morphology filters cannot downsample, and they erode the border
// of an image because they treat the outside as transparent.
import type { SkImage } from '@shopify/react-native-skia';

import { getImageSize, getLongerSide } from '../sizes';
import { applySksl } from '../skia/renderShader';
import type { SkiaScope } from '../skia/skiaScope';

interface SquareWindow {
  side: number;
  /** The output is this many times smaller than the input. */
  stride?: number;
}

function reduceWindows(
  scope: SkiaScope,
  image: SkImage,
  reducer: 'min' | 'max',
  { side, stride = 1 }: SquareWindow,
): SkImage {
  const width = Math.ceil(image.width() / stride);
  const height = Math.ceil(image.height() / stride);
  const sksl = `
uniform shader image;

half4 main(float2 position) {
  float2 scale = float2(${image.width() / width}, ${image.height() / height});
  float2 origin = floor(position * scale - float(${side}) / 2 + 0.5) + 0.5;
  half value = image.eval(origin).r;
  for (int row = 0; row < ${side}; row++) {
    for (int column = 0; column < ${side}; column++) {
      value = ${reducer}(value, image.eval(origin + float2(column, row)).r);
    }
  }
  return half4(half3(value), 1);
}`;
  return applySksl(scope, sksl, [image], { width, height });
}

/** The brightest value of each window of a grayscale image. */
export function dilateImage(
  scope: SkiaScope,
  image: SkImage,
  squareWindow: SquareWindow,
): SkImage {
  return reduceWindows(scope, image, 'max', squareWindow);
}

/** The darkest value of each window of a grayscale image. */
export function erodeImage(
  scope: SkiaScope,
  image: SkImage,
  squareWindow: SquareWindow,
): SkImage {
  return reduceWindows(scope, image, 'min', squareWindow);
}

/** Reduces a small grayscale image to one pixel. */
export function findBrightestPixel(scope: SkiaScope, image: SkImage): SkImage {
  let reduced = image;
  while (getLongerSide(getImageSize(reduced)) > 1) {
    reduced = dilateImage(scope, reduced, { side: 8, stride: 8 });
  }
  return reduced;
}
