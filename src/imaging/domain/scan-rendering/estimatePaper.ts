import type { SkImage } from '@shopify/react-native-skia';

import { yieldToEventLoop } from '@/lib/yieldToEventLoop';

import { fillEnclosedRegions } from './fillEnclosedRegions';
import { dilateImage, erodeImage } from './morphology';
import { applySksl } from './renderShader';
import { getImageSize, getLongerSide } from './sizes';
import type { SkiaScope } from './skiaScope';

/** A fixed area, so that a thumbnail and a full page get the same estimate. */
export const PAPER_SAMPLE_PIXEL_COUNT = 60_000;

// Keeps a pixel that is much brighter than something both above and below it.
const LIGHT_TEXT_SKSL = `
uniform shader background;

half4 main(float2 position) {
  half above = 1;
  half below = 1;
  for (int offset = 1; offset <= 5; offset += 2) {
    above = min(above, background.eval(position - float2(0, offset)).r);
    below = min(below, background.eval(position + float2(0, offset)).r);
  }
  half center = background.eval(position).r;
  return half4(half3(center > 1.5 * max(above, below) ? center : 0), 1);
}`;

const RATIO_SKSL = `
uniform shader numerator;
uniform shader denominator;

half4 main(float2 position) {
  half ratio = numerator.eval(position).r / max(denominator.eval(position).r, 0.02);
  return half4(half3(saturate(ratio)), 1);
}`;

const PAPER_SKSL = `
uniform shader background;
uniform shader lightText;
uniform shader surroundings;
uniform shader darkestNearbyRatio;
uniform shader brightest;

half4 main(float2 position) {
  half paper = background.eval(position).r;
  half shadowWeight = smoothstep(0.42, 0.55, darkestNearbyRatio.eval(position).r);
  paper = mix(max(paper, surroundings.eval(position).r), paper, shadowWeight);

  half maximum = max(brightest.eval(position).r, 0.02);
  paper = mix(maximum, paper, smoothstep(0.17, 0.25, paper / maximum));
  return half4(half3(max(paper, lightText.eval(position).r)), 1);
}`;

/** A morphological closing, which keeps the edges of hard shadows in place. */
function removeText(scope: SkiaScope, sample: SkImage): SkImage {
  const pooled = dilateImage(scope, sample, { side: 2, stride: 2 });
  return erodeImage(scope, dilateImage(scope, pooled, { side: 3 }), {
    side: 3,
  });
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
): Promise<SkImage> {
  const background = removeText(scope, sample);
  await yieldToEventLoop();

  const lightText = dilateImage(
    scope,
    applySksl(scope, LIGHT_TEXT_SKSL, [background]),
    { side: 3 },
  );
  await yieldToEventLoop();

  const regions = erodeImage(scope, background, { side: 3, stride: 3 });
  const surroundings = fillEnclosedRegions(scope, regions);
  await yieldToEventLoop();

  const darkestNearbyRatio = erodeImage(
    scope,
    applySksl(scope, RATIO_SKSL, [regions, surroundings]),
    { side: 7 },
  );
  const side = getLongerSide(getImageSize(regions));
  const brightest = dilateImage(scope, regions, { side, stride: side });
  return applySksl(scope, PAPER_SKSL, [
    background,
    lightText,
    surroundings,
    darkestNearbyRatio,
    brightest,
  ]);
}
