import { arrayAsString } from 'pdf-lib/cjs';

import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import { findTokenEnd, hasKeywordAt, skipWhitespace } from '../parsing/syntax';

const SLASH = 0x2f;
const NAMES_PER_CHECKPOINT = 500;

/** Maps each name to whether it may be the operand of `Do`, which draws an XObject. */
export type ContentNames = Map<string, boolean>;

/** Finds every name in a decoded content stream, without parsing operators. */
export async function findContentNames(
  content: Uint8Array,
  signal: AbortSignal,
): Promise<ContentNames> {
  const names: ContentNames = new Map();
  let offset = content.indexOf(SLASH);
  for (let nameCount = 0; offset >= 0; nameCount++) {
    if (nameCount % NAMES_PER_CHECKPOINT === 0)
      await yieldAndCheckCancellation(signal);
    const end = findTokenEnd(content, offset + 1);
    const name = arrayAsString(content.subarray(offset + 1, end));
    const nextOffset = skipWhitespace(content, end);
    // The operator may also follow a comment, or begin the page's next stream.
    const mayBeXObject =
      hasKeywordAt(content, 'Do', nextOffset) ||
      hasKeywordAt(content, '%', nextOffset) ||
      nextOffset === content.length;
    if (!names.get(name)) names.set(name, mayBeXObject);
    offset = content.indexOf(SLASH, end);
  }
  return names;
}
