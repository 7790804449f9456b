import * as v from 'valibot';

import type { RecordSchema } from '@/lib/storedRecords';

import type { RenameBlock, RenameRule } from '../types';
import { BLOCK_TYPES, getBlockDefinition } from './blockDefinitions';
import { renumberBlocks } from './rules';

export const blocksSchema: RecordSchema<RenameBlock[]> = v.pipe(
  v.array(v.union(BLOCK_TYPES.map((type) => getBlockDefinition(type).schema))),
  v.sortItems((first, second) => first.order - second.order),
  v.transform(renumberBlocks),
);

export function hasSimpleShape(blocks: RenameBlock[]): boolean {
  return blocks.map((block) => block.type).join() === 'text,separator,counter';
}

export const ruleSchema: RecordSchema<RenameRule> = v.pipe(
  v.object({ mode: v.picklist(['simple', 'advanced']), blocks: blocksSchema }),
  v.check((rule) => rule.mode === 'advanced' || hasSimpleShape(rule.blocks)),
);
