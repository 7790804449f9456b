import { sumScores } from '../sumScores';
import type { Candidate } from '../types';
import {
  type AmountRole,
  isExplicitTotal,
  isPayment,
} from './classifyAmountLabel';
import type { AmountEntry } from './collectAmountEntries';
import { formatCents } from './formatCents';
import type { Evidence } from './gatherEvidence';

/** An amount whose role is missing here is never the total. */
const ROLE_SCORES: Partial<Record<AmountRole, number>> = {
  payable: 9.5,
  total: 6,
  weakTotal: 3,
  card: 2,
  subtotal: 1,
  tendered: 0,
};
const UNLABELED_SCORE = -1;

/** Each is an independent reading of the same value elsewhere on the page. */
const CONFIRMATION_SCORES = {
  equalsNetPayment: 5,
  isDerived: 3,
  equalsPayment: 2,
  equalsItemSum: 1,
  isRepeated: 0.5,
};

const CONTEXT_SCORES = {
  isIntermediateSum: -6,
  isMalformed: -3,
  isInSentence: -2,
  hasDetachedLabel: -2,
};

export function canBeTotal(role: AmountRole): boolean {
  return role in ROLE_SCORES;
}

export function scoreAmount(entry: AmountEntry, evidence: Evidence): Candidate {
  const { cents, role } = entry;
  const { netPayment } = evidence;
  const confirmationScore = sumScores(CONFIRMATION_SCORES, {
    equalsNetPayment: cents === netPayment,
    isDerived: evidence.derivedSums.has(cents),
    equalsPayment:
      netPayment === undefined &&
      !isPayment(role) &&
      evidence.payments.has(cents),
    equalsItemSum: cents === evidence.itemSum,
    isRepeated: (evidence.sumCounts.get(cents) ?? 0) > 1,
  });
  const isConfirmed = confirmationScore > 0;
  const contextScore = sumScores(CONTEXT_SCORES, {
    isIntermediateSum:
      evidence.intermediateSums.has(cents) && cents !== netPayment,
    isMalformed: !entry.isWellFormed && !isConfirmed,
    isInSentence: entry.isInSentence,
    hasDetachedLabel: entry.hasDetachedLabel,
  });
  const roleScore = (role && ROLE_SCORES[role]) ?? UNLABELED_SCORE;

  const isConfirmedTotal =
    isConfirmed &&
    (isExplicitTotal(role) ||
      role === 'weakTotal' ||
      (role === 'subtotal' && cents === netPayment));
  const isSolePlainTotal =
    evidence.amountCount === 1 &&
    isExplicitTotal(role) &&
    contextScore >= 0 &&
    !entry.alternativeCents;
  // In "Total 1 242.00", the 1 is a quantity or the thousands digit.
  const isAmbiguous =
    /^\d{3}\./.test(formatCents(cents)) &&
    (entry.alternativeCents ?? 0) > cents;
  return {
    value: formatCents(cents),
    score: roleScore + confirmationScore + contextScore,
    // The value has no sign, so a refund would otherwise pass for a purchase.
    isWellSupported:
      !entry.isNegative &&
      !isAmbiguous &&
      (isConfirmedTotal || isSolePlainTotal),
  };
}
