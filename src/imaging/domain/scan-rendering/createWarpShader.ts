import type { SkImage, SkShader } from '@shopify/react-native-skia';

import type { Quad, Size } from '../../types';
import { computePageSize } from './computePageSize';
import {
  composeHomographies,
  computeHomography,
  convertToPixelCorners,
  getResizeMatrix,
  invertHomography,
} from './homography';
import { resizeImage } from './renderShader';
import { createImageShader } from './shaders';
import { getImageSize, getScaleForArea, scaleSize } from './sizes';
import type { SkiaScope } from './skiaScope';

// Below this scale, bilinear sampling skips source pixels and text aliases.
const MIN_SAMPLING_SCALE = 0.5;
const PREFILTERED_SAMPLING_SCALE = 0.75;

/** Skia's CPU backend ignores mipmaps under a perspective matrix. */
async function prefilterImage(
  scope: SkiaScope,
  image: SkImage,
  corners: Quad,
  { width, height }: Size,
): Promise<SkImage> {
  const imageSize = getImageSize(image);
  const fullSize = computePageSize(corners, imageSize, Infinity);
  const scale = getScaleForArea(fullSize, width * height);
  if (scale >= MIN_SAMPLING_SCALE) return image;
  const reducedSize = scaleSize(imageSize, scale / PREFILTERED_SAMPLING_SCALE);
  return resizeImage(scope, image, reducedSize);
}

/** Maps `corners`, in fractions of `image`, to the corners of `outputSize`. */
export async function createWarpShader(
  scope: SkiaScope,
  image: SkImage,
  corners: Quad,
  outputSize: Size,
): Promise<SkShader> {
  const source = await prefilterImage(scope, image, corners, outputSize);
  const sourceToUnitSquare = invertHomography(
    computeHomography(convertToPixelCorners(corners, getImageSize(source))),
  );
  const sourceToOutput = composeHomographies(
    getResizeMatrix({ width: 1, height: 1 }, outputSize),
    sourceToUnitSquare,
  );
  return createImageShader(scope, source, sourceToOutput);
}
