import {
  type AmountRole,
  isExplicitTotal,
  isPayment,
  isSum,
} from './classifyAmountLabel';
import type { AmountEntry } from './collectAmountEntries';

/** The number of preceding entries that a check considers. */
const SEARCH_WINDOW = 7;

const CASH_ROUNDING_STEP_CENTS = 5;

/** The signs that an adjustment can have. Zero covers an included tax. */
const SIGNS_BY_ROLE: Partial<Record<AmountRole, number[]>> = {
  tax: [0, 1],
  surcharge: [0, 1],
  discount: [0, -1],
  rounding: [0, 1, -1],
};

/** Whether `cents` is `exactCents`, possibly rounded to a cash amount. */
function isEqualOrRounded(cents: number, exactCents: number): boolean {
  const isCashAmount = cents % CASH_ROUNDING_STEP_CENTS === 0;
  return (
    Math.abs(cents - exactCents) < (isCashAmount ? CASH_ROUNDING_STEP_CENTS : 1)
  );
}

function getPrecedingEntries(entries: AmountEntry[], index: number) {
  return entries.slice(Math.max(0, index - SEARCH_WINDOW), index);
}

/** Change with an unknown label is the tendered money minus an earlier amount. */
function isChange(
  entry: AmountEntry,
  index: number,
  entries: AmountEntry[],
): boolean {
  if (entry.role && entry.role !== 'weakTotal') return entry.role === 'change';
  const payment: AmountEntry | undefined = entries[index - 1];
  return (
    payment?.role === 'tendered' &&
    getPrecedingEntries(entries, index - 1).some(
      ({ cents }) => cents > 0 && cents === payment.cents - entry.cents,
    )
  );
}

/** Returns the money tendered minus the change, in cents. */
export function findNetPayment(entries: AmountEntry[]): number | undefined {
  const changeIndex = entries.findIndex(isChange);
  if (changeIndex < 0) return undefined;
  const changeCents = entries[changeIndex].cents;
  const preceding = getPrecedingEntries(entries, changeIndex).reverse();
  const larger = preceding.filter((entry) => entry.cents > changeCents);
  const leavesPrintedSum = (payment: AmountEntry) =>
    preceding.some(
      (entry) =>
        entry !== payment &&
        isSum(entry.role) &&
        entry.cents === payment.cents - changeCents,
    );
  const payments = larger.filter((entry) => isPayment(entry.role));
  const payment =
    payments.find(leavesPrintedSum) ??
    payments[0] ??
    // A payment whose label is unreadable shows only in the arithmetic.
    larger.find((entry) => changeCents > 0 && leavesPrintedSum(entry));
  return payment && payment.cents - changeCents;
}

function getSigns(adjustment: AmountEntry, result: AmountEntry): number[] {
  if (!adjustment.role) {
    return result.role ? [0, adjustment.isNegative ? -1 : 1] : [0];
  }
  // Section totals, such as parts and labor, add up.
  if (isSum(adjustment.role) && isExplicitTotal(result.role)) return [0, 1];
  // An invoice subtracts earlier payments to give the balance due.
  if (isPayment(adjustment.role) && result.role === 'payable') return [0, -1];
  return SIGNS_BY_ROLE[adjustment.role] ?? [0];
}

/**
 * Returns the earlier sums that give `cents` at `entries[index]` after taxes
 * and other adjustments, such as the subtotal of a total.
 */
export function findBaseSums(
  entries: AmountEntry[],
  index: number,
  cents: number,
): number[] {
  const preceding = getPrecedingEntries(entries, index);
  if (!preceding.some((entry) => isSum(entry.role))) return [];

  const baseSums: number[] = [];
  const visitedSums = new Set([cents]);
  let adjustmentSums = [0];
  for (const entry of preceding.reverse()) {
    if (entry.cents === 0) continue;
    if (isSum(entry.role)) {
      // A sum that is printed twice counts once.
      if (visitedSums.has(entry.cents)) continue;
      visitedSums.add(entry.cents);
      if (
        adjustmentSums.some((sum) => isEqualOrRounded(cents, entry.cents + sum))
      ) {
        baseSums.push(entry.cents);
      }
    }
    const signs = getSigns(entry, entries[index]);
    adjustmentSums = adjustmentSums.flatMap((sum) =>
      signs.map((sign) => sum + sign * entry.cents),
    );
  }
  return baseSums;
}

/** Adds the rightmost amount of each row above the first sum or payment. */
export function sumItemPrices(entries: AmountEntry[]): number {
  let sum = 0;
  for (const [index, entry] of entries.entries()) {
    // The first item can have the column heading "Total" as its label.
    if (isSum(entry.role) && !entry.hasDetachedLabel) return sum;
    if (isPayment(entry.role)) return sum;
    if (entries[index + 1]?.rowIndex === entry.rowIndex) continue;
    sum +=
      entry.isNegative || entry.role === 'discount'
        ? -entry.cents
        : entry.cents;
  }
  return 0;
}
