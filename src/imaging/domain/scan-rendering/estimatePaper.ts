import type { SkImage } from '@shopify/react-native-skia';

import { applyClosing } from './morphology';
import type { SkiaScope } from './skiaScope';

export const PAPER_SAMPLE_PIXEL_COUNT = 60_000;

const TEXT_RADIUS = 3;

/** The brightness that each pixel of a grayscale page has without its ink. */
export function estimatePaper(
  scope: SkiaScope,
  sample: SkImage,
): Promise<SkImage> {
  return applyClosing(scope, sample, TEXT_RADIUS);
}
