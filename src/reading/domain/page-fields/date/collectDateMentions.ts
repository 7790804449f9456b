import { findCellAbove } from '../layout/cellGeometry';
import { findSalutationIndex, isSentence } from '../layout/prose';
import { sumScores } from '../sumScores';
import { splitWords } from '../text/splitWords';
import type { Row } from '../types';
import { findDateLabel } from './findDateLabel';
import { type DateMatch, findDates } from './findDates';

export interface DateMention extends DateMatch {
  /** Higher when the date is more likely the day the document was issued. */
  score: number;
  /** False for digits such as 20260314 within an unrelated line. */
  isPlausible: boolean;
  /** True when the digits could be a product code or a reference number. */
  mayBeCode: boolean;
}

const DATE_SCORES = {
  hasIssueLabel: 7,
  hasGenericLabel: 3,
  hasDocumentLabel: 2,
  hasSecondaryLabel: -2,
  hasUnrelatedLabel: -5,
  hasTimeOnRow: 2,
  hasFullYear: 1,
  isInSentence: -2,
  isInLetterBody: -8,
  isInRange: -4,
  isInCode: -3,
  isLooselyFormatted: -4,
  hasUnlikelyYear: -3,
};

const LIKELY_YEAR_PATTERN = /^20[0-4]/;
const TIME_PATTERN = /\d ?[:h] ?[0-5]\d/;
const RANGE_CONNECTOR_PATTERN = /^ ?(?:-|~|to|bis|au|al?) ?$/;
const CODE_PREFIX_PATTERN = /(?:[a-z#]|\w[/-])$/;
const CODE_SUFFIX_PATTERN = /^-\d+(?![\d:])/;

/** Returns every date on the page in reading order, scored by its context. */
export function collectDateMentions(rows: Row[]): DateMention[] {
  const salutationIndex = findSalutationIndex(rows);

  function collectCellMentions(rowIndex: number, cellIndex: number) {
    const row = rows[rowIndex];
    const cell = row[cellIndex];
    const text = cell.numericText;
    return findDates(text).map((date, index, dates) => {
      const previousDate = dates[index - 1];
      const nextDate = dates[index + 1];
      const prefix = text.slice(previousDate?.end ?? 0, date.start);
      const suffix = text.slice(date.end, nextDate?.start);
      const label = findDateLabel(splitWords(prefix), [
        row[cellIndex - 1],
        findCellAbove(rows, rowIndex, cell),
      ]);
      const features = {
        hasIssueLabel: label === 'issue',
        hasGenericLabel: label === 'generic',
        hasDocumentLabel: label === 'document',
        hasSecondaryLabel: label === 'secondary',
        hasUnrelatedLabel: label === 'unrelated',
        hasTimeOnRow: row.some((other) => TIME_PATTERN.test(other.numericText)),
        hasFullYear: /\d{4}/.test(text.slice(date.start, date.end)),
        isInSentence: isSentence(cell) && !/: ?$/.test(prefix),
        isInLetterBody: rowIndex > salutationIndex,
        isInRange:
          (previousDate !== undefined &&
            RANGE_CONNECTOR_PATTERN.test(prefix)) ||
          (nextDate !== undefined && RANGE_CONNECTOR_PATTERN.test(suffix)),
        isInCode:
          CODE_PREFIX_PATTERN.test(prefix) || CODE_SUFFIX_PATTERN.test(suffix),
        isLooselyFormatted: date.format === 'loose',
        hasUnlikelyYear: !LIKELY_YEAR_PATTERN.test(date.readings.dayFirst),
      };
      const hasDateContext =
        features.hasTimeOnRow || (label !== undefined && label !== 'document');
      return {
        ...date,
        score: sumScores(DATE_SCORES, features),
        isPlausible:
          !features.isLooselyFormatted ||
          hasDateContext ||
          prefix + suffix === '',
        mayBeCode:
          features.isInCode ||
          features.isLooselyFormatted ||
          features.hasUnlikelyYear ||
          !(hasDateContext || features.hasFullYear || date.format === 'named'),
      };
    });
  }

  return rows.flatMap((row, rowIndex) =>
    row.flatMap((_, cellIndex) => collectCellMentions(rowIndex, cellIndex)),
  );
}
