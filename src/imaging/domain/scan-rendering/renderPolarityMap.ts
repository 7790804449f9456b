import type { SkImage, SkShader } from '@shopify/react-native-skia';

import type { Size } from '../../types';
import { scaleSizeToArea } from '../sizes';
import { createGrayscaleShader } from './toneShaders';
import { renderShader } from '../skia/renderShader';
import { createRuntimeShader } from '../skia/shaders';
import type { SkiaScope } from '../skia/skiaScope';

const CELL_COUNT = 1200;
const SAMPLES_PER_SIDE = 8;

// Strokes cover less of a cell than their background, so the mean is nearer to
// the background. A lone edge has no oscillation and therefore no vote.
const VOTE_SKSL = `
uniform shader page;
uniform float2 cellSize;

half4 main(float2 position) {
  float darkest = 1;
  float brightest = 0;
  float sum = 0;
  float oscillation = 0;
  for (int row = 0; row < ${SAMPLES_PER_SIDE}; row++) {
    float previous = 0;
    float rise = 0;
    float fall = 0;
    for (int column = 0; column < ${SAMPLES_PER_SIDE}; column++) {
      float2 offset = (float2(column, row) + 0.5) / ${SAMPLES_PER_SIDE};
      float luma = page.eval((floor(position) + offset) * cellSize).r;
      float change = column == 0 ? 0 : luma - previous;
      rise += max(change, 0);
      fall += max(-change, 0);
      darkest = min(darkest, luma);
      brightest = max(brightest, luma);
      sum += luma;
      previous = luma;
    }
    oscillation += min(rise, fall) / ${SAMPLES_PER_SIDE};
  }
  float asymmetry = darkest + brightest - 2 * sum / ${SAMPLES_PER_SIDE ** 2};
  float vote = asymmetry * oscillation;
  return half4(saturate(vote), saturate(-vote), 0, 1);
}`;

/**
 * A coarse grid over `page`. Red is the evidence for light strokes on a dark
 * background, and green for dark strokes on a light one.
 */
export function renderPolarityMap(
  scope: SkiaScope,
  page: SkShader,
  pageSize: Size,
): Promise<SkImage> {
  const gridSize = scaleSizeToArea(pageSize, CELL_COUNT);
  const shader = createRuntimeShader(
    scope,
    VOTE_SKSL,
    [createGrayscaleShader(scope, page)],
    [pageSize.width / gridSize.width, pageSize.height / gridSize.height],
  );
  return renderShader(scope, shader, gridSize, SAMPLES_PER_SIDE ** 2);
}
