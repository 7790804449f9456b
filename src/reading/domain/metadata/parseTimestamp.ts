export interface Timestamp {
  /** `YYYY-MM-DDTHH:mm:ss` */
  dateTime: string;
  subSeconds: number;
}

// Cameras vary the separators and pad with spaces. XMP may omit the time.
const DATE_PATTERN = /^\s*([1-9]\d{3})[-:/.] ?(\d\d?)[-:/.] ?(\d\d?)(?!\d)/;
const COMPACT_DATE_PATTERN = /^\s*((?:19|20)\d\d)(\d\d)(\d\d)/;
const TIME_PATTERN =
  /^[T: ]+(\d\d?)[:.] ?(\d\d?)(?:[:.] ?(\d\d?)(?:\.(\d+))?)?/;
const COMPACT_TIME_PATTERN = /^[T_ ]?(\d\d)-?(\d\d)-?(\d\d)/;

// More digits could round up to a whole second.
const FRACTION_PATTERN = /^\d{1,9}/;

function isValidDateTime(dateTime: string): boolean {
  // An engine either rejects a day such as February 30 or rolls it over.
  const date = new Date(`${dateTime}Z`);
  return (
    !Number.isNaN(date.getTime()) && date.toISOString().startsWith(dateTime)
  );
}

function joinFields(fields: string[], separator: string): string {
  return fields.map((field) => field.padStart(2, '0')).join(separator);
}

/**
 * Parses an EXIF or XMP date and ignores its time zone. Returns null for a
 * zeroed, blank or impossible date.
 */
export function parseTimestamp(
  text: string,
  subSecondText = '',
): Timestamp | null {
  const dateMatch = DATE_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text);
  if (!dateMatch) return null;

  const [dateText, ...dateFields] = dateMatch;
  const timeText = text.slice(dateText.length);
  const [, hour = '0', minute = '0', second = '0', fraction = subSecondText] =
    TIME_PATTERN.exec(timeText) ?? COMPACT_TIME_PATTERN.exec(timeText) ?? [];
  const dateTime = `${joinFields(dateFields, '-')}T${joinFields([hour, minute, second], ':')}`;
  if (!isValidDateTime(dateTime)) return null;

  const fractionDigits = FRACTION_PATTERN.exec(fraction)?.[0] ?? '0';
  return { dateTime, subSeconds: Number(`0.${fractionDigits}`) };
}
