import { UserFacingError } from '@/lib/errors';

const INCOMPLETE_ESCAPE_PATTERN = /%(?![\dA-Fa-f]{2})\S{0,2}/u;

export function encodeUrlText(text: string): string {
  try {
    return encodeURIComponent(text);
  } catch {
    // Only an unpaired surrogate has no UTF-8 encoding.
    throw new UserFacingError(
      'The text contains half of an emoji or another broken character. Delete it and try again.',
    );
  }
}

/** A plus sign stays a plus sign: only form data uses it for a space. */
export function decodeUrlText(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    const incompleteEscape = INCOMPLETE_ESCAPE_PATTERN.exec(text)?.[0];
    throw new UserFacingError(
      incompleteEscape
        ? `“${incompleteEscape}” is not a complete code. A % must be followed by two hex digits, as in %20. A percent sign itself is written %25.`
        : 'The % codes are not UTF-8 text. A character may be cut off, or use an older encoding.',
    );
  }
}
