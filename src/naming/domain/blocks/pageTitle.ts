import * as v from 'valibot';

import { createBaseEntries, defineBlock } from './blockDefinition';
import { renderPageField } from './renderPageField';

/** `value` is the fallback text. */
export const pageTitleBlock = defineBlock({
  label: 'Title',
  schema: v.object(createBaseEntries('pageTitle', 'untitled')),
  pageField: 'title',
  describeBlock: () => 'The shop, sender or heading',
  createRenderer:
    (block) =>
    ({ source }) =>
      renderPageField(source.pageFields, 'title', block.value),
});
