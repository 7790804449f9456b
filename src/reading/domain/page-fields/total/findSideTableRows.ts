import { hasCategory } from '../text/createPhraseMatcher';
import type { Row } from '../types';
import { matchAmountLabels } from './amountVocabulary';

const TABLE_ROW_COUNT = 5;

/** Returns the indexes of rows in a tax summary, whose "total" is partial. */
export function findSideTableRows(rows: Row[]): Set<number> {
  const rowIndexes = new Set<number>();
  rows.forEach((row, rowIndex) => {
    const matches = matchAmountLabels(row[0].words);
    if (!hasCategory(matches, 'summary') || !hasCategory(matches, 'tax'))
      return;
    for (let offset = 1; offset <= TABLE_ROW_COUNT; offset++) {
      rowIndexes.add(rowIndex + offset);
    }
  });
  return rowIndexes;
}
