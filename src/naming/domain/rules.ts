import * as v from 'valibot';

import { createId } from '@/lib/createId';
import type { NamingDefaults } from '@/preferences/types';

import type {
  BlockOfType,
  BlockType,
  PageFieldName,
  PlannedName,
  RenameBlock,
} from '../types';
import { getBlockDefinition } from './blockDefinitions';

export function createBlock<Type extends BlockType>(
  type: Type,
  fields: Partial<Omit<BlockOfType<Type>, 'type'>> = {},
): BlockOfType<Type> {
  const { schema } = getBlockDefinition(type);
  return v.parse(schema, {
    id: createId(),
    type,
    ...fields,
  }) as BlockOfType<Type>;
}

export function createDefaultBlock(
  type: BlockType,
  { separator, padWidth }: NamingDefaults,
): RenameBlock {
  return createBlock(
    type,
    type === 'separator' ? { value: separator } : { padWidth },
  );
}

/** Makes each block's `order` equal to its index. */
export function renumberBlocks(blocks: RenameBlock[]): RenameBlock[] {
  return blocks.map((block, order) =>
    block.order === order ? block : { ...block, order },
  );
}

export function replaceBlock(
  blocks: RenameBlock[],
  replacement: RenameBlock,
): RenameBlock[] {
  return blocks.map((block) =>
    block.id === replacement.id ? replacement : block,
  );
}

export function appendCounter(
  blocks: RenameBlock[],
  defaults: NamingDefaults,
): RenameBlock[] {
  const types: BlockType[] =
    blocks.at(-1)?.type === 'separator'
      ? ['counter']
      : ['separator', 'counter'];
  return renumberBlocks([
    ...blocks,
    ...types.map((type) => createDefaultBlock(type, defaults)),
  ]);
}

export function createSimpleBlocks(
  prefix: string,
  defaults: NamingDefaults,
): RenameBlock[] {
  return appendCounter([createBlock('text', { value: prefix })], defaults);
}

/** The blocks whose counters and lists continue after `items`. */
export function advanceBlocks(
  blocks: RenameBlock[],
  items: PlannedName[],
): RenameBlock[] {
  const groupKeys = items.map((item) => item.groupKey);
  return blocks.map(
    (block) =>
      getBlockDefinition(block.type).advanceBlock?.(block, groupKeys) ?? block,
  );
}

/** Rules are stored without offsets, which belong to one series of batches. */
export function resetBlockOffsets(blocks: RenameBlock[]): RenameBlock[] {
  return blocks.map(
    (block) =>
      getBlockDefinition(block.type).resetBlockOffset?.(block) ?? block,
  );
}

export function getRequiredPageFields(blocks: RenameBlock[]): PageFieldName[] {
  return [
    ...new Set(
      blocks.flatMap((block) => getBlockDefinition(block.type).pageField ?? []),
    ),
  ];
}

export function removeBlock(
  blocks: RenameBlock[],
  blockId: string,
): RenameBlock[] {
  return blocks.filter((block) => block.id !== blockId);
}
