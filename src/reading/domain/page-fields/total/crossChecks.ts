import { type AmountRole, isPayment, isSum } from './classifyAmountLabel';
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

export function isRoundingOf(roundedCents: number, cents: number): boolean {
  return (
    roundedCents % CASH_ROUNDING_STEP_CENTS === 0 &&
    Math.abs(roundedCents - cents) < CASH_ROUNDING_STEP_CENTS
  );
}

function getPrecedingEntries(entries: AmountEntry[], index: number) {
  return entries.slice(Math.max(0, index - SEARCH_WINDOW), index);
}

/** Returns the money tendered minus the change, in cents. */
export function findNetPayment(entries: AmountEntry[]): number | undefined {
  const changeIndex = entries.findIndex((entry) => entry.role === 'change');
  if (changeIndex < 0) return undefined;
  const changeCents = entries[changeIndex].cents;
  const preceding = getPrecedingEntries(entries, changeIndex).reverse();
  const differences = preceding
    // Any label directly above the change, such as "Total paid", is a payment.
    .filter(
      (entry, index) =>
        isPayment(entry.role) || (index === 0 && changeCents > 0),
    )
    .map((entry) => entry.cents - changeCents)
    .filter((cents) => cents > 0);
  const isPrintedSum = (cents: number) =>
    preceding.some((entry) => isSum(entry.role) && entry.cents === cents);
  return differences.find(isPrintedSum) ?? differences[0];
}

function getSigns(adjustment: AmountEntry, result: AmountEntry): number[] {
  if (!adjustment.role) {
    return result.role ? [0, adjustment.isNegative ? -1 : 1] : [0];
  }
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
  let unadjustedValues = [cents];
  for (const entry of preceding.reverse()) {
    if (entry.cents === 0) continue;
    if (!isSum(entry.role)) {
      const signs = getSigns(entry, entries[index]);
      unadjustedValues = unadjustedValues.flatMap((value) =>
        signs.map((sign) => value - sign * entry.cents),
      );
    } else if (
      entry.cents !== cents &&
      (unadjustedValues.includes(entry.cents) ||
        isRoundingOf(cents, entry.cents))
    ) {
      baseSums.push(entry.cents);
    }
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
