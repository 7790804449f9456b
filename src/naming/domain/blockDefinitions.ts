import type * as v from 'valibot';

import type { BlockDefinition } from './blocks/blockDefinition';
import { cameraBlock } from './blocks/camera';
import { counterBlock } from './blocks/counter';
import { dateTakenBlock } from './blocks/dateTaken';
import { listBlock } from './blocks/list';
import { originalBlock } from './blocks/original';
import { pageDateBlock } from './blocks/pageDate';
import { pageTitleBlock } from './blocks/pageTitle';
import { pageTotalBlock } from './blocks/pageTotal';
import { pixelSizeBlock } from './blocks/pixelSize';
import { separatorBlock } from './blocks/separator';
import { textBlock } from './blocks/text';

/** In palette order. Types and storage validation are derived from this table. */
const BLOCK_DEFINITIONS = {
  text: textBlock,
  separator: separatorBlock,
  counter: counterBlock,
  original: originalBlock,
  dateTaken: dateTakenBlock,
  list: listBlock,
  camera: cameraBlock,
  pixelSize: pixelSizeBlock,
  pageDate: pageDateBlock,
  pageTitle: pageTitleBlock,
  pageTotal: pageTotalBlock,
};

export type BlockType = keyof typeof BLOCK_DEFINITIONS;

export type RenameBlock = v.InferOutput<
  (typeof BLOCK_DEFINITIONS)[BlockType]['schema']
>;

export const BLOCK_TYPES = Object.keys(BLOCK_DEFINITIONS) as BlockType[];

export function getBlockDefinition(
  type: BlockType,
): BlockDefinition<RenameBlock> {
  return BLOCK_DEFINITIONS[type];
}
