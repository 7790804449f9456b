import { hasCategory } from '../text/createPhraseMatcher';
import type { Row } from '../types';
import { matchAmountLabels } from './amountVocabulary';
import { type AmountRole, isPayment, isSum } from './classifyAmountLabel';
import type { AmountEntry } from './collectAmountEntries';
import { findSideTableRows } from './findSideTableRows';

/** A larger "rounding" amount is the rounded total itself. */
const MAX_ROUNDING_ADJUSTMENT_CENTS = 99;

const ITEM_COLUMNS_PATTERN = /(?:^| )([1-9]\d?) (\d+[.,]\d\d) (\d+[.,]\d\d)/;

/** Whether the row has a quantity, a unit price and their product. */
function isItemRow(row: Row): boolean {
  const text = row.map((cell) => cell.numericText).join(' ');
  const match = ITEM_COLUMNS_PATTERN.exec(text);
  if (!match) return false;
  const [quantity, unitCents, cents] = match
    .slice(1)
    .map((number) => Number(number.replace(/\D/, '')));
  return quantity * unitCents === cents;
}

/** A tax is smaller than its base, so "Total + VAT" can be a total. */
function isTotalWithTax(
  entry: AmountEntry,
  entries: AmountEntry[],
  row: Row,
): boolean {
  const preceding = entries.slice(0, entries.indexOf(entry));
  return (
    preceding.length > 0 &&
    preceding.every(({ cents }) => cents < entry.cents) &&
    row.some((cell) => hasCategory(matchAmountLabels(cell.words), 'total'))
  );
}

function isLabeledOnRow(entry: AmountEntry): boolean {
  return entry.isWellFormed && !entry.hasDetachedLabel;
}

function getLabelKey({ rowIndex, role }: AmountEntry): string {
  return `${rowIndex} ${role}`;
}

function findLargestSumByLabel(sums: AmountEntry[]): Map<string, AmountEntry> {
  const ascending = [...sums].sort(
    (first, second) => first.cents - second.cents,
  );
  return new Map(ascending.map((entry) => [getLabelKey(entry), entry]));
}

/** Corrects each role by its position on the page; drops unrelated amounts. */
export function refineRoles(
  entries: AmountEntry[],
  rows: Row[],
): AmountEntry[] {
  const sums = entries.filter(
    ({ role, rowIndex }) => isSum(role) && !isItemRow(rows[rowIndex]),
  );
  const firstSumRowIndex = sums.find(isLabeledOnRow)?.rowIndex ?? 0;
  const sideTableRows = findSideTableRows(rows, firstSumRowIndex);
  const largestSumByLabel = findLargestSumByLabel(sums);

  function refineRole(entry: AmountEntry): AmountRole | undefined {
    const { role, rowIndex, cents } = entry;
    // "Total Care Shampoo 1 4.50 4.50" is an item.
    if (isSum(role) && !sums.includes(entry)) return undefined;
    if (role === 'rounding' && cents > MAX_ROUNDING_ADJUSTMENT_CENTS) {
      return 'total';
    }
    if (isPayment(role) || role === 'change') {
      // Above the sums, "Birthday card" and "Oil change" are items.
      return rowIndex < firstSumRowIndex ? undefined : role;
    }
    if (sideTableRows.has(rowIndex)) return 'unrelated';
    if (role === 'tax' && isTotalWithTax(entry, entries, rows[rowIndex])) {
      return 'total';
    }
    // In "Total 10.00 1.90 11.90", the smaller amounts are net and tax.
    if (isSum(role) && largestSumByLabel.get(getLabelKey(entry)) !== entry) {
      return 'unrelated';
    }
    return role;
  }

  return entries
    .map((entry) => ({ ...entry, role: refineRole(entry) }))
    .filter((entry) => entry.role !== 'unrelated');
}
