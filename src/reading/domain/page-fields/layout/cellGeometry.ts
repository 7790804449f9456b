import type { Cell, Row } from '../types';

/** The largest distance between lines of one paragraph, in text heights. */
const MAX_LINE_PITCH = 2.6;

/** The largest offset between aligned lines, in text heights. */
const MAX_ALIGNMENT_OFFSET = 1.5;

/** Negative when the cells are horizontally apart. */
function getHorizontalOverlap(first: Cell, second: Cell): number {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left)
  );
}

/** Whether `lower` is the next line after `upper` in the same column. */
export function areStacked(upper: Cell, lower: Cell): boolean {
  return (
    getHorizontalOverlap(upper, lower) > 0 &&
    lower.centerY - upper.centerY <
      MAX_LINE_PITCH * Math.max(upper.height, lower.height)
  );
}

/** Whether the cells share a left edge, a center or a right edge. */
export function areAligned(first: Cell, second: Cell): boolean {
  const leftOffset = first.left - second.left;
  const rightOffset = first.right - second.right;
  const maxOffset =
    MAX_ALIGNMENT_OFFSET * Math.min(first.height, second.height);
  return [leftOffset, rightOffset, (leftOffset + rightOffset) / 2].some(
    (offset) => Math.abs(offset) < maxOffset,
  );
}

/** Searches two rows, since another column's row can lie in between. */
export function findCellAbove(
  rows: Row[],
  rowIndex: number,
  cell: Cell,
): Cell | undefined {
  const isAbove = (other: Cell) => areStacked(other, cell);
  return rows[rowIndex - 1]?.find(isAbove) ?? rows[rowIndex - 2]?.find(isAbove);
}
