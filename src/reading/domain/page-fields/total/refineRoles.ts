import type { Row } from '../types';
import { type AmountRole, isPayment, isSum } from './classifyAmountLabel';
import type { AmountEntry } from './collectAmountEntries';
import { findSideTableRows } from './findSideTableRows';

/** A larger "rounding" amount is the rounded total itself. */
const MAX_ROUNDING_ADJUSTMENT_CENTS = 99;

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
  const sideTableRows = findSideTableRows(rows);
  const sums = entries.filter(
    (entry) => isSum(entry.role) && !sideTableRows.has(entry.rowIndex),
  );
  const firstSumRowIndex = sums.find(isLabeledOnRow)?.rowIndex ?? 0;
  const largestSumByLabel = findLargestSumByLabel(sums);

  function refineRole(entry: AmountEntry): AmountRole | undefined {
    const { role, rowIndex, cents } = entry;
    if (role === 'rounding' && cents > MAX_ROUNDING_ADJUSTMENT_CENTS) {
      return 'total';
    }
    if (isPayment(role) || role === 'change') {
      // Above the sums, "Birthday card" and "Oil change" are items.
      return rowIndex < firstSumRowIndex ? undefined : role;
    }
    if (sideTableRows.has(rowIndex)) return 'unrelated';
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
