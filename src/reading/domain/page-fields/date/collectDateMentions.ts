import { findCellAbove } from '../layout/cellGeometry';
import { sumScores } from '../sumScores';
import { hasCategory } from '../text/createPhraseMatcher';
import { foldText } from '../text/normalizeText';
import { repairDigits } from '../text/repairDigits';
import { splitWords } from '../text/splitWords';
import type { Cell, Row } from '../types';
import { matchDateLabels } from './dateVocabulary';
import { type DateMatch, findDates } from './findDates';

export interface DateMention extends DateMatch {
  /** Higher when the date is more likely the day the document was issued. */
  score: number;
}

const DATE_SCORES = {
  hasIssueLabel: 6,
  hasGenericLabel: 3,
  hasDocumentLabel: 2,
  hasUnrelatedLabel: -5,
  hasTimeOnRow: 2,
  hasFullYear: 1,
  isInSentence: -3,
  isInRange: -4,
  isInCode: -3,
  isLooselyFormatted: -4,
  hasUnlikelyYear: -3,
};

/** In order of precedence: "due date" is unrelated although it has "date". */
const LABEL_CATEGORIES = ['issue', 'unrelated', 'generic', 'document'] as const;
const MAX_LABEL_WORD_COUNT = 5;
const MIN_SENTENCE_WORD_COUNT = 7;
const LIKELY_YEAR_PATTERN = /^20[0-4]/;
const TIME_PATTERN = /\d ?[:h] ?[0-5]\d/;
const RANGE_CONNECTOR_PATTERN = /^ ?(?:-|~|to|bis|au|al?) ?$/;

function classifyLabel(words: string[]) {
  const matches = matchDateLabels(words.slice(-MAX_LABEL_WORD_COUNT));
  return LABEL_CATEGORIES.find((category) => hasCategory(matches, category));
}

/** A cell with a number in it already has its own value. */
function classifyNeighbor(cell: Cell | undefined) {
  return cell &&
    cell.words.length <= MAX_LABEL_WORD_COUNT &&
    !/\d\d/.test(cell.text)
    ? classifyLabel(cell.words)
    : undefined;
}

function collectCellMentions(
  rows: Row[],
  rowIndex: number,
  cellIndex: number,
): DateMention[] {
  const row = rows[rowIndex];
  const cell = row[cellIndex];
  if (!/\d/.test(cell.text)) return [];
  const text = repairDigits(foldText(cell.text));

  return findDates(text).map((date, index, dates) => {
    const previousDate = dates[index - 1];
    const nextDate = dates[index + 1];
    const prefix = text.slice(previousDate?.end ?? 0, date.start);
    const suffix = text.slice(date.end, nextDate?.start);
    const label =
      classifyLabel(splitWords(prefix)) ??
      classifyNeighbor(row[cellIndex - 1]) ??
      classifyNeighbor(findCellAbove(rows, rowIndex, cell));
    const hasTimeOnRow = row.some((other) => TIME_PATTERN.test(other.text));
    const score = sumScores(DATE_SCORES, {
      hasIssueLabel: label === 'issue',
      hasGenericLabel: label === 'generic',
      hasDocumentLabel: label === 'document',
      hasUnrelatedLabel: label === 'unrelated',
      hasTimeOnRow,
      hasFullYear: date.hasFullYear,
      isInSentence:
        cell.words.length >= MIN_SENTENCE_WORD_COUNT && !/: ?$/.test(prefix),
      isInRange:
        (!!previousDate && RANGE_CONNECTOR_PATTERN.test(prefix)) ||
        (!!nextDate && RANGE_CONNECTOR_PATTERN.test(suffix)),
      isInCode:
        /(?:[a-z#]|\w[/-])$/.test(prefix) || /^-\d+(?![\d:])/.test(suffix),
      isLooselyFormatted: date.format === 'loose',
      hasUnlikelyYear: !LIKELY_YEAR_PATTERN.test(date.readings.dayFirst),
    });
    return { ...date, score };
  });
}

/** Returns every date on the page in reading order, scored by its context. */
export function collectDateMentions(rows: Row[]): DateMention[] {
  return rows.flatMap((row, rowIndex) =>
    row.flatMap((_, cellIndex) =>
      collectCellMentions(rows, rowIndex, cellIndex),
    ),
  );
}
