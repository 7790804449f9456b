import { DATE_SYNTAXES } from './dateSyntaxes';
import type { ParsedDate } from './parseDateParts';

export interface DateMatch extends ParsedDate {
  /** Character offsets; `end` is exclusive. */
  start: number;
  end: number;
}

/** Each syntax matches one of these, and most lines match none. */
const DATE_HINT_PATTERNS = [
  // A full year.
  /(?:19|20)\d\d/,
  // A number between two separators.
  /[./-] ?\d\d? ?[./-]/,
  // Room for a month name between a day and a year.
  /\d\D{3,22}\d\d(?![.,]\d)/,
  // The end of "Mar 14, 26".
  /[,'/-] ?\d\d/,
];

/** Returns the valid calendar dates in `foldedText`, from left to right. */
export function findDates(foldedText: string): DateMatch[] {
  const dates: DateMatch[] = [];
  if (!DATE_HINT_PATTERNS.some((hint) => hint.test(foldedText))) return dates;
  for (const { pattern, parseGroups } of DATE_SYNTAXES) {
    let match: RegExpExecArray | null;
    while ((match = pattern.exec(foldedText))) {
      const start = match.index;
      const end = pattern.lastIndex;
      const overlaps = dates.some(
        (date) => date.start < end && start < date.end,
      );
      const parsedDate = overlaps ? null : parseGroups(match.slice(1));
      if (parsedDate) {
        dates.push({ ...parsedDate, start, end });
      } else {
        // A valid date can start inside a rejected match.
        pattern.lastIndex = start + 1;
      }
    }
  }
  return dates.sort((first, second) => first.start - second.start);
}
