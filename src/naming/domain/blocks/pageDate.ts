import * as v from 'valibot';

import {
  dateFormatSchema,
  formatDateExample,
  formatDateTime,
} from '../dateFormats';
import { createBaseEntries, defineBlock } from './blockDefinition';
import { renderPageField } from './renderPageField';

/** `value` is the fallback text. */
export const pageDateBlock = defineBlock({
  label: 'Date on page',
  schema: v.object({
    ...createBaseEntries('pageDate', 'undated'),
    dateFormat: dateFormatSchema,
  }),
  pageField: 'date',
  describeBlock: (block) => `Like ${formatDateExample(block.dateFormat)}`,
  createRenderer:
    (block) =>
    ({ source }) =>
      renderPageField(source.pageFields, 'date', block.value, (date) =>
        formatDateTime(date, block.dateFormat),
      ),
});
