import { hasCategory } from '../text/createPhraseMatcher';
import type { Row } from '../types';
import { matchAmountLabels } from './amountVocabulary';

const TAX_SUMMARY_ROW_COUNT = 5;

function describeRow(row: Row) {
  const labels = matchAmountLabels(row.flatMap((cell) => cell.words));
  const isTax = hasCategory(labels, 'tax');
  const mayBeTip = !isTax && !hasCategory(labels, 'discount');
  const percentages = row.flatMap(
    (cell) => cell.numericText.match(/[1-3]\d ?%/g) ?? [],
  );
  return {
    isTaxSummaryHeading: isTax && hasCategory(labels, 'summary'),
    isFinalTotal:
      hasCategory(labels, 'payable') || hasCategory(labels, 'including'),
    tipRateCount: mayBeTip ? percentages.length : 0,
  };
}

/**
 * Returns the indexes of the rows that belong to a tax summary or to a list of
 * suggested tips. Both print totals of their own.
 */
export function findSideTableRows(
  rows: Row[],
  firstSumRowIndex: number,
): Set<number> {
  const rowIndexes = new Set<number>();
  const descriptions = rows.map(describeRow);
  let taxSummaryEnd = -1;
  descriptions.forEach((description, rowIndex) => {
    if (description.isTaxSummaryHeading)
      taxSummaryEnd = rowIndex + TAX_SUMMARY_ROW_COUNT;
    // The page's first sum can follow the summary without being part of it.
    const isInTaxSummary =
      rowIndex !== firstSumRowIndex &&
      rowIndex <= taxSummaryEnd &&
      !description.isFinalTotal;
    // One rate is a charge; several next to each other are suggestions.
    const nearbyTipRateCount = descriptions
      .slice(Math.max(0, rowIndex - 1), rowIndex + 2)
      .reduce((count, { tipRateCount }) => count + tipRateCount, 0);
    const isTipSuggestion =
      description.tipRateCount > 0 && nearbyTipRateCount > 1;
    if (isInTaxSummary || isTipSuggestion) rowIndexes.add(rowIndex);
  });
  return rowIndexes;
}
