import type { SkImage } from '@shopify/react-native-skia';

import { getImageSize } from '@/imaging/domain/sizes';
import {
  BYTES_PER_PIXEL,
  readRgbaPixels,
} from '@/imaging/domain/skia/readRgbaPixels';
import { renderShader } from '@/imaging/domain/skia/renderShader';
import {
  createResizeShader,
  createRuntimeShader,
} from '@/imaging/domain/skia/shaders';
import type { SkiaScope } from '@/imaging/domain/skia/skiaScope';

/** `count` slopes, `step` apart and symmetric around `center`. */
interface SlopeRange {
  center: number;
  step: number;
  count: number;
}

// About 39 degrees to either side, then a tenth of a degree at a time.
const COARSE_RANGE: SlopeRange = { center: 0, step: 0.02, count: 81 };
const FINE_RANGE = { step: 0.002, count: 15 };
const SAMPLES_PER_ROW = 32;
const MIN_PEAK_TO_MEAN_RATIO = 1.3;
const MIN_SLOPE = 0.005;

function getSlope({ center, step, count }: SlopeRange, index: number): number {
  return center + (index - (count - 1) / 2) * step;
}

/** Each output column is the projection profile of the page along one slope. */
function getProjectionSksl(sampleWidth: number, range: SlopeRange): string {
  return `
uniform shader page;

half4 main(float2 position) {
  float slope = ${getSlope(range, 0)} + floor(position.x) * ${range.step};
  float sum = 0;
  for (int index = 0; index < ${SAMPLES_PER_ROW}; index++) {
    float x = (float(index) + 0.5) * ${sampleWidth / SAMPLES_PER_ROW};
    // The quarter pixel blurs slope 0 as much as interpolation blurs the rest.
    float y = position.y + 0.25 + (x - ${sampleWidth / 2}) * slope;
    sum += page.eval(float2(x, y)).r;
  }
  return half4(half3(sum / ${SAMPLES_PER_ROW}), 1);
}`;
}

/** A profile alternates most sharply when its slope follows the text lines. */
async function findSharpestSlope(
  scope: SkiaScope,
  sample: SkImage,
  range: SlopeRange,
) {
  const shader = createRuntimeShader(
    scope,
    getProjectionSksl(sample.width(), range),
    [createResizeShader(scope, sample, getImageSize(sample))],
  );
  const size = { width: range.count, height: sample.height() };
  const profiles = readRgbaPixels(
    await renderShader(scope, shader, size, SAMPLES_PER_ROW),
  );
  const rowBytes = range.count * BYTES_PER_PIXEL;
  const scores = Array.from({ length: range.count }, (_, slopeIndex) => {
    let score = 0;
    const firstOffset = rowBytes + slopeIndex * BYTES_PER_PIXEL;
    for (
      let offset = firstOffset;
      offset < profiles.length;
      offset += rowBytes
    ) {
      score += (profiles[offset] - profiles[offset - rowBytes]) ** 2;
    }
    return score;
  });
  const peakScore = Math.max(...scores);
  const meanScore = scores.reduce((sum, score) => sum + score) / range.count;
  return {
    slope: getSlope(range, scores.indexOf(peakScore)),
    isDistinct: peakScore > MIN_PEAK_TO_MEAN_RATIO * meanScore,
  };
}

/**
 * The clockwise angle of the text lines in a small grayscale `sample`, in
 * radians. It is 0 when the lines are nearly level or there are none.
 */
export async function estimateSkew(
  scope: SkiaScope,
  sample: SkImage,
): Promise<number> {
  const coarse = await findSharpestSlope(scope, sample, COARSE_RANGE);
  if (!coarse.isDistinct) return 0;
  const { slope } = await findSharpestSlope(scope, sample, {
    ...FINE_RANGE,
    center: coarse.slope,
  });
  return Math.abs(slope) < MIN_SLOPE ? 0 : Math.atan(slope);
}
