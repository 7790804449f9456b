import * as v from 'valibot';

import { createBaseEntries, defineBlock } from './blockDefinition';
import { renderPageField } from './renderPageField';

/** `value` is the fallback text. */
export const pageTotalBlock = defineBlock({
  label: 'Total',
  schema: v.object(createBaseEntries('pageTotal', 'no total')),
  pageField: 'total',
  describeBlock: () => 'The amount to pay, like 23.80',
  createRenderer:
    (block) =>
    ({ source }) =>
      renderPageField(source.pageFields, 'total', block.value),
});
