import type { PageField } from '@/naming/pageFieldTypes';

import { createPageField } from '../createPageField';
import { sumScores } from '../sumScores';
import type { Candidate, Row } from '../types';
import { type AmountRole, isTotalRole } from './classifyAmountLabel';
import { type AmountEntry, collectAmountEntries } from './collectAmountEntries';
import { findDerivations, findNetPayments, sumItemPrices } from './crossChecks';
import { formatCents } from './findAmounts';
import { findSideTableRows } from './findSideTableRows';

const ROLE_SCORES: Partial<Record<AmountRole, number>> = {
  payable: 8,
  total: 6,
  weakTotal: 3,
  card: 2,
  subtotal: 1,
  tendered: 0,
};

const EVIDENCE_SCORES = {
  equalsNetPayment: 5,
  equalsPayment: 2,
  equalsItemSum: 1,
  isDerived: 3,
  isIntermediateSum: -4,
  isInSideTable: -5,
  isMalformed: -3,
  hasDetachedLabel: -1.5,
};

export function extractTotal(rows: Row[]): PageField {
  const entries = collectAmountEntries(rows);
  const sideTableRows = findSideTableRows(rows);
  const mainEntries = entries.filter(
    (entry) => !sideTableRows.has(entry.rowIndex),
  );
  const netPayments = findNetPayments(entries);
  const derivations = findDerivations(mainEntries);
  const itemSum = sumItemPrices(entries);
  const payments = entries.filter(
    ({ role }) => role === 'card' || role === 'tendered',
  );

  function createCandidates(entry: AmountEntry): Candidate[] {
    const { cents, role } = entry;
    const roleScore = role && ROLE_SCORES[role];
    if (cents === 0 || (roleScore === undefined && !netPayments.has(cents)))
      return [];
    const score =
      (roleScore ?? 0) +
      sumScores(EVIDENCE_SCORES, {
        equalsNetPayment: netPayments.has(cents),
        equalsPayment:
          netPayments.size === 0 &&
          payments.some((other) => other !== entry && other.cents === cents),
        equalsItemSum: cents === itemSum,
        isDerived: derivations.some(({ result }) => result.cents === cents),
        isIntermediateSum: derivations.some(({ base }) => base.cents === cents),
        isInSideTable: sideTableRows.has(entry.rowIndex),
        isMalformed: !entry.isWellFormed,
        hasDetachedLabel: entry.hasDetachedLabel,
      });
    return [
      {
        value: formatCents(cents),
        score,
        isWellSupported: isTotalRole(role) && score > 6,
      },
    ];
  }

  return createPageField(entries.flatMap(createCandidates).reverse());
}
