import type { ImageLike, Page, PSM, Worker } from 'tesseract.js';

import { isSideways } from '@/reading/domain/text-recognition/orderLines';
import type { TextBlock } from '@/services/types';

import {
  convertToTextBlock,
  findMedian,
  getMeanConfidence,
  listConfidentLines,
  listWordLines,
  type WordLine,
} from './tesseractLines';
import { isDocument, removeNoise } from './tesseractNoise';
import { mergePasses } from './tesseractVoting';

/** Applies a Gaussian blur whose `sigma` is in pixels. */
export type BlurImage = (uri: string, sigma: number) => Promise<ImageLike>;

// Values of the PSM enum. Importing it would evaluate tesseract.js at start-up.
const AUTOMATIC_LAYOUT = '3' as PSM;
const SINGLE_BLOCK = '6' as PSM;

const CLEAN_PROSE_CONFIDENCE = 88;
const CLEAN_PROSE_WORDS_PER_LINE = 5;
const MAX_SLOPE_RANGE = 0.02;

// In line heights. A blur joins the broken strokes of thermal and faded print.
const BLUR_SIGMAS = [0.03, 0.045, 0.06];
const DEFAULT_LINE_HEIGHT = 24;
const MIN_SIGMA = 0.3;

async function runPass(
  worker: Worker,
  image: ImageLike,
  layoutMode: PSM,
): Promise<Page> {
  // Parameters of one call cannot leak into a concurrent call's pass.
  const options = {
    rotateAuto: false,
    tessedit_pageseg_mode: layoutMode,
    debug_file: '/dev/null',
  };
  const { data } = await worker.recognize(image, options, {
    text: false,
    blocks: true,
  });
  return data;
}

function isCleanProse(lines: WordLine[]): boolean {
  const words = lines.flat();
  return (
    getMeanConfidence(words) >= CLEAN_PROSE_CONFIDENCE &&
    words.length >= CLEAN_PROSE_WORDS_PER_LINE * lines.length
  );
}

function hasConvergingLines(lines: WordLine[]): boolean {
  const slopes = lines
    .filter((line) => line.length >= CLEAN_PROSE_WORDS_PER_LINE)
    .map((line) => {
      const [first, last] = [line[0], line[line.length - 1]];
      return (last.baselineY - first.baselineY) / (last.x0 - first.x0);
    });
  return Math.max(...slopes) - Math.min(...slopes) > MAX_SLOPE_RANGE;
}

function getMedianLineHeight(lines: WordLine[]): number {
  const words = removeNoise(lines).flat();
  return (
    findMedian(words.map(({ lineHeight }) => lineHeight)) ?? DEFAULT_LINE_HEIGHT
  );
}

/**
 * Layout analysis finds the columns of prose but skips parts of receipts,
 * tables and pages in perspective. Those are read again as a single block, at
 * several blurs.
 */
export async function recognizeLines(
  worker: Worker,
  uri: string,
  blurImage: BlurImage,
): Promise<TextBlock[]> {
  const firstPage = await runPass(worker, uri, AUTOMATIC_LAYOUT);
  const confidentLines = listConfidentLines(firstPage);
  // The steps below order words from left to right.
  if (isSideways(confidentLines)) return confidentLines;

  const firstPass = listWordLines(firstPage, 0);
  const passes = [firstPass];
  if (!isCleanProse(firstPass) || hasConvergingLines(firstPass)) {
    const lineHeight = getMedianLineHeight(firstPass);
    for (const relativeSigma of BLUR_SIGMAS) {
      const image = await blurImage(
        uri,
        Math.max(MIN_SIGMA, relativeSigma * lineHeight),
      );
      const lines = listWordLines(
        await runPass(worker, image, SINGLE_BLOCK),
        passes.length,
      );
      if (!isDocument(lines)) break;
      passes.push(lines);
    }
  }
  return removeNoise(mergePasses(passes)).map(convertToTextBlock);
}
