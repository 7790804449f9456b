import type { ParsedFieldValue } from '../types';
import { CURRENCY, replaceInfixCurrency } from './currency';
import { formatCents } from './formatCents';

const MAX_INTEGER_DIGIT_COUNT = 12;

/** A dollar sign can have a country, as in "us$". */
const CURRENCY_AFFIX = String.raw`(?:[a-z]{1,2}\$|${CURRENCY})`;
const CURRENCY_AFFIX_PATTERN = new RegExp(
  `^${CURRENCY_AFFIX} ?| ?${CURRENCY_AFFIX}$`,
  'g',
);

/** Groups of two digits cover the Indian style, 1,23,456. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;

export function parseTypedTotal(foldedText: string): ParsedFieldValue {
  const text = replaceInfixCurrency(foldedText)
    .replace(CURRENCY_AFFIX_PATTERN, '')

    .replace(/ ?([.,]) ?/g, '$1')
    // "12,-" and "12." are whole amounts.
    .replace(/[.,]-{0,2}$/, '');
  if (/^[-(].*\d|\d-$/.test(text)) {
    return { error: 'A total can’t be negative. Write it like 23.80.' };
  }
  if (!/^[\d.,' ]*\d$/.test(text)) {
    return { error: 'That doesn’t look like an amount. Write it like 23.80.' };
  }
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return {
      error: `${text} could mean thousands or decimals. Write ${text.replace(/\D/, '')} or ${text.slice(0, -1)}.`,
    };
  }

  const [decimalPart = '', decimalMark, fraction = ''] =
    /([.,])(\d{1,2})$/.exec(text) ?? [];
  const integerPart = text.slice(0, text.length - decimalPart.length);
  const groupSeparator = GROUPED_INTEGER_PATTERN.exec(integerPart)?.[1];
  if (
    /\D/.test(integerPart) &&
    (!groupSeparator || groupSeparator === decimalMark)
  ) {
    return {
      error: /[.,]\d{3,}$/.test(text)
        ? 'Use at most two decimals, like 23.80.'
        : 'A separator is out of place. Write it like 1234.50.',
    };
  }
  const integerDigits = integerPart.replace(/\D/g, '');
  if (integerDigits.length > MAX_INTEGER_DIGIT_COUNT) {
    return { error: 'That amount is too large.' };
  }
  return {
    value: formatCents(Number(integerDigits + fraction.padEnd(2, '0'))),
  };
}
