import type { TextBlock } from '@/services/types';

import type { Row } from './groupIntoRows';
import {
  getBottom,
  getCenterY,
  getHeight,
  getLeft,
  getRight,
  getTop,
} from './lineGeometry';

/** Consecutive rows that a vertical gutter divides into two columns of prose. */
export interface ColumnSplit {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  left: TextBlock[];
  right: TextBlock[];
  /** Lines in the gutter, such as a pull quote. */
  insets: TextBlock[];
}

const MIN_PROSE_LINE_COUNT = 2;
const MIN_PROSE_FRACTION = 0.3;
// In line heights. A larger gap across the whole page starts a new section.
const MAX_ROW_GAP = 3;

// Three words that do not start with a capital continue a wrapped sentence,
// which the cells of a table or a receipt rarely do.
const CONTINUED_SENTENCE = /^\p{Ll}\S* (?:\S+ )*?\p{L}\S* \p{L}{2}/u;

export function isProseLine({ text }: TextBlock): boolean {
  return CONTINUED_SENTENCE.test(text);
}

function isFarBelow(row: Row, previousRow: Row): boolean {
  const gap = getTop(row[0]) - getBottom(previousRow[0]);
  return (
    gap > MAX_ROW_GAP * Math.max(getHeight(row[0]), getHeight(previousRow[0]))
  );
}

/** Lines with text on both sides, even if it is set at a different spacing. */
function findFlankedLines(rows: Row[]): Set<TextBlock> {
  return new Set(
    rows.flatMap((row, rowIndex) => {
      const nearbyLines = rows
        .slice(Math.max(0, rowIndex - 2), rowIndex + 3)
        .flat();
      return row.filter((line) => {
        const neighbors = nearbyLines.filter(
          (other) =>
            Math.abs(getCenterY(other) - getCenterY(line)) < getHeight(other),
        );
        return (
          neighbors.some((other) => getRight(other) <= getLeft(line)) &&
          neighbors.some((other) => getLeft(other) >= getRight(line))
        );
      });
    }),
  );
}

/** The runs of rows that are not interrupted by a line across `gutterX`. */
function splitAtGutter(
  rows: Row[],
  gutterX: number,
  flankedLines: Set<TextBlock>,
): ColumnSplit[] {
  const splits: ColumnSplit[] = [];
  rows.forEach((row, rowIndex) => {
    const left = row.filter((line) => getRight(line) <= gutterX);
    const right = row.filter((line) => getLeft(line) > gutterX);
    const insets = row.filter(
      (line) => getLeft(line) <= gutterX && getRight(line) > gutterX,
    );
    if (insets.some((line) => !flankedLines.has(line))) return;

    const split = splits.at(-1);
    if (split?.endIndex === rowIndex && !isFarBelow(row, rows[rowIndex - 1])) {
      split.endIndex += 1;
      split.left.push(...left);
      split.right.push(...right);
      split.insets.push(...insets);
    } else {
      splits.push({
        startIndex: rowIndex,
        endIndex: rowIndex + 1,
        left,
        right,
        insets,
      });
    }
  });
  return splits;
}

/** The distinct positions just left of prose lines. */
function listGutterCandidates(
  rows: Row[],
  proseLines: Set<TextBlock>,
): number[] {
  const lines = rows
    .flat()
    .filter((line) => proseLines.has(line))
    .sort((first, second) => getLeft(first) - getLeft(second));
  const candidates: number[] = [];
  for (const line of lines) {
    const tolerance = getHeight(line) / 2;
    const gutterX = getLeft(line) - tolerance;
    if (gutterX > (candidates.at(-1) ?? -Infinity) + tolerance / 2)
      candidates.push(gutterX);
  }
  return candidates;
}

/** The split that covers the most lines, or null for a single column or a table. */
export function findColumnSplit(
  rows: Row[],
  proseLines: Set<TextBlock>,
): ColumnSplit | null {
  const isProseColumn = (lines: TextBlock[]) =>
    lines.filter((line) => proseLines.has(line)).length >=
    Math.max(MIN_PROSE_LINE_COUNT, MIN_PROSE_FRACTION * lines.length);
  const countLines = ({ left, right }: ColumnSplit) =>
    left.length + right.length;

  const flankedLines = findFlankedLines(rows);
  const splits = listGutterCandidates(rows, proseLines)
    .flatMap((gutterX) => splitAtGutter(rows, gutterX, flankedLines))
    .filter(({ left, right }) => isProseColumn(left) && isProseColumn(right))
    .sort((first, second) => countLines(second) - countLines(first));
  return splits[0] ?? null;
}
