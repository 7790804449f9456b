import type { SkShader } from '@shopify/react-native-skia';

import { createRuntimeShader } from './shaders';
import type { SkiaScope } from './skiaScope';

/** Both points are fractions of the paper's brightness. */
export interface ToneCurve {
  blackPoint: number;
  whitePoint: number;
  /** From 0 (linear) to 1 (quadratic). Darkens thin and faint strokes. */
  curvature: number;
}

const LUMA_WEIGHTS = 'half3(0.299, 0.587, 0.114)';

const GRAYSCALE_SKSL = `
uniform shader page;

half4 main(float2 position) {
  return half4(half3(dot(page.eval(position).rgb, ${LUMA_WEIGHTS})), 1);
}`;

const SHADOW_REMOVAL_SKSL = `
uniform shader page;
uniform shader paper;
uniform float blackPoint;
uniform float whitePoint;
uniform float curvature;

half4 main(float2 position) {
  float luma = dot(page.eval(position).rgb, ${LUMA_WEIGHTS});
  float reflectance = luma / max(paper.eval(position).r, 0.02);
  float tone = saturate((reflectance - blackPoint) / (whitePoint - blackPoint));
  return half4(half3(mix(tone, tone * tone, curvature)), 1);
}`;

export function createGrayscaleShader(
  scope: SkiaScope,
  page: SkShader,
): SkShader {
  return createRuntimeShader(scope, GRAYSCALE_SKSL, [page]);
}

/** Divides `page` by the brightness of its blank `paper`, in grayscale. */
export function createShadowRemovalShader(
  scope: SkiaScope,
  page: SkShader,
  paper: SkShader,
  { blackPoint, whitePoint, curvature }: ToneCurve,
): SkShader {
  return createRuntimeShader(
    scope,
    SHADOW_REMOVAL_SKSL,
    [page, paper],
    [blackPoint, whitePoint, curvature],
  );
}
