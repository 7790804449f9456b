import type { TextBlock } from '@/services/types';

import {
  getHeight,
  getLeft,
  getWidth,
} from '../../text-recognition/lineGeometry';

function sumBlocks(
  blocks: TextBlock[],
  getValue: (block: TextBlock) => number,
): number {
  return blocks.reduce((sum, block) => sum + getValue(block), 0);
}

export function hasVerticalLines(blocks: TextBlock[]): boolean {
  return sumBlocks(blocks, getHeight) > sumBlocks(blocks, getWidth);
}

/**
 * Rotates vertical lines by 90 degrees. Boxes do not show which side is the
 * top, so this assumes that the engine listed the top of the page first.
 */
export function rotateUpright(blocks: TextBlock[]): TextBlock[] {
  const halfCount = Math.ceil(blocks.length / 2);
  const isTopOnLeft =
    sumBlocks(blocks.slice(0, halfCount), getLeft) <
    sumBlocks(blocks.slice(-halfCount), getLeft);
  return blocks.map(({ text, box: [x, y, width, height] }) => ({
    text,
    box: isTopOnLeft
      ? [-y - height, x, height, width]
      : [y, -x - width, height, width],
  }));
}
