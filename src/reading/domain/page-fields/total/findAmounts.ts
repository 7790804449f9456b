export interface AmountMatch {
  /** The absolute value. */
  cents: number;
  /** False when the digits may be a count or a damaged amount. */
  isWellFormed: boolean;
  /** Another reading, if OCR dropped the decimal point or inserted a space. */
  alternativeCents?: number;
  start: number;
  end: number;
}

const CURRENCY_CODES = 'eur euro euros usd gbp chf cad aud mxn myr rm'.split(
  ' ',
);

/** A pattern source that matches a currency sign or code in folded text. */
const CURRENCY = `(?:[$€£¥]|(?<![a-z])(?:${CURRENCY_CODES.join('|')})(?![a-z]))`;

/** A space groups thousands only before a decimal comma or a currency. */
const SPACED_THOUSANDS = String.raw`\d{1,3}(?: \d{3}){1,3}(?=,\d| ?${CURRENCY})`;

/** Consumes dates, times and percentages whole, so no part of one matches. */
const NUMBER_PATTERN = new RegExp(
  String.raw`(?:${SPACED_THOUSANDS}|\d+ ?[.,] ?\d\d(?![\d.,/:])|\d+)(?:[.,'/:]\d+)*(?: ?%)?`,
  'g',
);
const INTEGER = String.raw`(?:\d{1,3}(?:[.,' ]\d{3}){1,3}|\d{1,9})`;
const DECIMAL_PATTERN = new RegExp(String.raw`^${INTEGER} ?[.,] ?\d\d$`);
const INTEGER_PATTERN = new RegExp(`^${INTEGER}$`);
const CURRENCY_PREFIX_PATTERN = new RegExp(`${CURRENCY} ?$`);
const CURRENCY_SUFFIX_PATTERN = new RegExp(`^(?:[.,]-| ?${CURRENCY}(?! ?\\d))`);
const DETACHED_DIGITS_PATTERN = /(?<![\d.,/])(\d{1,3}) $/;
const CONTEXT_LENGTH = 8;
const MAX_BARE_DIGIT_COUNT = 5;

function parseDigits(text: string): number {
  return Number(text.replace(/\D/g, ''));
}

function parseAmount(
  token: string,
  prefix: string,
  suffix: string,
): Omit<AmountMatch, 'start' | 'end'> | null {
  const digits = parseDigits(token);
  const detachedDigits = DETACHED_DIGITS_PATTERN.exec(prefix)?.[1];
  const joinedDigits = detachedDigits
    ? parseDigits(detachedDigits + token)
    : undefined;
  if (DECIMAL_PATTERN.test(token)) {
    return {
      cents: digits,
      isWellFormed: true,
      alternativeCents: joinedDigits,
    };
  }
  if (/^\d{1,6}[.,]\d$/.test(token) && /^(?: \d)?\W*$/.test(suffix)) {
    // "23.8" or "23.8 0"
    return { cents: digits * 10 + parseDigits(suffix), isWellFormed: false };
  }
  if (!INTEGER_PATTERN.test(token) || /^ \d/.test(suffix)) return null;
  if (token.length === 2 && /(?:^|[ ($-]|rm)\.$/.test(prefix)) {
    // ".05"
    return { cents: digits, isWellFormed: true };
  }
  if (token.length === 2 && joinedDigits && /^\W*$/.test(suffix)) {
    // "23 80"
    return { cents: joinedDigits, isWellFormed: false };
  }
  const hasCurrency =
    CURRENCY_PREFIX_PATTERN.test(prefix) ||
    CURRENCY_SUFFIX_PATTERN.test(suffix);
  const isBare =
    suffix === '' &&
    token.length <= MAX_BARE_DIGIT_COUNT &&
    /(?:^|[ :])$/.test(prefix);
  if (!hasCurrency && !isBare) return null;
  return {
    cents: digits * 100,
    isWellFormed: hasCurrency,
    alternativeCents: /^\d{3,}$/.test(token) ? digits : undefined,
  };
}

/** Returns the money amounts in `foldedText`, from left to right. */
export function findAmounts(foldedText: string): AmountMatch[] {
  const amounts: AmountMatch[] = [];
  let match: RegExpExecArray | null;
  while ((match = NUMBER_PATTERN.exec(foldedText))) {
    const start = match.index;
    const end = NUMBER_PATTERN.lastIndex;
    const amount = parseAmount(
      match[0],
      foldedText.slice(Math.max(0, start - CONTEXT_LENGTH), start),
      foldedText.slice(end, end + CONTEXT_LENGTH),
    );
    if (amount) amounts.push({ ...amount, start, end });
  }
  return amounts;
}

export function formatCents(cents: number): string {
  return (cents / 100).toFixed(2);
}
