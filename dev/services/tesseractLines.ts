import type { Bbox, Line, Page, Word } from 'tesseract.js';

import type { TextBlock } from '@/services/types';

export interface RecognizedWord extends Bbox {
  text: string;
  /** 0 to 100. */
  confidence: number;
  baselineY: number;
  lineHeight: number;
  passIndex: number;
}

/** From left to right, and never empty. */
export type WordLine = RecognizedWord[];

// In line heights. The phone engines also end a line at a wide gap.
const MAX_WORD_GAP = 2;

const MIN_LINE_CONFIDENCE = 40;

const LINE_TO_WORD_HEIGHT_RATIO = 1.25;

export const ALPHANUMERIC_PATTERN = /[\p{L}\d]/u;

/** The upper median, or undefined without values. */
export function findMedian(values: number[]): number | undefined {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(values.length / 2)];
}

/** Tesseract's own row height can be twice too large on a line of capitals. */
function measureLineHeight(words: Word[]): number | undefined {
  return findMedian(
    words
      .filter(({ text }) => ALPHANUMERIC_PATTERN.test(text))
      .map(({ bbox }) => LINE_TO_WORD_HEIGHT_RATIO * (bbox.y1 - bbox.y0)),
  );
}

function listWords(
  { words, baseline, rowAttributes }: Line,
  passIndex: number,
): RecognizedWord[] {
  const slope =
    (baseline.y1 - baseline.y0) / Math.max(1, baseline.x1 - baseline.x0);
  const lineHeight = measureLineHeight(words) ?? rowAttributes.rowHeight;
  return words
    .map(({ text, confidence, bbox }) => ({
      ...bbox,
      text: text.trim(),
      confidence,
      baselineY: baseline.y0 + slope * (bbox.x0 - baseline.x0),
      lineHeight,
      passIndex,
    }))
    .filter(({ text }) => text !== '');
}

export function splitAtWideGaps(words: RecognizedWord[]): WordLine[] {
  const lines: WordLine[] = [];
  words.forEach((word, index) => {
    const gap = index === 0 ? Infinity : word.x0 - words[index - 1].x1;
    if (gap > MAX_WORD_GAP * word.lineHeight) lines.push([word]);
    else lines[lines.length - 1].push(word);
  });
  return lines;
}

function listLines({ blocks }: Page): Line[] {
  return (blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines);
}

export function listWordLines(page: Page, passIndex: number): WordLine[] {
  return listLines(page).flatMap((line) =>
    splitAtWideGaps(listWords(line, passIndex)),
  );
}

/** Whole lines, with their words in Tesseract's own order. */
export function listConfidentLines(page: Page): TextBlock[] {
  return listLines(page)
    .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE)
    .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text: text.trim(),
      box: [x0, y0, x1 - x0, y1 - y0],
    }));
}

export function joinWords(words: RecognizedWord[]): string {
  return words.map(({ text }) => text).join(' ');
}

/** Weighted by word length, and 0 without words. */
export function getMeanConfidence(words: RecognizedWord[]): number {
  let weightedSum = 0;
  let characterCount = 0;
  for (const { text, confidence } of words) {
    weightedSum += confidence * text.length;
    characterCount += text.length;
  }
  return weightedSum / Math.max(1, characterCount);
}

export function convertToTextBlock(line: WordLine): TextBlock {
  const left = Math.min(...line.map(({ x0 }) => x0));
  const right = Math.max(...line.map(({ x1 }) => x1));
  // A word's own box can include specks far above or below the line.
  const top = Math.min(
    ...line.map((word) => Math.max(word.y0, word.baselineY - word.lineHeight)),
  );
  const bottom = Math.max(
    ...line.map((word) =>
      Math.min(word.y1, word.baselineY + word.lineHeight / 3),
    ),
  );
  return {
    text: joinWords(line),
    box: [left, top, right - left, Math.max(1, bottom - top)],
  };
}
