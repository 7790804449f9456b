import type { PageField } from '@/naming/pageFieldTypes';
import type { DateOrder } from '@/reading/types';

import { createPageField, MIN_CONFIDENT_MARGIN } from '../createPageField';
import type { Candidate, Row } from '../types';
import { collectDateMentions, type DateMention } from './collectDateMentions';
import { getConventionalOrder, isAmbiguousDate } from './parseDateParts';

const MIN_SUPPORTED_SCORE = 0;

/** The order that the page's unambiguous dates, such as 25/03/2026, agree on. */
function findProvenOrder(mentions: DateMention[]): DateOrder | undefined {
  const orders = new Set(
    mentions
      .filter((mention) => !mention.mayBeCode)
      .flatMap((mention) => mention.provenOrder ?? []),
  );
  return orders.size === 1 ? [...orders][0] : undefined;
}

export function extractDate(rows: Row[], regionOrder: DateOrder): PageField {
  const mentions = collectDateMentions(rows).filter(
    (mention) => mention.isPlausible,
  );
  const provenOrder = findProvenOrder(mentions);

  function createCandidates(mention: DateMention): Candidate[] {
    const { readings, score, mayBeCode } = mention;
    const pageOrder = provenOrder ?? getConventionalOrder(mention);
    const order = pageOrder ?? regionOrder;
    const preferred = {
      value: readings[order],
      score,
      isWellSupported: score >= MIN_SUPPORTED_SCORE && !mayBeCode,
    };
    if (!isAmbiguousDate(mention)) return [preferred];

    // The readings tie, which is doubtful, unless the page and region agree.
    const alternative = {
      value: readings[order === 'dayFirst' ? 'monthFirst' : 'dayFirst'],
      score: pageOrder === regionOrder ? score - MIN_CONFIDENT_MARGIN : score,
      isWellSupported: false,
    };
    return [preferred, alternative];
  }

  return createPageField(mentions.flatMap(createCandidates));
}
