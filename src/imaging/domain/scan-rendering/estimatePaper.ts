import type { SkImage } from '@shopify/react-native-skia';

import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import { fillEnclosedRegions } from './fillEnclosedRegions';
import { findLightText } from './findLightText';
import { dilateImage, erodeImage, findBrightestPixel } from './morphology';
import { applySksl } from '../skia/renderShader';
import type { SkiaScope } from '../skia/skiaScope';

/** A fixed area, so that a thumbnail and a full page get the same estimate. */
export const PAPER_SAMPLE_PIXEL_COUNT = 60_000;

const RATIO_SKSL = `
uniform shader numerator;
uniform shader denominator;

half4 main(float2 position) {
  half ratio = numerator.eval(position).r / max(denominator.eval(position).r, 0.02);
  return half4(half3(saturate(ratio)), 1);
}`;

const PAPER_SKSL = `
uniform shader background;
uniform shader erodedBackground;
uniform shader lightText;
uniform shader surroundings;
uniform shader darkestNearbyRatio;
uniform shader brightest;

half4 main(float2 position) {
  // Slightly wider shadows leave no dark outline at full resolution.
  half paper = mix(background.eval(position).r, erodedBackground.eval(position).r, 0.6);

  half shadowWeight = smoothstep(0.42, 0.55, darkestNearbyRatio.eval(position).r);
  paper = mix(max(paper, surroundings.eval(position).r), paper, shadowWeight);

  half maximum = max(brightest.eval(position).r, 0.02);
  paper = mix(maximum, paper, smoothstep(0.1, 0.16, paper / maximum));
  return half4(half3(max(paper, lightText.eval(position).r)), 1);
}`;

/** A morphological closing, which does not move the edges of shadows. */
async function removeText(scope: SkiaScope, sample: SkImage): Promise<SkImage> {
  const pooled = dilateImage(scope, sample, { side: 2, stride: 2 });
  await yieldAndCheckCancellation();
  const dilated = dilateImage(scope, pooled, { side: 3 });
  await yieldAndCheckCancellation();
  return erodeImage(scope, dilated, { side: 3 });
}

/**
 * The brightness that blank paper has at each point of a grayscale `sample`.
 * A dark area counts as a shadow, with three exceptions that count as print:
 * it is enclosed by paper and has a very dark part (a picture or a heading),
 * it is nearly black, or it lies behind light text.
 */
export async function estimatePaper(
  scope: SkiaScope,
  sample: SkImage,
  polarityMap: SkImage,
): Promise<SkImage> {
  const background = await removeText(scope, sample);
  await yieldAndCheckCancellation();

  const regions = erodeImage(scope, background, { side: 3, stride: 3 });
  const surroundings = await fillEnclosedRegions(scope, regions);
  await yieldAndCheckCancellation();
  const lightText = findLightText(scope, background, polarityMap);
  await yieldAndCheckCancellation();

  const darkestNearbyRatio = erodeImage(
    scope,
    applySksl(scope, RATIO_SKSL, [regions, surroundings]),
    { side: 7 },
  );
  await yieldAndCheckCancellation();
  return applySksl(scope, PAPER_SKSL, [
    background,
    erodeImage(scope, background, { side: 3 }),
    lightText,
    surroundings,
    darkestNearbyRatio,
    findBrightestPixel(scope, regions),
  ]);
}
