import type { SkImage } from '@shopify/react-native-skia';

import { dilateImage, erodeImage, findBrightestPixel } from './morphology';
import { applySksl } from '../skia/renderShader';
import type { SkiaScope } from '../skia/skiaScope';

// Dark votes nearby cancel the light votes from the gaps in bold dark text.
const SMALL_TEXT_MASK_SKSL = `
uniform shader polarityMap;

half4 main(float2 position) {
  half netVote = 0;
  for (int row = -1; row <= 1; row++) {
    for (int column = -1; column <= 1; column++) {
      half4 votes = polarityMap.eval(position + float2(column, row));
      netVote += votes.r - 2 * votes.g;
    }
  }
  return half4(half3(step(0.15, netVote)), 1);
}`;

const MASKING_SKSL = `
uniform shader image;
uniform shader mask;

half4 main(float2 position) {
  return half4(image.eval(position).rgb * step(0.5, mask.eval(position).r), 1);
}`;

// Letters too large for the polarity map outshine every broad area.
const LIGHT_TEXT_SKSL = `
uniform shader smallText;
uniform shader nearbyPeak;
uniform shader brightestArea;

half4 main(float2 position) {
  half peak = nearbyPeak.eval(position).r;
  half largeText = peak > 1.7 * brightestArea.eval(position).r ? peak : 0;
  return half4(half3(max(smallText.eval(position).r, largeText)), 1);
}`;

/**
 * The brightness of light text, spread a little beyond its strokes, and black
 * elsewhere. Whitening the dark area behind such text would erase the text.
 */
export function findLightText(
  scope: SkiaScope,
  background: SkImage,
  polarityMap: SkImage,
): SkImage {
  const mask = applySksl(scope, SMALL_TEXT_MASK_SKSL, [polarityMap]);
  const strokes = applySksl(scope, MASKING_SKSL, [background, mask]);
  const peaks = dilateImage(scope, background, { side: 6, stride: 6 });
  const broadAreas = erodeImage(scope, background, { side: 12, stride: 12 });
  return applySksl(scope, LIGHT_TEXT_SKSL, [
    dilateImage(scope, strokes, { side: 3 }),
    dilateImage(scope, peaks, { side: 3 }),
    findBrightestPixel(scope, broadAreas),
  ]);
}
