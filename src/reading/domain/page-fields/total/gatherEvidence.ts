import { isExplicitTotal, isPayment, isSum } from './classifyAmountLabel';
import type { AmountEntry } from './collectAmountEntries';
import { findBaseSums, findNetPayment, sumItemPrices } from './crossChecks';

/** What the page's arithmetic says about its amounts. Values are in cents. */
export interface Evidence {
  amountCount: number;
  /** The money tendered minus the change. */
  netPayment: number | undefined;
  itemSum: number;
  largestTotal: number;
  payments: Set<number>;
  /** Sums that follow from an earlier sum and its adjustments. */
  derivedSums: Set<number>;
  /** Sums that a later sum follows from. */
  intermediateSums: Set<number>;
  /** How often each value is printed as a sum. */
  sumCounts: Map<number, number>;
}

export function gatherEvidence(entries: AmountEntry[]): Evidence {
  const evidence: Evidence = {
    amountCount: entries.length,
    netPayment: findNetPayment(entries),
    itemSum: sumItemPrices(entries),
    largestTotal: 0,
    payments: new Set(
      entries.filter(({ role }) => isPayment(role)).map(({ cents }) => cents),
    ),
    derivedSums: new Set(),
    intermediateSums: new Set(),
    sumCounts: new Map(),
  };

  function addDerivations(index: number, cents: number): void {
    for (const baseSum of findBaseSums(entries, index, cents)) {
      evidence.derivedSums.add(cents);
      evidence.intermediateSums.add(baseSum);
    }
  }

  entries.forEach(({ role, cents, alternativeCents }, index) => {
    if (isSum(role)) {
      evidence.sumCounts.set(cents, (evidence.sumCounts.get(cents) ?? 0) + 1);
    }
    if (isExplicitTotal(role)) {
      evidence.largestTotal = Math.max(evidence.largestTotal, cents);
    }
    // An amount without a role may be a total whose label is unreadable.
    if (
      isExplicitTotal(role) ||
      role === 'weakTotal' ||
      role === 'card' ||
      !role
    ) {
      addDerivations(index, cents);
      if (alternativeCents) addDerivations(index, alternativeCents);
    }
  });
  return evidence;
}
