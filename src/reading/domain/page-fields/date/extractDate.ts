import type { PageField } from '@/naming/pageFieldTypes';
import type { DateOrder } from '@/reading/types';

import { createPageField } from '../createPageField';
import type { Candidate, Row } from '../types';
import { collectDateMentions, type DateMention } from './collectDateMentions';
import { isAmbiguousDate } from './findDates';

const MIN_SUPPORTED_SCORE = 0;

/** Keeps the other reading on offer without making the field doubtful. */
const RULED_OUT_READING_SCORE = -2;

/** The order that the page's unambiguous dates, such as 25/03/2026, agree on. */
function findProvenOrder(mentions: DateMention[]): DateOrder | undefined {
  const orders = new Set(
    mentions
      .filter((mention) => mention.format !== 'loose')
      .filter(
        (mention) =>
          mention.hasFullYear || mention.score >= MIN_SUPPORTED_SCORE,
      )
      .flatMap((mention) => mention.provenOrder ?? []),
  );
  return orders.size === 1 ? [...orders][0] : undefined;
}

export function extractDate(rows: Row[], regionOrder: DateOrder): PageField {
  const mentions = collectDateMentions(rows);
  const provenOrder = findProvenOrder(mentions);

  function createCandidates(mention: DateMention): Candidate[] {
    const { readings, score, format } = mention;
    // Countries that write dates with periods put the day first.
    const pageOrder =
      provenOrder ?? (format === 'dotted' ? 'dayFirst' : undefined);
    const order = pageOrder ?? regionOrder;
    const preferred = {
      value: readings[order],
      score,
      isWellSupported: score >= MIN_SUPPORTED_SCORE && format !== 'loose',
    };
    if (!isAmbiguousDate(mention)) return [preferred];

    // Unless the page and the region agree, the readings tie, which is doubtful.
    const alternative = {
      value: readings[order === 'dayFirst' ? 'monthFirst' : 'dayFirst'],
      score: score + (pageOrder === regionOrder ? RULED_OUT_READING_SCORE : 0),
      isWellSupported: false,
    };
    return [preferred, alternative];
  }

  return createPageField(mentions.flatMap(createCandidates));
}
