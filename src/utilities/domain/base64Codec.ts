// btoa and atob handle one byte per character. escape and unescape convert
// that form to and from percent-encoded UTF-8 in native code, whereas the
// phone's TextDecoder is a JavaScript loop.
import { UserFacingError } from '@/lib/errors';

import { encodeUrlText } from './urlCodec';

const GROUP_LENGTH = 4;
const INVALID_CHARACTER_PATTERN = /[^A-Za-z\d+/_-]/u;

function describeCharacter(character: string): string {
  return /\p{C}/u.test(character) ? 'An invisible character' : `“${character}”`;
}

function validateDigits(digits: string): void {
  const invalidCharacter = INVALID_CHARACTER_PATTERN.exec(digits)?.[0];
  if (invalidCharacter === '=') {
    throw new UserFacingError(
      '“=” can only appear at the end of Base64, once or twice.',
    );
  }
  if (invalidCharacter) {
    throw new UserFacingError(
      `${describeCharacter(invalidCharacter)} is not part of Base64, which uses A–Z, a–z, 0–9, + and /.`,
    );
  }
  if (digits.length % GROUP_LENGTH === 1) {
    throw new UserFacingError(
      'This Base64 is cut off or has one character too many.',
    );
  }
}

/** Returns padded Base64 in the standard alphabet, without whitespace. */
function normalizeBase64(text: string): string {
  const digits = text.replace(/\s+/g, '').replace(/==?$/, '');
  validateDigits(digits);
  const paddedLength = Math.ceil(digits.length / GROUP_LENGTH) * GROUP_LENGTH;
  return digits
    .replaceAll('-', '+')
    .replaceAll('_', '/')
    .padEnd(paddedLength, '=');
}

export function encodeBase64Text(text: string): string {
  return btoa(unescape(encodeUrlText(text)));
}

export function decodeBase64Text(text: string): string {
  const byteString = atob(normalizeBase64(text));
  try {
    return decodeURIComponent(escape(byteString));
  } catch {
    throw new UserFacingError(
      'This is valid Base64, but its bytes are not text. It may hold an image or another file, or be cut off.',
    );
  }
}
