import type { DateOrder } from '@/reading/types';

import { getMonthNumber } from './dateVocabulary';

export interface DateMatch {
  /** The ISO date under each order. They are equal unless it is ambiguous. */
  readings: Record<DateOrder, string>;
  /** Set when only one order is valid, as in 25/03/2026. */
  provenOrder?: DateOrder;
  /** `loose` has missing or mixed separators, so it may be a product code. */
  format: 'named' | 'yearFirst' | 'dotted' | 'numeric' | 'loose';
  hasFullYear: boolean;
  start: number;
  end: number;
}

type ParsedDate = Pick<DateMatch, 'readings' | 'provenOrder' | 'format'>;

/** Two-digit years from this value on are in the 1900s, as in POSIX. */
const CENTURY_PIVOT = 69;

function formatIsoDate(yearText: string, month: number, day: number) {
  let year = Number(yearText);
  if (yearText.length === 2) year += year >= CENTURY_PIVOT ? 1900 : 2000;
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

function parseFixedOrder(
  format: DateMatch['format'],
  year: string,
  month: string,
  day: string,
): ParsedDate | null {
  const monthNumber =
    format === 'named' ? getMonthNumber(month) : Number(month);
  const date = monthNumber && formatIsoDate(year, monthNumber, Number(day));
  return date
    ? { format, readings: { dayFirst: date, monthFirst: date } }
    : null;
}

function parseEitherOrder(
  format: DateMatch['format'],
  first: string,
  second: string,
  year: string,
): ParsedDate | null {
  const dayFirst = formatIsoDate(year, Number(second), Number(first));
  const monthFirst = formatIsoDate(year, Number(first), Number(second));
  if (dayFirst && monthFirst) {
    return { format, readings: { dayFirst, monthFirst } };
  }
  const date = dayFirst ?? monthFirst;
  if (!date) return null;
  return {
    format,
    readings: { dayFirst: date, monthFirst: date },
    provenOrder: dayFirst ? 'dayFirst' : 'monthFirst',
  };
}

function getNumericFormat(firstSeparator: string, secondSeparator: string) {
  if (firstSeparator !== secondSeparator) return 'loose';
  return firstSeparator === '.' ? 'dotted' : 'numeric';
}

const START = String.raw`(?<!\d|\d[./])`;
const END = String.raw`(?!\d|[.,:/]\d)`;
const NUMBER = String.raw`(\d{1,2})`;
const FULL_YEAR = String.raw`((?:19|20)\d\d)`;
const YEAR = String.raw`((?:19|20)?\d\d)`;
/** OCR can drop the space between a year and a time. */
const YEAR_END = String.raw`(?:${END}|(?=\d\d:\d\d))`;
const SEPARATOR = ' ?([./-]) ?';
const LOOSE_SEPARATOR = '[ .,/-]{0,2}';
const GAP = "[ .,/'-]{0,3}";
const DAY = `${NUMBER}(?:st|nd|rd|th|er|o(?= )|°)?`;
const MONTH_NAME = '([a-z]{3,10})';

interface DateSyntax {
  pattern: RegExp;
  parse(groups: string[]): ParsedDate | null;
}

const compilePattern = (...parts: string[]) => new RegExp(parts.join(''), 'g');

/** In order of precedence where matches overlap. */
const DATE_SYNTAXES: DateSyntax[] = [
  {
    // 2026-03-14
    pattern: compilePattern(
      `${START}${FULL_YEAR}${SEPARATOR}${NUMBER}`,
      ` ?\\2 ?${NUMBER}${END}`,
    ),
    parse: ([year, , month, day]) =>
      parseFixedOrder('yearFirst', year, month, day),
  },
  {
    // 14/03/2026, 3-14-26, 14.03.26
    pattern: compilePattern(
      `${START}${NUMBER}${SEPARATOR}${NUMBER}${SEPARATOR}${YEAR}${YEAR_END}`,
    ),
    parse: ([first, separator, second, nextSeparator, year]) =>
      parseEitherOrder(
        getNumericFormat(separator, nextSeparator),
        first,
        second,
        year,
      ),
  },
  {
    // 2026-Mar-14
    pattern: compilePattern(
      `${START}${FULL_YEAR}[ ./-]${MONTH_NAME}[ ./-]${NUMBER}${END}(?!,? \\d{4})`,
    ),
    parse: ([year, month, day]) => parseFixedOrder('named', year, month, day),
  },
  {
    // March 14th, 2026
    pattern: compilePattern(
      `\\b${MONTH_NAME}${GAP}${DAY}(?!\\d)${GAP}${YEAR}${END}`,
    ),
    parse: ([month, day, year]) => parseFixedOrder('named', year, month, day),
  },
  {
    // 14. März 2026, 14 de marzo de 2026, 14MAR26
    pattern: compilePattern(
      `${START}${DAY}${GAP}(?:of |de )?${MONTH_NAME}${GAP}(?:del? )?${YEAR}${END}`,
    ),
    parse: ([day, month, year]) => parseFixedOrder('named', year, month, day),
  },
  {
    // 20260314
    pattern: compilePattern(
      `\\b${START}${FULL_YEAR} ?(\\d\\d) ?(\\d\\d)\\b${END}`,
    ),
    parse: ([year, month, day]) => parseFixedOrder('loose', year, month, day),
  },
  {
    // 14 03 2026, 14032026, 14,03.2026
    pattern: compilePattern(
      `\\b${START}(\\d\\d|\\d\\b)${LOOSE_SEPARATOR}(\\d\\d|\\b\\d\\b)${LOOSE_SEPARATOR}${FULL_YEAR}\\b${END}`,
    ),
    parse: ([first, second, year]) =>
      parseEitherOrder('loose', first, second, year),
  },
];

/** Every syntax has a two-digit year, and a day or more digits near it. */
const POSSIBLE_DATE_PATTERN = /(?:19|20)\d\d|\d[^\d]{1,20}\d\d/;

/** Returns the valid calendar dates in `foldedText`, from left to right. */
export function findDates(foldedText: string): DateMatch[] {
  const dates: DateMatch[] = [];
  if (!POSSIBLE_DATE_PATTERN.test(foldedText)) return dates;
  for (const { pattern, parse } of DATE_SYNTAXES) {
    let match: RegExpExecArray | null;
    while ((match = pattern.exec(foldedText))) {
      const start = match.index;
      const end = pattern.lastIndex;
      const isTaken = dates.some(
        (date) => date.start < end && start < date.end,
      );
      const parsed = isTaken ? null : parse(match.slice(1));
      if (parsed) {
        dates.push({
          ...parsed,
          hasFullYear: /\d{4}/.test(match[0]),
          start,
          end,
        });
      } else {
        // A valid date can start inside a rejected match.
        pattern.lastIndex = start + 1;
      }
    }
  }
  return dates.sort((first, second) => first.start - second.start);
}

export function isAmbiguousDate({ readings }: DateMatch): boolean {
  return readings.dayFirst !== readings.monthFirst;
}
