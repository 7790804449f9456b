import { type Homography, invertHomography } from '@/imaging/domain/homography';
import { scaleSize } from '@/imaging/domain/sizes';
import type { Size } from '@/imaging/types';
import type { BoundingBox } from '@/services/types';

/** Relates an upright input image to the leveled, scaled image for the engine. */
export interface PageTransform {
  inputSize: Size;
  outputSize: Size;
  scale: number;
  inputToOutput: Homography;
}

/** Undoes a clockwise `skewRadians`. The output contains the whole input. */
export function createPageTransform(
  inputSize: Size,
  skewRadians: number,
  scale: number,
): PageTransform {
  const { width, height } = inputSize;
  const cosine = Math.cos(skewRadians) * scale;
  const sine = Math.sin(skewRadians) * scale;
  const outputSize = scaleSize(
    {
      width: width * cosine + height * Math.abs(sine),
      height: height * cosine + width * Math.abs(sine),
    },
    1,
  );
  const inputToOutput = [
    [cosine, sine, (outputSize.width - width * cosine - height * sine) / 2],
    [-sine, cosine, (outputSize.height + width * sine - height * cosine) / 2],
    [0, 0, 1],
  ].flat();
  return { inputSize, outputSize, scale, inputToOutput };
}

function clampInterval(center: number, length: number, limit: number) {
  const clamp = (value: number) =>
    Math.round(Math.min(Math.max(value, 0), limit));
  const start = clamp(center - length / 2);
  return { start, length: clamp(center + length / 2) - start };
}

/**
 * Keeps the center, length and height of the line. The bounds of a skewed line
 * would overstate its font size.
 */
export function mapBoxToInput(
  [x, y, width, height]: BoundingBox,
  { inputSize, scale, inputToOutput }: PageTransform,
): BoundingBox {
  const outputToInput = invertHomography(inputToOutput);
  const [centerX, centerY] = [0, 3].map(
    (rowOffset) =>
      outputToInput[rowOffset] * (x + width / 2) +
      outputToInput[rowOffset + 1] * (y + height / 2) +
      outputToInput[rowOffset + 2],
  );
  const horizontal = clampInterval(centerX, width / scale, inputSize.width);
  const vertical = clampInterval(centerY, height / scale, inputSize.height);
  return [horizontal.start, vertical.start, horizontal.length, vertical.length];
}
