import { findCellAbove } from '../layout/cellGeometry';
import { isSentence } from '../layout/prose';
import type { Cell, Row } from '../types';
import { type AmountRole, classifyAmountLabel } from './classifyAmountLabel';

/** How far curled paper moves an amount off its label, in text heights. */
const MAX_LABEL_OFFSET = 1.8;

/** An amount and its currency or tax code. */
const MAX_LONE_AMOUNT_CELL_COUNT = 2;

/** A price or a date, but not a rate as in the label "VAT 19.00%". */
const VALUE_PATTERN = /\d[.,/]\d\d(?! ?%)/;

const LABEL_CONTINUATION_PATTERN = /^\(?(?:of |incl|gst|vat|tax)/i;

function isLabel(cell: Cell): boolean {
  return !isSentence(cell) && !VALUE_PATTERN.test(cell.numericText);
}

/** Labels without an amount on the two adjacent rows, nearest first. */
function listAdjacentLabels(rows: Row[], rowIndex: number, cell: Cell): Cell[] {
  if (rows[rowIndex].length > MAX_LONE_AMOUNT_CELL_COUNT) return [];
  const getOffset = (label: Cell) => Math.abs(label.centerY - cell.centerY);
  return [rows[rowIndex - 1], rows[rowIndex + 1]]
    .filter((row) => row?.every(isLabel))
    .flat()
    .filter(
      (label) =>
        label.right < cell.right &&
        getOffset(label) < MAX_LABEL_OFFSET * cell.height,
    )
    .sort((first, second) => getOffset(first) - getOffset(second));
}

/** Reads a label that wraps, as in "Total inclusive" above "of VAT 23.80". */
export function findWrappedRole(
  rows: Row[],
  rowIndex: number,
): AmountRole | undefined {
  const [cell] = rows[rowIndex];
  if (!LABEL_CONTINUATION_PATTERN.test(cell.text)) return undefined;
  const previousRow: Row | undefined = rows[rowIndex - 1];
  if (previousRow?.length !== 1 || !isLabel(previousRow[0])) return undefined;
  return classifyAmountLabel([...previousRow[0].words, ...cell.words]);
}

/** Finds the label of an amount whose own row has none. */
export function findDetachedRole(
  rows: Row[],
  rowIndex: number,
  cell: Cell,
): AmountRole | undefined {
  const labels = listAdjacentLabels(rows, rowIndex, cell);
  const columnHeading = findCellAbove(rows, rowIndex, cell);
  if (columnHeading && isLabel(columnHeading)) labels.unshift(columnHeading);
  return labels.map((label) => classifyAmountLabel(label.words)).find(Boolean);
}
