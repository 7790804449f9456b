import type { SkImage, SkShader } from '@shopify/react-native-skia';

import { computePageSize } from './computePageSize';
import type { Quad, Size } from '../../types';
import {
  composeHomographies,
  computeHomography,
  convertToPixelCorners,
  getResizeMatrix,
  invertHomography,
} from '../homography';
import { getImageSize, getScaleForArea, scaleSize } from '../sizes';
import { resizeImage } from '../skia/renderShader';
import { createImageShader } from '../skia/shaders';
import type { SkiaScope } from '../skia/skiaScope';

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
