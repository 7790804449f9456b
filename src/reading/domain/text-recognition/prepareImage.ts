import type { SkImage, SkShader } from '@shopify/react-native-skia';

import {
  composeHomographies,
  getResizeMatrix,
} from '@/imaging/domain/homography';
import {
  estimatePaper,
  PAPER_SAMPLE_PIXEL_COUNT,
} from '@/imaging/domain/scan-rendering/estimatePaper';
import { renderPolarityMap } from '@/imaging/domain/scan-rendering/renderPolarityMap';
import {
  createGrayscaleShader,
  createNegativeShader,
  createShadowRemovalShader,
  type ToneCurve,
} from '@/imaging/domain/scan-rendering/toneShaders';
import {
  getImageSize,
  getScaleForArea,
  scaleSizeToArea,
} from '@/imaging/domain/sizes';
import { renderShader } from '@/imaging/domain/skia/renderShader';
import {
  createImageShader,
  createResizeShader,
} from '@/imaging/domain/skia/shaders';
import { writeTemporaryImage } from '@/imaging/domain/skia/skiaImages';
import {
  runInSkiaScope,
  type SkiaScope,
} from '@/imaging/domain/skia/skiaScope';
import type { ImageServices, Size } from '@/imaging/types';
import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import { estimateSkew } from './estimateSkew';
import { hasLightText } from './hasLightText';
import { loadUprightImage } from './loadUprightImage';
import { createPageTransform, type PageTransform } from './pageTransform';

export interface PreparedImage {
  /** A temporary file, which the caller deletes. */
  uri: string;
  transform: PageTransform;
}

// Engines need letters about 20 pixels high, so small images are enlarged.
const MIN_PIXEL_COUNT = 2_000_000;
const MAX_SCALE = 3;

// Gentler than the high contrast filter: engines use the gray edges of strokes.
const RECOGNITION_CURVE: ToneCurve = { blackPoint: 0, whitePoint: 0.95 };

function getEnlargement(size: Size): number {
  return Math.min(
    Math.max(getScaleForArea(size, MIN_PIXEL_COUNT), 1),
    MAX_SCALE,
  );
}

async function analyzeImage(scope: SkiaScope, input: SkImage) {
  const inputSize = getImageSize(input);
  const inputShader = createResizeShader(scope, input, inputSize);
  const inputPolarityMap = await renderPolarityMap(
    scope,
    inputShader,
    inputSize,
  );
  const needsInversion = hasLightText(inputPolarityMap);
  const correctPolarity = (page: SkShader) =>
    needsInversion ? createNegativeShader(scope, page) : page;

  const sampleSize = scaleSizeToArea(inputSize, PAPER_SAMPLE_PIXEL_COUNT);
  const sampleShader = createGrayscaleShader(
    scope,
    correctPolarity(createResizeShader(scope, input, sampleSize)),
  );
  const sample = await renderShader(scope, sampleShader, sampleSize);
  const polarityMap = needsInversion
    ? await renderPolarityMap(scope, correctPolarity(inputShader), inputSize)
    : inputPolarityMap;
  const paper = await estimatePaper(scope, sample, polarityMap);
  return {
    correctPolarity,
    paper,
    skewRadians: await estimateSkew(scope, sample),
  };
}

async function renderPreparedImage(scope: SkiaScope, input: SkImage) {
  const { correctPolarity, paper, skewRadians } = await analyzeImage(
    scope,
    input,
  );
  const inputSize = getImageSize(input);
  const transform = createPageTransform(
    inputSize,
    skewRadians,
    getEnlargement(inputSize),
  );
  const { inputToOutput, outputSize } = transform;
  const paperToOutput = composeHomographies(
    inputToOutput,
    getResizeMatrix(getImageSize(paper), inputSize),
  );
  const shader = createShadowRemovalShader(
    scope,
    correctPolarity(createImageShader(scope, input, inputToOutput, 'decal')),
    createImageShader(scope, paper, paperToOutput),
    RECOGNITION_CURVE,
  );
  return { image: await renderShader(scope, shader, outputSize), transform };
}

/** Turns any image into level, dark text on an evenly white background. */
export function prepareImage(
  services: ImageServices,
  uri: string,
): Promise<PreparedImage> {
  return runInSkiaScope(services.skia, async (scope) => {
    const input = scope.trackResource(await loadUprightImage(services, uri));
    await yieldAndCheckCancellation();
    const { image, transform } = await renderPreparedImage(scope, input);
    const file = await writeTemporaryImage(services, image, {
      format: 'jpeg',
      quality: 92,
    });
    return { uri: file.uri, transform };
  });
}
