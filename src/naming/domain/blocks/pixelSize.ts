import * as v from 'valibot';

import type { Size } from '@/imaging/types';

import { createBaseEntries, defineBlock } from './blockDefinition';

export const SIZE_FORMATS = ['both', 'width', 'height'] as const;

type SizeFormat = (typeof SIZE_FORMATS)[number];

export const SIZE_FORMAT_EXAMPLES: Record<SizeFormat, string> = {
  both: '4032x3024',
  width: '4032 (width)',
  height: '3024 (height)',
};

function formatPixelSize(size: Size, format: SizeFormat): string {
  return format === 'both'
    ? `${size.width}x${size.height}`
    : String(size[format]);
}

export const pixelSizeBlock = defineBlock({
  label: 'Pixel size',
  schema: v.object({
    ...createBaseEntries('pixelSize'),
    sizeFormat: v.optional(v.picklist(SIZE_FORMATS), 'both'),
  }),
  describeBlock: (block) => `Like ${SIZE_FORMAT_EXAMPLES[block.sizeFormat]}`,
  createRenderer:
    (block) =>
    ({ source }) => ({
      text: formatPixelSize(source.metadata, block.sizeFormat),
    }),
});
