import * as v from 'valibot';

import { createBaseEntries, defineBlock } from './blockDefinition';

export const textBlock = defineBlock({
  label: 'Text',
  schema: v.object(createBaseEntries('text')),
  describeBlock: (block) => block.value || 'Empty',
  createRenderer: (block) => () => ({ text: block.value }),
});
