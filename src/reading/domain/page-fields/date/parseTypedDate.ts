import type { DateOrder } from '@/reading/types';

import type { ParsedFieldValue } from '../types';
import { getEnglishMonthName, getMonthNumber } from './dateVocabulary';
import { findDates } from './findDates';
import { getConventionalOrder, isAmbiguousDate } from './parseDateParts';

const EXAMPLE_DATE = '2026-03-14';

function formatLongDate(isoDate: string, dateOrder: DateOrder): string {
  const [year, month, day] = isoDate.split('-').map(Number);
  const monthName = getEnglishMonthName(month);
  return dateOrder === 'dayFirst'
    ? `${day} ${monthName} ${year}`
    : `${monthName} ${day}, ${year}`;
}

function describeInvalidDate(foldedText: string): string {
  const numbers: string[] = foldedText.match(/\d+/g) ?? [];
  const words: string[] = foldedText.match(/[a-z]{3,}/g) ?? [];
  const hasMonthName = words.some(getMonthNumber);
  const partCount = numbers.length + Number(hasMonthName);
  if (numbers.length === 2 && words.length === 1 && !hasMonthName) {
    return `“${words[0]}” isn’t a month.`;
  }
  if (partCount === 2) return 'A date needs a day, a month and a year.';
  if (partCount !== 3) return 'That doesn’t look like a date.';
  return numbers.some((number) => /^(?:19|20)\d\d$/.test(number))
    ? 'That date isn’t on the calendar.'
    : 'Check the day and month, and use a year with four digits.';
}

/** Rejects 03/04/2026 in every region, and 03.04.2026 in month-first ones. */
export function parseTypedDate(
  foldedText: string,
  dateOrder: DateOrder,
): ParsedFieldValue {
  const dates = findDates(foldedText);
  if (dates.length > 1) return { error: 'Type only one date.' };
  if (dates.length === 0) {
    const example = formatLongDate(EXAMPLE_DATE, dateOrder);
    return {
      error: `${describeInvalidDate(foldedText)} Write it like ${example} or ${EXAMPLE_DATE}.`,
    };
  }

  const [date] = dates;
  if (isAmbiguousDate(date) && getConventionalOrder(date) !== dateOrder) {
    const dayFirst = formatLongDate(date.readings.dayFirst, dateOrder);
    const monthFirst = formatLongDate(date.readings.monthFirst, dateOrder);
    return {
      error: `The day and month could be either way around. Write ${dayFirst} or ${monthFirst}.`,
    };
  }
  return { value: date.readings.dayFirst };
}
