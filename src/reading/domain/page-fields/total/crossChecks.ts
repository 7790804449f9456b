import { type AmountRole, isTotalRole } from './classifyAmountLabel';
import type { AmountEntry } from './collectAmountEntries';

/** `result` equals `base` plus the taxes and other adjustments between them. */
export interface Derivation {
  base: AmountEntry;
  result: AmountEntry;
}

/** The number of preceding entries that a check considers. */
const SEARCH_WINDOW = 8;

/** Cash rounding to the nearest 0.05 or 0.10 changes a total by at most this. */
const MAX_ROUNDING_CENTS = 5;

export function isRoundingOf(roundedCents: number, cents: number): boolean {
  return (
    roundedCents % 5 === 0 &&
    cents % 5 !== 0 &&
    Math.abs(roundedCents - cents) < MAX_ROUNDING_CENTS
  );
}

function getPrecedingEntries(entries: AmountEntry[], index: number) {
  return entries.slice(Math.max(0, index - SEARCH_WINDOW), index);
}

/** Returns each value of money tendered minus change, in cents. */
export function findNetPayments(entries: AmountEntry[]): Set<number> {
  const netPayments = new Set<number>();
  entries.forEach((change, index) => {
    if (change.role !== 'change') return;
    const payments = getPrecedingEntries(entries, index)
      .filter((entry) => entry.cents > change.cents)
      .reverse();
    const payment = payments.find(
      ({ role }) => role === 'tendered' || role === 'card',
    );
    if (payment) netPayments.add(payment.cents - change.cents);
  });
  return netPayments;
}

/** The signs that an adjustment can have. Zero covers an included tax. */
const SIGNS_BY_ROLE: Partial<Record<AmountRole, number[]>> = {
  tax: [0, 1],
  surcharge: [0, 1],
  discount: [0, -1],
  rounding: [0, 1, -1],
};

function listAdjustedValues(base: AmountEntry, adjustments: AmountEntry[]) {
  let values = [base.cents];
  for (const { role, cents } of adjustments) {
    const signs = role ? SIGNS_BY_ROLE[role] : [0, 1];
    if (!signs || cents === 0) continue;
    values = values.flatMap((value) =>
      signs.map((sign) => value + sign * cents),
    );
  }
  return values;
}

/** Finds totals that follow arithmetically from an earlier, different sum. */
export function findDerivations(entries: AmountEntry[]): Derivation[] {
  return entries.flatMap((result, resultIndex) => {
    if (!isTotalRole(result.role) || result.cents === 0) return [];
    const preceding = getPrecedingEntries(entries, resultIndex);
    return preceding
      .filter(
        (base, index) =>
          (base.role === 'subtotal' || isTotalRole(base.role)) &&
          base.cents !== result.cents &&
          base.cents > 0 &&
          (isRoundingOf(result.cents, base.cents) ||
            listAdjustedValues(base, preceding.slice(index + 1)).includes(
              result.cents,
            )),
      )
      .map((base) => ({ base, result }));
  });
}

/** Adds the rightmost amount of each item row above the first sum. */
export function sumItemPrices(entries: AmountEntry[]): number {
  let sum = 0;
  for (const [index, { role, cents, rowIndex }] of entries.entries()) {
    if (role === 'subtotal' || isTotalRole(role)) break;
    if (entries[index + 1]?.rowIndex === rowIndex) continue;
    sum += role === 'discount' ? -cents : cents;
  }
  return sum;
}
