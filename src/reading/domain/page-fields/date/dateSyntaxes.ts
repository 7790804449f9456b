import {
  type DateFormat,
  type ParsedDate,
  parseEitherOrder,
  parseFixedOrder,
} from './parseDateParts';

interface DateSyntax {
  pattern: RegExp;
  parseGroups(groups: string[]): ParsedDate | null;
}

const PATTERN_FRAGMENTS: Record<string, RegExp> = {
  start: /(?<!\d|\d[./])/,
  end: /(?!\d|[.,:/]\d)/,
  // OCR can drop the space between a date and a time.
  endOrTime: /(?:(?!\d|[.:/]\d)|(?=\d\d:\d\d))/,
  wordBoundary: /\b/,
  number: /(\d{1,2})/,
  paddedNumber: /(\d\d|\b\d\b)/,
  ordinalDay: /(\d{1,2})(?!\d)(?:st|nd|rd|th|er|o(?= )|°)?/,
  monthName: /([a-z]{3,10})/,
  year: /((?:19|20)?\d\d)/,
  fullYear: /((?:19|20)\d\d)/,
  // Without punctuation, "Mar 26 12" is more likely a year and an hour.
  punctuatedYear: /((?:19|20)\d\d|(?<=[,'/-] ?)\d\d)/,
  separator: / ?([./-]) ?/,
  looseSeparator: /[ .,/_-]{0,2}/,
  gap: /[ .,/'-]{0,3}/,
  time: / \d\d:\d\d(?::\d\d)? (?:[a-z]{2,4} )?/,
  preposition: /(?:of |del? )?/,
  noFollowingYear: /(?!,? \d{4})/,
};

/** `template` is a space-separated sequence of `PATTERN_FRAGMENTS` keys. */
function defineSyntax(
  template: string,
  parseGroups: DateSyntax['parseGroups'],
): DateSyntax {
  const sources = template
    .split(' ')
    .map((name) => PATTERN_FRAGMENTS[name].source);
  return { pattern: new RegExp(sources.join(''), 'g'), parseGroups };
}

function getNumericFormat(
  separator: string,
  nextSeparator: string,
): DateFormat {
  if (separator !== nextSeparator) return 'loose';
  return separator === '.' ? 'dotted' : 'numeric';
}

/** In order of precedence where matches overlap. */
export const DATE_SYNTAXES = [
  // 2026-03-14
  defineSyntax(
    'start fullYear separator number separator number endOrTime',
    ([year, separator, month, nextSeparator, day]) =>
      separator === nextSeparator
        ? parseFixedOrder('yearFirst', year, month, day)
        : null,
  ),
  // 14/03/2026, 3-14-26, 14.03.26
  defineSyntax(
    'start number separator number separator year endOrTime',
    ([first, separator, second, nextSeparator, year]) => {
      const format = getNumericFormat(separator, nextSeparator);
      // "2 - 10.25" is a quantity and a price.
      if (format === 'loose' && year.length === 2) return null;
      return parseEitherOrder(format, first, second, year);
    },
  ),
  // 2026-Mar-14
  defineSyntax(
    'start fullYear gap monthName gap number end noFollowingYear',
    ([year, month, day]) => parseFixedOrder('named', year, month, day),
  ),
  // March 14th, 2026
  defineSyntax(
    'wordBoundary monthName gap ordinalDay gap punctuatedYear end',
    ([month, day, year]) => parseFixedOrder('named', year, month, day),
  ),
  // Sat Mar 14 08:41:00 2026
  defineSyntax(
    'wordBoundary monthName gap number time fullYear end',
    ([month, day, year]) => parseFixedOrder('named', year, month, day),
  ),
  // 14. März 2026, 14 de marzo de 2026, 14MAR26
  defineSyntax(
    'start ordinalDay gap preposition monthName gap preposition year end',
    ([day, month, year]) => parseFixedOrder('named', year, month, day),
  ),
  // 20260314
  defineSyntax(
    'wordBoundary start fullYear looseSeparator paddedNumber looseSeparator paddedNumber wordBoundary end',
    ([year, month, day]) => parseFixedOrder('loose', year, month, day),
  ),
  // 14 03 2026, 14032026, 14,03.2026
  defineSyntax(
    'wordBoundary start paddedNumber looseSeparator paddedNumber looseSeparator fullYear wordBoundary end',
    ([first, second, year]) => parseEitherOrder('loose', first, second, year),
  ),
];
