import type { PageField } from '@/naming/pageFieldTypes';

import { createPageField } from '../createPageField';
import { groupParagraphs } from '../layout/groupParagraphs';
import { findSalutationIndex } from '../layout/prose';
import type { Row } from '../types';
import { hasIntroduction } from './cleanTitle';
import { mergeWrappedNames } from './mergeWrappedNames';
import {
  hasWebAddress,
  parseTitleLine,
  type TitleLine,
} from './parseTitleLine';
import {
  resemblesNoise,
  scoreTitleLine,
  type TitleContext,
} from './scoreTitleLine';

const HEADER_ROW_COUNT = 20;
const FOOTER_ROW_COUNT = 8;

/** In text heights. A till roll holds up to about 48 characters per line. */
const MAX_RECEIPT_WIDTH = 38;

const TRAILING_PRICE_PATTERN = /(?<![\d.])\d{1,5}[.,]\d\d\D{0,4}$/;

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

function createContext(lines: TitleLine[], bodyY: number): TitleContext {
  const cells = lines.map((line) => line.cell);
  const heights = cells
    .map((cell) => cell.height)
    .sort((first, second) => first - second);
  const firstNameY = findTopY(
    lines.filter((line) => line.kind === 'name' && !resemblesNoise(line)),
  );
  const details = lines.filter(
    ({ kind, cell }) =>
      kind === 'detail' && cell.centerY > firstNameY + cell.height / 2,
  );
  const medianHeight = heights[Math.floor((heights.length - 1) / 2)];
  const pageWidth =
    Math.max(...cells.map((cell) => cell.right)) -
    Math.min(...cells.map((cell) => cell.left));
  return {
    medianHeight,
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
  if (line.kind !== 'name' && line.kind !== 'documentType') return false;
  return (
    line.cell.centerY < bodyY ||
    line.hasLegalForm ||
    hasIntroduction(line.cell.text)
  );
}

export function extractTitle(rows: Row[]): PageField {
  const headerRows = rows.slice(0, HEADER_ROW_COUNT);
  const footerRows = rows.slice(HEADER_ROW_COUNT).slice(-FOOTER_ROW_COUNT);
  const paragraphs = groupParagraphs([...headerRows, ...footerRows]).map(
    (cells) => mergeWrappedNames(cells.map(parseTitleLine)),
  );
  const bodyY = findBodyY(headerRows);
  const context = createContext(paragraphs.flat(), bodyY);
  return createPageField(
    paragraphs.flatMap((paragraph) =>
      paragraph.flatMap((line, index) =>
        isPossibleTitle(line, bodyY)
          ? scoreTitleLine(paragraph, index, context)
          : [],
      ),
    ),
  );
}
