import type { AlphaType, ColorType, SkImage } from '@shopify/react-native-skia';

import { getImageSize } from '../sizes';

// Values of Skia's enums, whose module cannot be loaded in Node.
const COLOR_TYPE_RGBA_8888: ColorType = 4;
const ALPHA_TYPE_PREMULTIPLIED: AlphaType = 2;

export const BYTES_PER_PIXEL = 4;

export function readRgbaPixels(image: SkImage): ArrayLike<number> {
  const pixels = image.readPixels(0, 0, {
    ...getImageSize(image),
    colorType: COLOR_TYPE_RGBA_8888,
    alphaType: ALPHA_TYPE_PREMULTIPLIED,
  });
  if (!pixels) throw new Error('readPixels returned null');
  return pixels;
}
