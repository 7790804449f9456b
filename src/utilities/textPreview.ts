// Native text views take seconds to lay out a megabyte.
const MAX_DISPLAYED_LENGTH = 20_000;
const PREVIEW_LENGTH = 1000;

/** The start of `text` when it is too long to display, and otherwise null. */
export function getTextPreview(text: string): string | null {
  if (text.length <= MAX_DISPLAYED_LENGTH) return null;
  return `${text.slice(0, PREVIEW_LENGTH).replace(/\p{Cs}$/u, '')}…`;
}
