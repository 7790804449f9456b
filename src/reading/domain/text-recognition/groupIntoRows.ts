import type { TextBlock } from '@/services/types';

import {
  getBottom,
  getCenterY,
  getHeight,
  getLeft,
  getRight,
  getTop,
} from './lineGeometry';

/** Lines that are side by side, from left to right. */
export type Row = TextBlock[];

// Overlaps are fractions of the height of the shorter line.
const MIN_VERTICAL_OVERLAP = 0.5;
const MAX_HORIZONTAL_OVERLAP = 0.5;

function getOverlaps(first: TextBlock, second: TextBlock) {
  const height = Math.max(1, Math.min(getHeight(first), getHeight(second)));
  const top = Math.max(getTop(first), getTop(second));
  const bottom = Math.min(getBottom(first), getBottom(second));
  const left = Math.max(getLeft(first), getLeft(second));
  const right = Math.min(getRight(first), getRight(second));
  return {
    vertical: (bottom - top) / height,
    horizontal: (right - left) / height,
  };
}

function canJoinRow(line: TextBlock, row: Row): boolean {
  const overlaps = row.map((member) => getOverlaps(member, line));
  return (
    overlaps.some(({ vertical }) => vertical >= MIN_VERTICAL_OVERLAP) &&
    overlaps.every(({ horizontal }) => horizontal < MAX_HORIZONTAL_OVERLAP)
  );
}

/** Rows from top to bottom, without regard to columns. */
export function groupIntoRows(lines: TextBlock[]): Row[] {
  const sortedLines = [...lines].sort(
    (first, second) => getCenterY(first) - getCenterY(second),
  );
  const rows: Row[] = [];
  for (const line of sortedLines) {
    const lastRow = rows.at(-1);
    if (lastRow && canJoinRow(line, lastRow)) lastRow.push(line);
    else rows.push([line]);
  }
  return rows.map((row) =>
    row.sort((first, second) => getLeft(first) - getLeft(second)),
  );
}
