import type { TitleLine } from './parseTitleLine';
import { areAligned } from '../layout/cellGeometry';

/** A line with more words than this around a name is a slogan. */
const MAX_EXTRA_WORD_COUNT = 2;

/** OCR reads part of a logo, such as "Lark" above "Larkspur Diner". */
function isFragmentOf(line: TitleLine, other: TitleLine): boolean {
  return (
    other.name.length > line.name.length &&
    other.name.toLowerCase().includes(line.name.toLowerCase()) &&
    other.distinctiveWords.length <=
      line.distinctiveWords.length + MAX_EXTRA_WORD_COUNT
  );
}

/** A note or a stamp lies above the printed name and out of line with it. */
function isNoteAbove(
  line: TitleLine,
  other: TitleLine,
  details: TitleLine[],
): boolean {
  return (
    line.cell.centerY < other.cell.centerY - other.cell.height / 2 &&
    !areAligned(line.cell, other.cell) &&
    details.some((detail) => areAligned(other.cell, detail.cell))
  );
}

/** Returns the logo fragments, notes and stamps among a letterhead's `names`. */
export function findOutlierLines(
  names: TitleLine[],
  details: TitleLine[],
): TitleLine[] {
  return names.filter(
    (line) =>
      !line.hasTradeWord &&
      !line.hasLegalForm &&
      names.some(
        (other) =>
          isFragmentOf(line, other) || isNoteAbove(line, other, details),
      ),
  );
}
