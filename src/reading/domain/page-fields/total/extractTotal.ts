import type { PageField } from '@/naming/pageFieldTypes';

import { createPageField } from '../createPageField';
import { sumScores } from '../sumScores';
import type { Candidate, Row } from '../types';
import {
  type AmountRole,
  isExplicitTotal,
  isPayment,
} from './classifyAmountLabel';
import { type AmountEntry, collectAmountEntries } from './collectAmountEntries';
import { isRoundingOf } from './crossChecks';
import { formatCents } from './formatCents';
import { type Evidence, gatherEvidence } from './gatherEvidence';
import { refineRoles } from './refineRoles';

/** An amount whose role is missing here is never the total. */
const ROLE_SCORES: Partial<Record<AmountRole, number>> = {
  payable: 8,
  total: 6,
  weakTotal: 3,
  card: 2,
  subtotal: 1,
  tendered: 0,
};
const UNLABELED_SCORE = -1;

/** Just below a plain total, so that a disagreement makes the total doubtful. */
const NET_PAYMENT_SCORE = 5;

const EVIDENCE_SCORES = {
  equalsNetPayment: 5,
  equalsPayment: 2,
  equalsItemSum: 1,
  isDerived: 3,
  isRepeated: 0.5,
  isLargestTotal: 0.5,
  isIntermediateSum: -5,
  isMalformed: -3,
  isInSentence: -2,
  hasDetachedLabel: -2,
};

/** With fewer amounts than this, an unlabeled one is not taken for a total. */
const MIN_PRICE_LIST_LENGTH = 3;

function createCandidate(
  entry: AmountEntry,
  evidence: Evidence,
  isOnlyAmount: boolean,
): Candidate {
  const { cents, role } = entry;
  const { netPayment } = evidence;
  const features = {
    equalsNetPayment: cents === netPayment,
    equalsPayment:
      netPayment === undefined &&
      !isPayment(role) &&
      evidence.payments.has(cents),
    equalsItemSum: cents === evidence.itemSum,
    isDerived: evidence.derivedSums.has(cents),
    isRepeated: (evidence.sumCounts.get(cents) ?? 0) > 1,
    isLargestTotal: cents === evidence.largestTotal,
    isIntermediateSum:
      evidence.intermediateSums.has(cents) && cents !== netPayment,
    isMalformed: !entry.isWellFormed,
    isInSentence: entry.isInSentence,
    hasDetachedLabel: entry.hasDetachedLabel,
  };
  const isConfirmed =
    features.equalsNetPayment ||
    features.equalsPayment ||
    features.equalsItemSum ||
    features.isDerived ||
    features.isRepeated ||
    (netPayment !== undefined && isRoundingOf(netPayment, cents));
  const isPlainlyLabeled =
    isExplicitTotal(role) && entry.isWellFormed && !entry.isInSentence;
  const hasTotalLabel = isExplicitTotal(role) || role === 'weakTotal';
  return {
    value: formatCents(cents),
    score:
      ((role && ROLE_SCORES[role]) ?? UNLABELED_SCORE) +
      sumScores(EVIDENCE_SCORES, features),
    // The value has no sign, so a refund would otherwise pass for a purchase.
    isWellSupported:
      !entry.isNegative &&
      ((hasTotalLabel && isConfirmed) || (isPlainlyLabeled && isOnlyAmount)),
  };
}

/** Keeps labeled amounts, and unlabeled ones that may have lost their label. */
function selectPossibleTotals(
  entries: AmountEntry[],
  evidence: Evidence,
): AmountEntry[] {
  const tabular = entries.filter(
    (entry) =>
      entry.cents > 0 && (!entry.isInSentence || isExplicitTotal(entry.role)),
  );
  const largestUnlabeled = tabular.reduce(
    (largest, entry) => (entry.role ? largest : Math.max(largest, entry.cents)),
    0,
  );
  const mayLackLabel =
    tabular.length >= MIN_PRICE_LIST_LENGTH &&
    largestUnlabeled > evidence.largestTotal;
  return tabular.filter(({ role, cents }) =>
    role
      ? role in ROLE_SCORES
      : evidence.derivedSums.has(cents) ||
        (mayLackLabel && cents === largestUnlabeled),
  );
}

function listReadings(entry: AmountEntry): AmountEntry[] {
  return entry.alternativeCents
    ? [entry, { ...entry, cents: entry.alternativeCents, isWellFormed: false }]
    : [entry];
}

export function extractTotal(rows: Row[]): PageField {
  const entries = refineRoles(collectAmountEntries(rows), rows);
  const evidence = gatherEvidence(entries);
  const candidates = selectPossibleTotals(entries, evidence)
    .flatMap(listReadings)
    .map((entry) => createCandidate(entry, evidence, entries.length === 1))
    // Of two equally scored amounts, the lower one on the page is final.
    .reverse();
  if (evidence.netPayment !== undefined) {
    candidates.push({
      value: formatCents(evidence.netPayment),
      score: NET_PAYMENT_SCORE,
      isWellSupported: false,
    });
  }
  return createPageField(candidates);
}
