import type { PageField } from '@/naming/pageFieldTypes';

import { createPageField } from '../createPageField';
import { groupParagraphs } from '../layout/groupParagraphs';
import { findSalutationIndex } from '../layout/prose';
import type { Cell, Row } from '../types';
import { hasWebAddress, type LineKind } from './classifyLine';
import { hasIntroduction } from './cleanTitle';
import { markRecipient } from './markRecipient';
import { mergeWrappedNames } from './mergeWrappedNames';
import {
  isPlausibleName,
  parseTitleLine,
  type TitleLine,
} from './parseTitleLine';
import { scoreTitleLine, type TitleContext } from './scoreTitleLine';

const HEADER_ROW_COUNT = 20;
const FOOTER_ROW_COUNT = 8;
const TITLE_KINDS: LineKind[] = ['name', 'recipient', 'documentType'];
const MIN_PROMINENT_HEIGHT_RATIO = 1.3;

/** Excludes ordinary lines below the letterhead from the candidates. */
const MIN_OFFERED_SCORE = -8;

/** In text heights. A till roll holds up to about 48 characters per line. */
const MAX_RECEIPT_WIDTH = 38;

const TRAILING_PRICE_PATTERN = /(?<![\d.])\d{1,5}[.,]\d\d\D{0,4}$/;

function getMedianHeight(cells: Cell[]): number {
  const heights = cells
    .map((cell) => cell.height)
    .sort((first, second) => first - second);
  return heights[Math.floor((heights.length - 1) / 2)];
}

function findTopY(lines: TitleLine[]): number {
  return Math.min(...lines.map((line) => line.cell.centerY));
}

/** Returns the top edge of the first priced item or of a letter's text. */
function findBodyY(rows: Row[]): number {
  const salutationIndex = findSalutationIndex(rows);
  const firstRow = rows.find(
    (row, rowIndex) =>
      rowIndex === salutationIndex ||
      (rowIndex > 0 &&
        row.some((cell) => TRAILING_PRICE_PATTERN.test(cell.numericText))),
  );
  return firstRow ? firstRow[0].centerY - firstRow[0].height / 2 : Infinity;
}

function createContext(
  lines: TitleLine[],
  medianHeight: number,
  bodyY: number,
): TitleContext {
  const cells = lines.map((line) => line.cell);

  const firstNameY = findTopY(lines.filter(isPlausibleName));
  const details = lines.filter(
    ({ kind, cell }) =>
      kind === 'detail' && cell.centerY > firstNameY + cell.height / 2,
  );

  const pageWidth =
    Math.max(...cells.map((cell) => cell.right)) -
    Math.min(...cells.map((cell) => cell.left));
  return {
    isWidePage: pageWidth > MAX_RECEIPT_WIDTH * medianHeight,
    firstNameY,
    letterheadEndY: Math.min(findTopY(details), bodyY),
    signatures: cells
      .filter(({ text }) => hasWebAddress(text) || hasIntroduction(text))
      .map(({ centerY, words }) => ({ centerY, letters: words.join('') })),
  };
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
  const context = createContext(paragraphs.flat(), medianHeight, bodyY);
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
