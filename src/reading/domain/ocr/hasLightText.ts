import type { SkImage } from '@shopify/react-native-skia';

import {
  BYTES_PER_PIXEL,
  readRgbaPixels,
} from '@/imaging/domain/scan-rendering/readRgbaPixels';
import { renderShader } from '@/imaging/domain/scan-rendering/renderShader';
import {
  createResizeShader,
  createRuntimeShader,
} from '@/imaging/domain/scan-rendering/shaders';
import {
  getImageSize,
  scaleSize,
  scaleSizeToArea,
} from '@/imaging/domain/scan-rendering/sizes';
import type { SkiaScope } from '@/imaging/domain/scan-rendering/skiaScope';
import { createGrayscaleShader } from '@/imaging/domain/scan-rendering/toneShaders';

const CELL_COUNT = 1200;
const CELL_SIDE = 40;
const SAMPLES_PER_SIDE = 8;
const MIN_VOTE_RATIO = 2;

// Strokes cover less of a cell than their background, so the mean is nearer to
// the background. Red is a vote for light strokes and green for dark strokes.
const VOTE_SKSL = `
uniform shader page;

half4 main(float2 position) {
  float darkest = 1;
  float brightest = 0;
  float sum = 0;
  for (int row = 0; row < ${SAMPLES_PER_SIDE}; row++) {
    for (int column = 0; column < ${SAMPLES_PER_SIDE}; column++) {
      float2 offset = (float2(column, row) + 0.5) / ${SAMPLES_PER_SIDE};
      float luma = page.eval((floor(position) + offset) * ${CELL_SIDE}).r;
      darkest = min(darkest, luma);
      brightest = max(brightest, luma);
      sum += luma;
    }
  }
  float asymmetry = darkest + brightest - 2 * sum / ${SAMPLES_PER_SIDE ** 2};
  float vote = asymmetry * (brightest - darkest);
  return half4(saturate(vote), saturate(-vote), 0, 1);
}`;

/** Whether most text is lighter than its background, as in a dark theme. */
export async function hasLightText(
  scope: SkiaScope,
  image: SkImage,
): Promise<boolean> {
  const gridSize = scaleSizeToArea(getImageSize(image), CELL_COUNT);
  const page = createGrayscaleShader(
    scope,
    createResizeShader(scope, image, scaleSize(gridSize, CELL_SIDE)),
  );
  const voteShader = createRuntimeShader(scope, VOTE_SKSL, [page]);
  const votes = readRgbaPixels(await renderShader(scope, voteShader, gridSize));
  let lightVoteSum = 0;
  let darkVoteSum = 0;
  for (let offset = 0; offset < votes.length; offset += BYTES_PER_PIXEL) {
    lightVoteSum += votes[offset];
    darkVoteSum += votes[offset + 1];
  }
  return lightVoteSum > MIN_VOTE_RATIO * darkVoteSum;
}
