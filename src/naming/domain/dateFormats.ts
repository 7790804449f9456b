import * as v from 'valibot';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);
const MILLISECONDS_PER_MINUTE = 60_000;

export const DATE_FORMATS = [
  'YYYY-MM-DD',
  'YYYYMMDD',
  'DD-MM-YYYY',
  'MM-DD-YYYY',
  'DD MMM YYYY',
  'YYYY-MM',
  'YYYY',
] as const;

export const DATE_TIME_FORMATS = [
  ...DATE_FORMATS,
  'YYYY-MM-DD_hh-mm-ss',
  'YYYYMMDD_hhmmss',
  'hh-mm-ss',
] as const;

export type DateFormat = (typeof DATE_TIME_FORMATS)[number];

export const dateFormatSchema = v.optional(
  v.picklist(DATE_TIME_FORMATS),
  'YYYY-MM-DD',
);

/** `dateTime` is `YYYY-MM-DD[THH:mm:ss]`. Slicing it involves no time zone. */
export function formatDateTime(dateTime: string, format: DateFormat): string {
  const [YYYY, MM, DD, hh = '00', mm = '00', ss = '00'] =
    dateTime.split(/[-T:]/);
  const values: Record<string, string> = {
    YYYY,
    MMM: MONTH_NAMES[Number(MM) - 1],
    MM,
    DD,
    hh,
    mm,
    ss,
  };
  return format.replace(/YYYY|MMM?|DD|hh|mm|ss/g, (token) => values[token]);
}

/** A day above 12 keeps day-first and month-first examples distinguishable. */
export function formatDateExample(format: DateFormat): string {
  return formatDateTime('2026-05-21T14:02:09', format);
}

/** Computed in UTC, which has no daylight saving gaps. */
export function shiftDateTime(dateTime: string, shiftMinutes: number): string {
  const timestamp =
    Date.parse(`${dateTime}Z`) + shiftMinutes * MILLISECONDS_PER_MINUTE;
  return new Date(timestamp).toISOString().slice(0, -'.000Z'.length);
}

/** The device's wall clock as `YYYY-MM-DDTHH:mm:ss`. */
export function getLocalDateTime(date: Date): string {
  return shiftDateTime(
    date.toISOString().slice(0, -1),
    -date.getTimezoneOffset(),
  );
}
