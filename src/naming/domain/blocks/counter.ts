import * as v from 'valibot';

import { formatCount } from '@/lib/format';
import { createIntegerSchema } from '@/lib/integerSchema';

import {
  COUNTER_START_RANGE,
  createBaseEntries,
  defineBlock,
} from './blockDefinition';

// Bounds the size of a stored rule.
const MAX_GROUP_START_COUNT = 200;

const schema = v.object({
  ...createBaseEntries('counter'),
  restartsPerGroup: v.optional(v.boolean(), false),
  /** The start that the user typed, once the app has incremented `counterStart`. */
  typedStart: v.optional(createIntegerSchema(COUNTER_START_RANGE)),
  /** Overrides `counterStart` for groups that already have numbers. */
  groupStarts: v.optional(
    v.array(v.tuple([v.string(), createIntegerSchema(COUNTER_START_RANGE)])),
    [],
  ),
});

export type CounterBlock = v.InferOutput<typeof schema>;

function formatCounter(block: CounterBlock, value: number): string {
  return String(value).padStart(block.padWidth, '0');
}

function addToStart(start: number, increment: number): number {
  return Math.min(start + increment, COUNTER_START_RANGE.max);
}

/** Increments the values of the group `groupKey`, or all values without restarts. */
export function incrementCounter(
  block: CounterBlock,
  groupKey: string,
  increment: number,
): CounterBlock {
  if (!block.restartsPerGroup) {
    return {
      ...block,
      typedStart: block.typedStart ?? block.counterStart,
      counterStart: addToStart(block.counterStart, increment),
    };
  }
  const groupStarts = new Map(block.groupStarts);
  const start = groupStarts.get(groupKey) ?? block.counterStart;
  groupStarts.set(groupKey, addToStart(start, increment));
  return {
    ...block,
    groupStarts: [...groupStarts].slice(-MAX_GROUP_START_COUNT),
  };
}

export function restartCounter(
  block: CounterBlock,
  counterStart: number,
): CounterBlock {
  return { ...block, counterStart, typedStart: undefined, groupStarts: [] };
}

export const counterBlock = defineBlock<CounterBlock>({
  label: 'Counter',
  schema,
  describeBlock(block) {
    const description = `From ${block.counterStart}, step ${block.counterStep}, ${formatCount(block.padWidth, 'digit')}`;
    return block.restartsPerGroup ? `${description}, restarts` : description;
  },
  createRenderer(block) {
    const groupStarts = new Map(block.groupStarts);
    return ({ position, group }) => {
      const value = block.restartsPerGroup
        ? (groupStarts.get(group.key) ?? block.counterStart) +
          group.index * block.counterStep
        : block.counterStart + position * block.counterStep;
      return { text: formatCounter(block, value) };
    };
  },
  resetBlockOffset: (block) =>
    restartCounter(block, block.typedStart ?? block.counterStart),
  advanceBlock: (block, groupKeys) =>
    groupKeys.reduce(
      (counter, groupKey) =>
        incrementCounter(counter, groupKey, block.counterStep),
      block,
    ),
});
