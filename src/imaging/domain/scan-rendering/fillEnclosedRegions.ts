import type { SkImage } from '@shopify/react-native-skia';

import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import { applySksl } from '../skia/renderShader';
import type { SkiaScope } from '../skia/skiaScope';

// Each pass advances one pixel from the border of a thumbnail-sized image.
const PASS_COUNT = 26;

const RECONSTRUCTION_SKSL = `
uniform shader marker;
uniform shader image;

half4 main(float2 position) {
  half darkest = 1;
  for (int row = -1; row <= 1; row++) {
    for (int column = -1; column <= 1; column++) {
      darkest = min(darkest, marker.eval(position + float2(column, row)).r);
    }
  }
  return half4(half3(max(darkest, image.eval(position).r)), 1);
}`;

function getBorderMarkerSksl(image: SkImage): string {
  return `
uniform shader image;

half4 main(float2 position) {
  float2 size = float2(${image.width()}, ${image.height()});
  float2 borderDistance = min(position, size - position);
  bool isBorder = min(borderDistance.x, borderDistance.y) < 1;
  return isBorder ? image.eval(position) : half4(1);
}`;
}

/**
 * Morphological reconstruction: raises each dark region that does not reach
 * the border of a small grayscale image to the brightness around it.
 */
export async function fillEnclosedRegions(
  scope: SkiaScope,
  image: SkImage,
): Promise<SkImage> {
  let marker = applySksl(scope, getBorderMarkerSksl(image), [image]);
  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
    marker = applySksl(scope, RECONSTRUCTION_SKSL, [marker, image]);
    await yieldAndCheckCancellation();
  }
  return marker;
}
