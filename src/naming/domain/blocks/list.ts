import * as v from 'valibot';

import { formatCount } from '@/lib/format';
import { createIntegerSchema } from '@/lib/integerSchema';

import { parseListValues } from '../parseListValues';
import { createBaseEntries, defineBlock } from './blockDefinition';

// Rules are stored in presets and history, which share 6 MB on Android.
export const MAX_LIST_TEXT_LENGTH = 20_000;
export const PHOTOS_PER_VALUE_RANGE = { min: 1, max: 999 };

const DESCRIBED_VALUE_COUNT = 3;

/** `value` is the pasted text. */
export const listBlock = defineBlock({
  label: 'List',
  schema: v.object({
    ...createBaseEntries('list'),
    photosPerValue: v.optional(createIntegerSchema(PHOTOS_PER_VALUE_RANGE), 1),
    isCycling: v.optional(v.boolean(), false),
    /** The number of photos that earlier batches named from this list. */
    positionOffset: v.optional(
      createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER }),
      0,
    ),
  }),
  describeBlock(block) {
    const values = parseListValues(block.value);
    if (values.length === 0) return 'Empty';
    const ellipsis = values.length > DESCRIBED_VALUE_COUNT ? '…' : '';
    const details = [
      values.slice(0, DESCRIBED_VALUE_COUNT).join(', ') + ellipsis,
      block.photosPerValue > 1 && `${block.photosPerValue} photos each`,
      block.isCycling && 'repeats',
      block.positionOffset > 0 &&
        `continues after ${formatCount(block.positionOffset, 'photo')}`,
    ];
    return details.filter(Boolean).join(' · ');
  },
  createRenderer(block) {
    const values = parseListValues(block.value);
    return ({ position }) => {
      if (values.length === 0) return { text: '', error: 'The list is empty' };
      const index = Math.floor(
        (block.positionOffset + position) / block.photosPerValue,
      );
      if (index >= values.length && !block.isCycling) {
        return {
          text: '',
          error: `The list ran out after ${formatCount(values.length, 'value')}`,
        };
      }
      return { text: values[index % values.length] };
    };
  },
  resetBlockOffset: (block) => ({ ...block, positionOffset: 0 }),
  advanceBlock: (block, groupKeys) => ({
    ...block,
    positionOffset: block.positionOffset + groupKeys.length,
  }),
});

type ListBlock = v.InferOutput<typeof listBlock.schema>;

/** A text with another first value is a new list, which starts from its top. */
export function replaceListText(block: ListBlock, text: string): ListBlock {
  const isSameList =
    parseListValues(text)[0] === parseListValues(block.value)[0];
  return {
    ...block,
    value: text,
    positionOffset: isSameList ? block.positionOffset : 0,
  };
}
