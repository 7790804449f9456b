import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '../types';

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

export function getLongerSide({ width, height }: Size): number {
  return Math.max(width, height);
}

/** Rounds each side to whole pixels, with a minimum of one. */
export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The scale at which `size` has an area of `pixelCount`. */
export function getScaleForArea(size: Size, pixelCount: number): number {
  return Math.sqrt(pixelCount / (size.width * size.height));
}

export function scaleSizeToArea(size: Size, pixelCount: number): Size {
  return scaleSize(size, getScaleForArea(size, pixelCount));
}
