import type { PageFieldName } from '@/naming/pageFieldTypes';
import type { DateOrder } from '@/reading/types';

import { parseTypedDate } from './date/parseTypedDate';
import { foldText, normalizeText } from './text/normalizeText';
import { parseTypedTotal } from './total/parseTypedTotal';
import type { ParsedFieldValue } from './types';

const MAX_TEXT_LENGTH = 100;

/** Converts a user's correction to the format of `PageField.value`. */
export function parseTypedFieldValue(
  fieldName: PageFieldName,
  text: string,
  dateOrder: DateOrder,
): ParsedFieldValue {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return { error: `Type a ${fieldName} first.` };
  if (normalizedText.length > MAX_TEXT_LENGTH) {
    return {
      error: `That is too long. Use ${MAX_TEXT_LENGTH} characters or fewer.`,
    };
  }
  switch (fieldName) {
    case 'date':
      return parseTypedDate(foldText(normalizedText), dateOrder);
    case 'total':
      return parseTypedTotal(foldText(normalizedText));
    case 'title':
      return /[\p{L}\p{N}]/u.test(normalizedText)
        ? { value: normalizedText }
        : { error: 'A title needs at least one letter or number.' };
  }
}
