import * as v from 'valibot';

import { SEPARATOR_OPTIONS } from '@/preferences/domain/settings';

import { createBaseEntries, defineBlock } from './blockDefinition';

export const separatorBlock = defineBlock({
  label: 'Separator',
  schema: v.object(createBaseEntries('separator', '_')),
  describeBlock: ({ value }) =>
    SEPARATOR_OPTIONS.find((option) => option.value === value)?.label ?? value,
  createRenderer: (block) => () => ({ text: block.value }),
});
