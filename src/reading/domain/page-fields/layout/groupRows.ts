import type { TextBlock } from '@/services/types';

import { normalizeText } from '../text/normalizeText';
import { splitWords } from '../text/splitWords';
import type { Cell, Row } from '../types';
import { getHorizontalOverlap } from './cellGeometry';
import { estimateSlope } from './estimateSlope';

/** Longer than any printed line; bounds the cost of each text pattern. */
const MAX_CELL_LENGTH = 300;
const MAX_CELLS_PER_ROW = 24;

// Distances in text heights.
const MAX_BASELINE_OFFSET = 0.55;
const MAX_WORD_GAP = 0.8;

/** Rotation inflates a box; its text keeps at least this share of the height. */
const MIN_TEXT_HEIGHT_RATIO = 0.25;

function createCell({ text, box }: TextBlock, slope: number): Cell {
  const [x, y, width, height] = box;
  const normalizedText = normalizeText(text).slice(0, MAX_CELL_LENGTH);
  const left = x + slope * (y + height / 2);
  return {
    text: normalizedText,
    words: splitWords(normalizedText),
    left,
    right: left + width,
    centerY: y + height / 2 - slope * (x + width / 2),
    height: Math.max(
      height - Math.abs(slope) * width,
      height * MIN_TEXT_HEIGHT_RATIO,
    ),
  };
}

function belongsToRow(cell: Cell, row: Row): boolean {
  const meanHeight = (cell.height + row[0].height) / 2;
  return (
    cell.centerY - row[0].centerY <= MAX_BASELINE_OFFSET * meanHeight &&
    row.length < MAX_CELLS_PER_ROW &&
    row.every((other) => getHorizontalOverlap(cell, other) < 2 * meanHeight)
  );
}

function mergeAdjacentCells(row: Row): Row {
  const merged: Row = [];
  for (const cell of row.sort((first, second) => first.left - second.left)) {
    const previous = merged[merged.length - 1];
    if (previous && cell.left - previous.right < MAX_WORD_GAP * cell.height) {
      previous.text += ` ${cell.text}`;
      previous.words.push(...cell.words);
      previous.right = Math.max(previous.right, cell.right);
    } else {
      merged.push(cell);
    }
  }
  return merged;
}

/** Returns rows from top to bottom. A row spans all columns of the page. */
export function groupRows(blocks: TextBlock[]): Row[] {
  const slope = estimateSlope(blocks.map((block) => block.box));
  const cells = blocks
    .map((block) => createCell(block, slope))
    .filter((cell) => cell.text !== '')
    .sort(
      (first, second) =>
        first.centerY - second.centerY || first.left - second.left,
    );
  const rows: Row[] = [];
  for (const cell of cells) {
    const row = rows[rows.length - 1];
    if (row && belongsToRow(cell, row)) row.push(cell);
    else rows.push([cell]);
  }
  return rows.map(mergeAdjacentCells);
}
