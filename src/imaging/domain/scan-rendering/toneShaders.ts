import type { SkShader } from '@shopify/react-native-skia';

import { createRuntimeShader } from '../skia/shaders';
import type { SkiaScope } from '../skia/skiaScope';

/** Both points are fractions of the paper's brightness. */
export interface ToneCurve {
  blackPoint: number;
  whitePoint: number;
}

// Colors are premultiplied, so adding the transparency composites over white.
const LUMA_SKSL = `
half getLuma(half4 color) {
  return dot(color, half4(0.299, 0.587, 0.114, -1)) + 1;
}`;

const GRAYSCALE_SKSL = `
uniform shader page;
${LUMA_SKSL}

half4 main(float2 position) {
  return half4(half3(getLuma(page.eval(position))), 1);
}`;

const NEGATIVE_SKSL = `
uniform shader page;

half4 main(float2 position) {
  half4 color = page.eval(position);
  return half4(color.a - color.rgb, color.a);
}`;

const SHADOW_REMOVAL_SKSL = `
uniform shader page;
uniform shader paper;
uniform float blackPoint;
uniform float whitePoint;
${LUMA_SKSL}

half4 main(float2 position) {
  float luma = getLuma(page.eval(position));
  float reflectance = luma / max(paper.eval(position).r, 0.02);
  float tone = saturate((reflectance - blackPoint) / (whitePoint - blackPoint));
  // Squaring darkens thin and faint strokes without a jagged threshold.
  return half4(half3(tone * tone), 1);
}`;

export function createGrayscaleShader(
  scope: SkiaScope,
  page: SkShader,
): SkShader {
  return createRuntimeShader(scope, GRAYSCALE_SKSL, [page]);
}

export function createNegativeShader(
  scope: SkiaScope,
  page: SkShader,
): SkShader {
  return createRuntimeShader(scope, NEGATIVE_SKSL, [page]);
}

/** Divides `page` by the brightness of its blank `paper`, in grayscale. */
export function createShadowRemovalShader(
  scope: SkiaScope,
  page: SkShader,
  paper: SkShader,
  { blackPoint, whitePoint }: ToneCurve,
): SkShader {
  return createRuntimeShader(
    scope,
    SHADOW_REMOVAL_SKSL,
    [page, paper],
    [blackPoint, whitePoint],
  );
}
