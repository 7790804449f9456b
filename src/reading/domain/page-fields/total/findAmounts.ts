import { CURRENCY, replaceInfixCurrency } from './currency';

interface ParsedAmount {
  /** The absolute value. */
  cents: number;
  /** False when the digits may be a count or a damaged amount. */
  isWellFormed: boolean;
  /** Another reading, if OCR dropped the decimal point or inserted a space. */
  alternativeCents?: number;
}

export interface AmountMatch extends ParsedAmount {
  isNegative: boolean;
  /** Character offsets; `end` is exclusive. */
  start: number;
  end: number;
}

/** A number with up to `CONTEXT_LENGTH` characters on each side. */
interface NumberToken {
  prefix: string;
  text: string;
  suffix: string;
}

const CONTEXT_LENGTH = 8;

const CURRENCY_PREFIX_PATTERN = new RegExp(`${CURRENCY} ?$`);
const CURRENCY_SUFFIX_PATTERN = new RegExp(
  `^(?:[.,]-| ?${CURRENCY}(?! ?[\\d/]))`,
);
const MINUS_PREFIX_PATTERN = new RegExp(`(?<!-)-(?:${CURRENCY} ?)?$`);

/** A space groups thousands only before a decimal comma or a currency. */
const SPACED_THOUSANDS = String.raw`\d{1,3}(?: \d{3}){1,3}(?=,\d| ?${CURRENCY})`;
const INTEGER = String.raw`(?:\d{1,3}(?:(?:[.,] ?|')\d{3}){1,3}|${SPACED_THOUSANDS}|\d{1,9})`;
const DECIMAL = String.raw`${INTEGER} ?[.,] ?\d\d(?![.,/:]?\d)`;

/** Consumes dates, times and percentages whole, so no part of one matches. */
const NUMBER_PATTERN = new RegExp(
  String.raw`(?:${DECIMAL}|${SPACED_THOUSANDS}|\d+(?:[.,'/:]\d+)*)(?: ?%)?`,
  'g',
);
const DECIMAL_PATTERN = new RegExp(`^${DECIMAL}$`);
const INTEGER_PATTERN = /^(?:\d{1,3}(?:[.,' ]\d{3}){1,3}|\d{1,6})$/;
const YEAR_PATTERN = /^(?:19|20)\d\d$/;

function parseDigits(text: string): number {
  return Number(text.replace(/\D/g, ''));
}

/** Reads "2 3.80" as 2380. Undefined when no digits precede the token. */
function joinDetachedDigits({ prefix, text }: NumberToken): number | undefined {
  const detachedDigits = /(?<![\d.,/])\d{1,3} $/.exec(prefix)?.[0];
  return detachedDigits ? parseDigits(detachedDigits + text) : undefined;
}

/** "23.80", "1.234,50", "23. 80" or ".05". */
function parseDecimal(token: NumberToken): ParsedAmount | null {
  const isFractionOnly =
    /^\d\d$/.test(token.text) && /(?:^|[ ($-])\.$/.test(token.prefix);
  if (!isFractionOnly && !DECIMAL_PATTERN.test(token.text)) return null;
  return {
    cents: parseDigits(token.text),
    isWellFormed: true,
    alternativeCents: joinDetachedDigits(token),
  };
}

/** "23.8", "23.8 0", "1.23450" or "23 80" at the end of a line. */
function parseDamagedDecimal(token: NumberToken): ParsedAmount | null {
  const { text, suffix } = token;
  let cents: number | undefined;
  if (/^\d{1,6}[.,]\d$/.test(text) && /^(?: \d)?\W*$/.test(suffix)) {
    cents = parseDigits(text) * 10 + parseDigits(suffix);
  } else if (/^\d{1,3}[.,]\d{5}$/.test(text)) {
    cents = parseDigits(text);
  } else if (/^\d\d$/.test(text) && /^\W*$/.test(suffix)) {
    cents = joinDetachedDigits(token);
  }
  return cents === undefined ? null : { cents, isWellFormed: false };
}

/** "$1,200", "45 €", "45,-", or a bare number at the end of a line. */
function parseWholeAmount({
  prefix,
  text,
  suffix,
}: NumberToken): ParsedAmount | null {
  if (!INTEGER_PATTERN.test(text) || /^ \d/.test(suffix)) return null;
  const hasCurrency =
    CURRENCY_PREFIX_PATTERN.test(prefix) ||
    CURRENCY_SUFFIX_PATTERN.test(suffix);
  const isBare =
    suffix === '' && /(?:^|[ :])$/.test(prefix) && !YEAR_PATTERN.test(text);
  if (!hasCurrency && !isBare) return null;
  return {
    cents: parseDigits(text) * 100,
    isWellFormed: hasCurrency,
    alternativeCents: /^\d{3,}$/.test(text) ? Number(text) : undefined,
  };
}

/** "-12.00", "12.00-", "(12.00)" or "12.00 CR". */
function isNegativeAmount({ prefix, suffix }: NumberToken): boolean {
  const isParenthesized = /\(\p{Sc}?$/u.test(prefix) && suffix.startsWith(')');
  return (
    MINUS_PREFIX_PATTERN.test(prefix) ||
    /^(?:-| ?cr)$/.test(suffix) ||
    isParenthesized
  );
}

/** Returns the money amounts in `foldedText`, from left to right. */
export function findAmounts(foldedText: string): AmountMatch[] {
  const text = replaceInfixCurrency(foldedText);
  const amounts: AmountMatch[] = [];
  let match: RegExpExecArray | null;
  while ((match = NUMBER_PATTERN.exec(text))) {
    const start = match.index;
    const end = NUMBER_PATTERN.lastIndex;
    const token = {
      prefix: text.slice(Math.max(0, start - CONTEXT_LENGTH), start),
      text: match[0],
      suffix: text.slice(end, end + CONTEXT_LENGTH),
    };
    const amount =
      parseDecimal(token) ??
      parseDamagedDecimal(token) ??
      parseWholeAmount(token);
    if (!amount) continue;
    amounts.push({
      ...amount,
      isNegative: isNegativeAmount(token),
      start,
      end,
    });
  }
  return amounts;
}
