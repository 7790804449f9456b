import { findCellAbove } from '../layout/cellGeometry';
import { foldText } from '../text/normalizeText';
import { repairDigits } from '../text/repairDigits';
import { splitWords } from '../text/splitWords';
import type { Cell, Row } from '../types';
import {
  type AmountRole,
  classifyAmountLabel,
  isTotalRole,
} from './classifyAmountLabel';
import { type AmountMatch, findAmounts } from './findAmounts';

export interface AmountEntry extends AmountMatch {
  /** Undefined for an item's price or any other amount without a label. */
  role: AmountRole | undefined;
  rowIndex: number;
  /** True when the label is on another row. */
  hasDetachedLabel: boolean;
  isInSentence: boolean;
}

const MAX_LABEL_WORD_COUNT = 7;
const MIN_SENTENCE_WORD_COUNT = 8;

/** How far curled paper moves an amount off its label, in text heights. */
const MAX_LABEL_OFFSET = 1.8;

function classifyWords(words: string[]): AmountRole | undefined {
  return classifyAmountLabel(words.slice(-MAX_LABEL_WORD_COUNT));
}

function hasNoAmount(cell: Cell): boolean {
  return !/\d[.,]\d\d(?![\d%.])/.test(cell.text);
}

/** Looks for a column heading, then for an adjacent row with only a label. */
function findDetachedRole(rows: Row[], rowIndex: number, cell: Cell) {
  const labelRows = [rows[rowIndex - 1], rows[rowIndex + 1]].filter((row) =>
    row?.every(hasNoAmount),
  );
  const heading = findCellAbove(rows, rowIndex, cell);
  const getOffset = (label: Cell) => Math.abs(label.centerY - cell.centerY);
  const labels = labelRows
    .flat()
    .filter(
      (label) =>
        label.right < cell.right &&
        getOffset(label) < MAX_LABEL_OFFSET * cell.height,
    )
    .sort((first, second) => getOffset(first) - getOffset(second));
  return [
    ...(heading && hasNoAmount(heading) ? [heading] : []),
    ...(rows[rowIndex].length <= 2 ? labels : []),
  ]
    .filter((label) => label.words.length <= MAX_LABEL_WORD_COUNT)
    .map((label) => classifyWords(label.words))
    .find(Boolean);
}

function collectRowEntries(rows: Row[], rowIndex: number): AmountEntry[] {
  const row = rows[rowIndex];
  const entries: AmountEntry[] = [];
  // Words of up to three letters are currency and tax codes.
  const hasOnlyNumbers = row.every((cell) =>
    cell.words.every((word) => word.length <= 3),
  );
  let role: AmountRole | undefined;
  for (const cell of row) {
    const text = /\d/.test(cell.text) ? repairDigits(foldText(cell.text)) : '';
    const amounts = findAmounts(text);
    if (amounts.length === 0) role = classifyWords(cell.words) ?? role;
    amounts.forEach((amount, index) => {
      const label = text.slice(amounts[index - 1]?.end ?? 0, amount.start);
      role = classifyWords(splitWords(label)) ?? role;
      const detachedRole =
        !role && hasOnlyNumbers && amount.isWellFormed
          ? findDetachedRole(rows, rowIndex, cell)
          : undefined;
      entries.push({
        ...amount,
        role: role ?? detachedRole,
        rowIndex,
        hasDetachedLabel: detachedRole !== undefined,
        isInSentence: cell.words.length >= MIN_SENTENCE_WORD_COUNT,
      });
    });
  }
  const wellFormed = entries.filter((entry) => entry.isWellFormed);
  return wellFormed.length > 0
    ? wellFormed
    : entries.filter(
        (entry) => isTotalRole(entry.role) && entry.role !== 'weakTotal',
      );
}

/** Returns the amounts in reading order, each with the role of its label. */
export function collectAmountEntries(rows: Row[]): AmountEntry[] {
  return rows.flatMap((_, rowIndex) => collectRowEntries(rows, rowIndex));
}
