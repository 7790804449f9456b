import type { TextBlock } from '@/services/types';

import { foldText, normalizeText } from '../text/normalizeText';
import { repairDigits } from '../text/repairDigits';
import { splitWords } from '../text/splitWords';
import type { Cell, PositionedText, Row } from '../types';
import { getHorizontalOverlap } from './cellGeometry';
import { estimateSlope } from './estimateSlope';

/** Longer than any printed line; bounds the cost of each text pattern. */
const MAX_CELL_LENGTH = 300;
const MAX_FRAGMENTS_PER_ROW = 24;

// Distances in text heights.
const MAX_BASELINE_OFFSET = 0.55;
const MAX_OVERLAP = 2;
const MAX_WORD_GAP = 0.8;

/** Rotation inflates a box; its text keeps at least this share of the height. */
const MIN_TEXT_HEIGHT_RATIO = 0.2;

function removeSkew({ text, box }: TextBlock, slope: number): PositionedText {
  const [x, y, width, height] = box;
  const left = x + slope * (y + height / 2);
  return {
    text: normalizeText(text),
    left,
    right: left + width,
    centerY: y + height / 2 - slope * (x + width / 2),
    height: Math.max(
      height - Math.abs(slope) * width,
      height * MIN_TEXT_HEIGHT_RATIO,
    ),
  };
}

function belongsToRow(
  fragment: PositionedText,
  row: PositionedText[],
): boolean {
  const height = (fragment.height + row[0].height) / 2;
  return (
    fragment.centerY - row[0].centerY <= MAX_BASELINE_OFFSET * height &&
    row.length < MAX_FRAGMENTS_PER_ROW &&
    row.every(
      (other) => getHorizontalOverlap(fragment, other) < MAX_OVERLAP * height,
    )
  );
}

function mergeAdjacentFragments(row: PositionedText[]): PositionedText[] {
  const merged: PositionedText[] = [];
  for (const fragment of row.sort(
    (first, second) => first.left - second.left,
  )) {
    const previous = merged[merged.length - 1];
    if (
      previous &&
      fragment.left - previous.right <
        MAX_WORD_GAP * Math.min(previous.height, fragment.height)
    ) {
      previous.text += ` ${fragment.text}`;
      previous.right = Math.max(previous.right, fragment.right);
    } else {
      merged.push(fragment);
    }
  }
  return merged;
}

function createCell(fragment: PositionedText): Cell {
  const text = fragment.text.slice(0, MAX_CELL_LENGTH);
  return {
    ...fragment,
    text,
    words: splitWords(text),
    numericText: /\d/.test(text) ? repairDigits(foldText(text)) : '',
  };
}

/** Returns rows from top to bottom. A row spans all columns of the page. */
export function groupRows(blocks: TextBlock[]): Row[] {
  const slope = estimateSlope(blocks.map((block) => block.box));
  const fragments = blocks
    .map((block) => removeSkew(block, slope))
    .filter((fragment) => fragment.text !== '')
    .sort(
      (first, second) =>
        first.centerY - second.centerY || first.left - second.left,
    );
  const rows: PositionedText[][] = [];
  for (const fragment of fragments) {
    const row = rows[rows.length - 1];
    if (row && belongsToRow(fragment, row)) row.push(fragment);
    else rows.push([fragment]);
  }
  return rows.map((row) => mergeAdjacentFragments(row).map(createCell));
}
