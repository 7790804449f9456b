import type { PageField } from '@/naming/pageFieldTypes';

import { createPageField } from '../createPageField';
import { hasSalutation } from '../layout/prose';
import type { Row } from '../types';
import { isExplicitTotal } from './classifyAmountLabel';
import { type AmountEntry, collectAmountEntries } from './collectAmountEntries';
import { CURRENCY } from './currency';
import { formatCents } from './formatCents';
import { type Evidence, gatherEvidence } from './gatherEvidence';
import { refineRoles } from './refineRoles';
import { canBeTotal, scoreAmount } from './scoreAmount';

/** Just below a plain total, so that a disagreement makes the total doubtful. */
const NET_PAYMENT_SCORE = 5;

/** With fewer amounts than this, an unlabeled total needs a currency. */
const MIN_PRICE_LIST_LENGTH = 3;

const CURRENCY_PATTERN = new RegExp(CURRENCY);

function hasCurrency(row: Row): boolean {
  return row.some((cell) => CURRENCY_PATTERN.test(cell.text.toLowerCase()));
}

/** Keeps labeled amounts, and unlabeled ones that may have lost their label. */
function selectPossibleTotals(
  entries: AmountEntry[],
  evidence: Evidence,
  rows: Row[],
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
    largestUnlabeled > evidence.largestTotal &&
    !hasSalutation(rows) &&
    (tabular.length >= MIN_PRICE_LIST_LENGTH ||
      tabular.some(({ rowIndex }) => hasCurrency(rows[rowIndex])));
  return tabular.filter(({ role, cents }) =>
    role
      ? canBeTotal(role)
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
  const candidates = selectPossibleTotals(entries, evidence, rows)
    .flatMap(listReadings)
    .map((entry) => scoreAmount(entry, evidence))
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
