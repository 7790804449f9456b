import { areAligned } from '../layout/cellGeometry';
import type { Cell } from '../types';
import {
  isPlausibleName,
  parseTitleLine,
  type TitleLine,
} from './parseTitleLine';

/** A conjunction or an unclosed parenthesis at the end of a line. */
const TRAILING_CONNECTOR_PATTERN =
  /(?:&| and| of| und| et| de| y|\([^)\d]{1,30})$/i;
const LEADING_CONNECTOR_PATTERN = /^(?:&|and |und )/i;

const MIN_SAME_FONT_RATIO = 0.8;

/** A longer line in large type is a whole name. */
const MAX_LOGO_LINE_WORD_COUNT = 2;

/** Character width is steadier than box height, which depends on descenders. */
function haveSameFontSize(first: Cell, second: Cell): boolean {
  const widths = [first, second].map(
    (cell) => (cell.right - cell.left) / cell.text.length,
  );
  return Math.min(...widths) / Math.max(...widths) >= MIN_SAME_FONT_RATIO;
}

function continuesLogo(upper: TitleLine, lower: TitleLine): boolean {
  return (
    upper.isProminent &&
    lower.isProminent &&
    lower.cell.words.length <= MAX_LOGO_LINE_WORD_COUNT &&
    areAligned(upper.cell, lower.cell)
  );
}

function continuesName(upper: TitleLine, lower: TitleLine): boolean {
  if (!isPlausibleName(upper) || lower.kind !== 'name' || lower.isSentence) {
    return false;
  }
  if (
    TRAILING_CONNECTOR_PATTERN.test(upper.cell.text) ||
    LEADING_CONNECTOR_PATTERN.test(lower.cell.text)
  ) {
    return true;
  }
  if (lower.cell.words[0] === 'the') return false;
  // "Trading Ltd" and "(North) Ltd" are not names by themselves.
  const isGeneric =
    lower.distinctiveWords.length === 0 && !/\d/.test(lower.name);
  if (lower.hasLegalForm && isGeneric) return true;
  if (upper.hasLegalForm || !haveSameFontSize(upper.cell, lower.cell)) {
    return false;
  }
  if (isGeneric) return lower.hasTradeWord && !lower.cell.text.startsWith('(');

  if (upper.distinctiveWords.includes(lower.distinctiveWords[0])) return false;
  if (!lower.hasLegalForm) return continuesLogo(upper, lower);

  // A wrapped name fills its first line. A brand above its company does not.
  return (
    lower.distinctiveWords.length === 1 &&
    upper.name.length + lower.distinctiveWords[0].length >=
      lower.cell.text.length
  );
}

/** A line such as "Restaurant" above the restaurant's own name. */
function isTradePrefix(upper: TitleLine, lower: TitleLine): boolean {
  const isBareTrade = upper.hasTradeWord && upper.distinctiveWords.length === 0;
  return (
    isBareTrade &&
    isPlausibleName(upper) &&
    isPlausibleName(lower) &&
    !upper.hasLegalForm &&
    !lower.hasTradeWord
  );
}

function joinLines(upper: TitleLine, lower: TitleLine): TitleLine {
  const text = `${upper.cell.text} ${lower.cell.text}`;
  return parseTitleLine({ ...upper.cell, text }, upper.isProminent);
}

/** Joins the lines of each name that spans several lines of `paragraph`. */
export function mergeWrappedNames(paragraph: TitleLine[]): TitleLine[] {
  const merged: TitleLine[] = [];
  paragraph.forEach((line, index) => {
    const isContinuation =
      (index > 0 && continuesName(paragraph[index - 1], line)) ||
      (index === 1 && isTradePrefix(paragraph[0], line));
    if (isContinuation) {
      merged[merged.length - 1] = joinLines(merged[merged.length - 1], line);
    } else {
      merged.push(line);
    }
  });
  return merged;
}
