import type { TextBlock } from '@/services/types';

import { groupIntoRows } from '../../text-recognition/groupIntoRows';
import {
  getCenterY,
  getHeight,
  getLeft,
  getRight,
} from '../../text-recognition/lineGeometry';
import { foldText, normalizeText } from '../text/normalizeText';
import { repairDigits } from '../text/repairDigits';
import { repairLetters } from '../text/repairLetters';
import { splitWords } from '../text/splitWords';
import type { Cell, Row } from '../types';
import { estimateSlope } from './estimateSlope';
import { hasVerticalLines, rotateUpright } from './rotateUpright';

/** Longer than any printed line; bounds the cost of each text pattern. */
const MAX_CELL_LENGTH = 300;

/** A wider gap separates columns. In text heights. */
const MAX_WORD_GAP = 0.8;

/** Rotation inflates a box; its text keeps at least this share of the height. */
const MIN_TEXT_HEIGHT_RATIO = 0.15;

function removeSkew({ text, box }: TextBlock, slope: number): TextBlock {
  const [x, y, width, height] = box;
  const textHeight = Math.max(
    height - Math.abs(slope) * width,
    height * MIN_TEXT_HEIGHT_RATIO,
  );
  const left = x + slope * (y + height / 2);
  const centerY = y + height / 2 - slope * (x + width / 2);
  return { text, box: [left, centerY - textHeight / 2, width, textHeight] };
}

function splitAtColumnGaps(row: TextBlock[]): TextBlock[][] {
  const runs: TextBlock[][] = [];
  row.forEach((block, index) => {
    const previous = row[index - 1];
    const isAdjacent =
      index > 0 &&
      getLeft(block) - getRight(previous) <
        MAX_WORD_GAP * Math.min(getHeight(previous), getHeight(block));
    if (isAdjacent) runs[runs.length - 1].push(block);
    else runs.push([block]);
  });
  return runs;
}

function createCell(blocks: TextBlock[]): Cell {
  const text = blocks
    .map((block) => block.text)
    .join(' ')
    .slice(0, MAX_CELL_LENGTH);
  return {
    text,
    words: splitWords(text),
    numericText: /\d/.test(text) ? repairDigits(foldText(text)) : '',
    left: getLeft(blocks[0]),
    right: getRight(blocks[blocks.length - 1]),
    centerY: getCenterY(blocks[0]),
    height: getHeight(blocks[0]),
  };
}

/** Returns level rows from top to bottom. A row spans all of the columns. */
export function createRows(blocks: TextBlock[]): Row[] {
  const uprightBlocks = hasVerticalLines(blocks)
    ? rotateUpright(blocks)
    : blocks;
  const lines = uprightBlocks
    .map(({ text, box }) => ({
      text: repairLetters(normalizeText(text.slice(0, MAX_CELL_LENGTH))),
      box,
    }))
    .filter(({ text }) => text !== '');
  const slope = estimateSlope(lines.map(({ box }) => box));
  return groupIntoRows(lines.map((line) => removeSkew(line, slope))).map(
    (row) => splitAtColumnGaps(row).map(createCell),
  );
}
