import type { RecognizedText, TextBlock } from '@/services/types';

import { findColumnSplit, isProseLine } from './findColumnSplit';
import { groupIntoRows, type Row } from './groupIntoRows';
import { getHeight, getWidth } from './lineGeometry';

// A shorter line can be taller than wide even when it is upright.
const MIN_ELONGATED_LINE_LENGTH = 4;

export function isSideways(lines: TextBlock[]): boolean {
  const elongatedLines = lines.filter(
    ({ text }) => text.length >= MIN_ELONGATED_LINE_LENGTH,
  );
  const verticalLines = elongatedLines.filter(
    (line) => getHeight(line) > getWidth(line),
  );
  return verticalLines.length > elongatedLines.length / 2;
}

function arrangeRows(lines: TextBlock[], proseLines: Set<TextBlock>): Row[] {
  const rows = groupIntoRows(lines);
  const split = findColumnSplit(rows, proseLines);
  if (!split) return rows;
  return [
    rows.slice(0, split.startIndex).flat(),
    split.left,
    split.right,
    split.insets,
    rows.slice(split.endIndex).flat(),
  ].flatMap((region) => arrangeRows(region, proseLines));
}

/**
 * Reads columns of prose one after the other and everything else row by row,
 * so a label and its amount share a line of `text`. Sideways text keeps the
 * engine's order, because boxes do not show its direction.
 */
export function orderLines(engineLines: TextBlock[]): RecognizedText {
  const lines = engineLines
    .map(({ text, box }) => ({ text: text.trim().replace(/\s+/g, ' '), box }))
    .filter(({ text }) => text !== '');
  const rows = isSideways(lines)
    ? lines.map((line) => [line])
    : arrangeRows(lines, new Set(lines.filter(isProseLine)));
  return {
    text: rows.map((row) => row.map(({ text }) => text).join(' ')).join('\n'),
    blocks: rows.flat(),
  };
}
