import type { Cell, Row } from '../types';

const MIN_SENTENCE_WORD_COUNT = 8;

const SALUTATION_PATTERN =
  /^(?:dear|to whom it|sehr geehrte[rs]?|madame, monsieur|cher client|chère cliente|estimad[oa]s?)\b/i;

export function isSentence({ words }: Pick<Cell, 'words'>): boolean {
  return words.length >= MIN_SENTENCE_WORD_COUNT;
}

/** Returns the row index of a letter's salutation, or `rows.length` if none. */
export function findSalutationIndex(rows: Row[]): number {
  const rowIndex = rows.findIndex((row) =>
    SALUTATION_PATTERN.test(row[0].text),
  );
  return rowIndex < 0 ? rows.length : rowIndex;
}

export function hasSalutation(rows: Row[]): boolean {
  return findSalutationIndex(rows) < rows.length;
}
