import type { DateOrder } from '@/reading/types';

import { getMonthNumber } from './dateVocabulary';

/** `loose` has missing or mixed separators, so it may be a product code. */
export type DateFormat = 'named' | 'yearFirst' | 'dotted' | 'numeric' | 'loose';

export interface ParsedDate {
  format: DateFormat;
  /** The ISO date under each order. They are equal unless it is ambiguous. */
  readings: Record<DateOrder, string>;
  /** Set when only one order is valid, as in 25/03/2026. */
  provenOrder?: DateOrder;
}

/** Two-digit years from this value on are in the 1900s, as in POSIX. */
const CENTURY_PIVOT = 69;

function formatIsoDate(
  yearText: string,
  monthText: string,
  dayText: string,
): string | null {
  let year = Number(yearText);
  if (yearText.length === 2) year += year >= CENTURY_PIVOT ? 1900 : 2000;
  const monthIndex = (getMonthNumber(monthText) ?? Number(monthText)) - 1;
  const day = Number(dayText);
  const date = new Date(Date.UTC(year, monthIndex, day));
  const isValid =
    date.getUTCMonth() === monthIndex && date.getUTCDate() === day;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

/** `month` is a number or a name. Returns null for a nonexistent date. */
export function parseFixedOrder(
  format: DateFormat,
  year: string,
  month: string,
  day: string,
): ParsedDate | null {
  const date = formatIsoDate(year, month, day);
  if (!date) return null;
  return { format, readings: { dayFirst: date, monthFirst: date } };
}

/** `first` and `second` are the day and the month, in an unknown order. */
export function parseEitherOrder(
  format: DateFormat,
  first: string,
  second: string,
  year: string,
): ParsedDate | null {
  const dayFirst = formatIsoDate(year, second, first);
  const monthFirst = formatIsoDate(year, first, second);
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

export function isAmbiguousDate({ readings }: ParsedDate): boolean {
  return readings.dayFirst !== readings.monthFirst;
}

/** Countries that write dates with periods put the day first. */
export function getConventionalOrder({
  format,
}: ParsedDate): DateOrder | undefined {
  return format === 'dotted' ? 'dayFirst' : undefined;
}
