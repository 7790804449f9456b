import type { BlockOutput } from './blockDefinition';
import type { PageFieldName, PageFields } from '../../pageFieldTypes';

export function renderPageField(
  pageFields: PageFields | undefined,
  fieldName: PageFieldName,
  fallbackText: string,
  formatValue: (value: string) => string = String,
): BlockOutput {
  if (!pageFields)
    return { text: `(${fieldName})`, error: 'This page has not been read yet' };
  const { value, isConfident } = pageFields[fieldName];
  if (value === null)
    return { text: fallbackText, warning: `No ${fieldName} found` };
  const text = formatValue(value);
  return isConfident ? { text } : { text, warning: `Check the ${fieldName}` };
}
