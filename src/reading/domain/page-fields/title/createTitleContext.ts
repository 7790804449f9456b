import { hasWebAddress } from './classifyLine';
import { hasIntroduction } from './cleanTitle';
import { findOutlierLines } from './findOutlierLines';
import { isPlausibleName, type TitleLine } from './parseTitleLine';
import { findDates } from '../date/findDates';

export interface TitleContext {
  /** True for a letter or an invoice, and false for a till receipt. */
  isWidePage: boolean;
  /** The lines of the letterhead that could be a name, without `outlierLines`. */
  names: TitleLine[];
  outlierLines: TitleLine[];
  /** The `centerY` of the topmost of `names`. */
  firstNameY: number;
  /** The `centerY` of the first address, number or price below that line. */
  letterheadEndY: number;
  /** The `centerY` of a letter's date, or Infinity. */
  datelineY: number;
  /** The words of each web address and closing line, without separators. */
  signatures: { centerY: number; letters: string }[];
}

interface PageLayout {
  medianHeight: number;
  bodyY: number;
  isLetter: boolean;
}

/** In text heights. A till roll holds up to about 48 characters per line. */
const MAX_RECEIPT_WIDTH = 38;

function findTopY(lines: TitleLine[]): number {
  return Math.min(...lines.map((line) => line.cell.centerY));
}

export function createTitleContext(
  lines: TitleLine[],
  { medianHeight, bodyY, isLetter }: PageLayout,
): TitleContext {
  const cells = lines.map((line) => line.cell);

  const plausibleNames = lines.filter(isPlausibleName);
  const topY = findTopY(plausibleNames);
  // A bare number, such as a stamp, can come before the name.
  const details = lines.filter(
    ({ kind, cell }) =>
      kind === 'detail' &&
      cell.words.some((word) => word.length > 2) &&
      cell.centerY > topY + cell.height / 2,
  );
  const letterheadEndY = Math.min(findTopY(details), bodyY);
  const letterheadNames = plausibleNames.filter(
    ({ cell }) => cell.centerY <= Math.max(topY, letterheadEndY),
  );
  const outlierLines = findOutlierLines(letterheadNames, details);
  const names = letterheadNames.filter((line) => !outlierLines.includes(line));

  const pageWidth =
    Math.max(...cells.map((cell) => cell.right)) -
    Math.min(...cells.map((cell) => cell.left));
  return {
    isWidePage: pageWidth > MAX_RECEIPT_WIDTH * medianHeight,
    names,
    outlierLines,
    firstNameY: findTopY(names),
    letterheadEndY,
    datelineY: findTopY(
      lines.filter(
        ({ cell }) => isLetter && findDates(cell.numericText).length > 0,
      ),
    ),
    signatures: cells
      .filter(({ text }) => hasWebAddress(text) || hasIntroduction(text))
      .map(({ centerY, words }) => ({ centerY, letters: words.join('') })),
  };
}
