import { arrayAsString, typedArrayFor } from 'pdf-lib/cjs';

const WHITESPACE = '\0\t\n\f\r ';
const WHITESPACE_BYTES = new Set(typedArrayFor(WHITESPACE));
const TOKEN_END_BYTES = new Set(typedArrayFor(`${WHITESPACE}()<>[]{}/%`));
const LOOKBEHIND_BYTES = 24;

export function readTextBefore(bytes: Uint8Array, offset: number): string {
  const start = Math.max(0, offset - LOOKBEHIND_BYTES);
  return arrayAsString(bytes.subarray(start, offset));
}

export function skipWhitespace(bytes: Uint8Array, start: number): number {
  let offset = start;
  while (WHITESPACE_BYTES.has(bytes[offset])) offset++;
  return offset;
}

export function findTokenEnd(bytes: Uint8Array, start: number): number {
  let offset = start;
  while (offset < bytes.length && !TOKEN_END_BYTES.has(bytes[offset])) offset++;
  return offset;
}

export function hasKeywordAt(
  bytes: Uint8Array,
  keyword: string,
  offset: number,
): boolean {
  for (let index = 0; index < keyword.length; index++) {
    if (bytes[offset + index] !== keyword.charCodeAt(index)) return false;
  }
  return true;
}

/** Returns `bytes.length` when `keyword` does not occur at or after `start`. */
export function findKeyword(
  bytes: Uint8Array,
  keyword: string,
  start: number,
): number {
  // The native search looks for the last letter, the rarer one in PDF keywords.
  const lastIndex = keyword.length - 1;
  const lastByte = keyword.charCodeAt(lastIndex);
  let offset = bytes.indexOf(lastByte, start + lastIndex);
  while (offset >= 0 && !hasKeywordAt(bytes, keyword, offset - lastIndex)) {
    offset = bytes.indexOf(lastByte, offset + 1);
  }
  return offset < 0 ? bytes.length : offset - lastIndex;
}
