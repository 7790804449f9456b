import { isSentence } from '../layout/prose';
import { splitWords } from '../text/splitWords';
import type { Cell, Row } from '../types';
import {
  type AmountRole,
  classifyAmountLabel,
  isExplicitTotal,
} from './classifyAmountLabel';
import { type AmountMatch, findAmounts } from './findAmounts';
import { findDetachedRole, findWrappedRole } from './findDetachedRole';

export interface AmountEntry extends AmountMatch {
  /** Undefined for an item's price or any other amount without a label. */
  role: AmountRole | undefined;
  rowIndex: number;
  /** True when the label is on another row. */
  hasDetachedLabel: boolean;
  isInSentence: boolean;
}

// An amount can have a currency code and a tax code.
const MAX_CODE_COUNT = 2;
const MAX_CODE_LENGTH = 3;

/** Words that lead into an amount in prose: "a payment of $20.00". */
const LINKING_WORDS = new Set(
  'of is was be to for von beträgt auf de est es'.split(' '),
);

function endsWithLinkingWord(words: string[]): boolean {
  return words.length > 1 && LINKING_WORDS.has(words[words.length - 1]);
}

function hasOnlyCodes(cell: Cell): boolean {
  return (
    cell.words.length <= MAX_CODE_COUNT &&
    cell.words.every((word) => word.length <= MAX_CODE_LENGTH)
  );
}

/** A date in its own column, which does not describe the next amount. */
function endsWithYear(cell: Cell): boolean {
  return /\b20\d\d$/.test(cell.numericText);
}

function collectRowEntries(rows: Row[], rowIndex: number): AmountEntry[] {
  const row = rows[rowIndex];
  const entries: AmountEntry[] = [];
  // A label applies to every amount on its right, up to the next label.
  let role: AmountRole | undefined;
  let followsText = false;
  for (const cell of row) {
    followsText ||= !hasOnlyCodes(cell) && !endsWithYear(cell);
    const amounts = findAmounts(cell.numericText);
    if (amounts.length === 0) role = classifyAmountLabel(cell.words) ?? role;
    const needsLabel =
      !role && !followsText && amounts.some((amount) => amount.isWellFormed);
    const detachedRole = needsLabel
      ? findDetachedRole(rows, rowIndex, cell)
      : undefined;
    amounts.forEach((amount, index) => {
      const labelStart = amounts[index - 1]?.end ?? 0;
      const words = splitWords(
        cell.numericText.slice(labelStart, amount.start),
      );
      role = classifyAmountLabel(words) ?? role;
      if (role === 'tax') role = findWrappedRole(rows, rowIndex) ?? role;
      entries.push({
        ...amount,
        role: role ?? detachedRole,
        rowIndex,
        hasDetachedLabel: !role && detachedRole !== undefined,
        isInSentence: isSentence(cell) || endsWithLinkingWord(words),
      });
    });
  }
  const wellFormedEntries = entries.filter((entry) => entry.isWellFormed);
  return wellFormedEntries.length > 0
    ? wellFormedEntries
    : entries.filter(
        (entry) => isExplicitTotal(entry.role) && !entry.isInSentence,
      );
}

/** Returns the amounts in reading order, each with the role of its label. */
export function collectAmountEntries(rows: Row[]): AmountEntry[] {
  return rows.flatMap((_, rowIndex) => collectRowEntries(rows, rowIndex));
}
