import type { PageField } from '@/naming/pageFieldTypes';

import { createPageField } from '../createPageField';
import { groupParagraphs } from '../layout/groupParagraphs';
import { findSalutationIndex, hasSalutation } from '../layout/prose';
import type { Cell, Row } from '../types';
import type { LineKind } from './classifyLine';
import { hasIntroduction } from './cleanTitle';
import { createTitleContext } from './createTitleContext';
import { markRecipient } from './markRecipient';
import { mergeWrappedNames } from './mergeWrappedNames';
import { parseTitleLine, type TitleLine } from './parseTitleLine';
import { scoreTitleLine } from './scoreTitleLine';

const HEADER_ROW_COUNT = 20;
const FOOTER_ROW_COUNT = 8;
const TITLE_KINDS: LineKind[] = ['name', 'recipient', 'documentType'];
const MIN_PROMINENT_HEIGHT_RATIO = 1.3;

/** Excludes ordinary lines below the letterhead from the candidates. */
const MIN_OFFERED_SCORE = -8;

const TRAILING_PRICE_PATTERN = /(?<![\d.])\d{1,5}[.,]\d\d\D{0,4}$/;

function getMedianHeight(cells: Cell[]): number {
  const heights = cells
    .map((cell) => cell.height)
    .sort((first, second) => first - second);
  return heights[Math.floor((heights.length - 1) / 2)];
}

function isPricedItem(row: Row): boolean {
  return (
    row.some((cell) => cell.words.length > 0) &&
    row.some((cell) => TRAILING_PRICE_PATTERN.test(cell.numericText))
  );
}

/** Returns the top edge of the first priced item or of a letter's text. */
function findBodyY(rows: Row[]): number {
  const salutationIndex = findSalutationIndex(rows);
  const firstRow = rows.find(
    (row, rowIndex) =>
      rowIndex > 0 && (rowIndex === salutationIndex || isPricedItem(row)),
  );
  return firstRow ? firstRow[0].centerY - firstRow[0].height / 2 : Infinity;
}

/** In and below the body, only an explicit company name can be the title. */
function isPossibleTitle(line: TitleLine, bodyY: number): boolean {
  if (!TITLE_KINDS.includes(line.kind)) return false;
  return (
    line.cell.centerY < bodyY ||
    line.hasLegalForm ||
    hasIntroduction(line.cell.text)
  );
}

export function extractTitle(rows: Row[]): PageField {
  const headerRows = rows.slice(0, HEADER_ROW_COUNT);
  const footerRows = rows.slice(HEADER_ROW_COUNT).slice(-FOOTER_ROW_COUNT);
  const searchedRows = [...headerRows, ...footerRows];
  const medianHeight = getMedianHeight(searchedRows.flat());
  const parseCell = (cell: Cell) =>
    parseTitleLine(
      cell,
      cell.height >= MIN_PROMINENT_HEIGHT_RATIO * medianHeight,
    );
  const paragraphs = groupParagraphs(searchedRows).map((cells) =>
    markRecipient(mergeWrappedNames(cells.map(parseCell))),
  );
  const bodyY = findBodyY(headerRows);
  const context = createTitleContext(paragraphs.flat(), {
    medianHeight,
    bodyY,
    isLetter: hasSalutation(headerRows),
  });
  const candidates = paragraphs.flatMap((paragraph) =>
    paragraph.flatMap((line, index) =>
      isPossibleTitle(line, bodyY)
        ? scoreTitleLine(paragraph, index, context)
        : [],
    ),
  );
  return createPageField(
    candidates.filter(({ score }) => score >= MIN_OFFERED_SCORE),
  );
}
