import { startTransition, useState } from 'react';
import { View } from 'react-native';

import { replaceBlock } from '@/naming/domain/rules';
import type { RenameBlock } from '@/naming/types';

import { buildUnsavedNames } from '../../domain/buildUnsavedNames';
import type { PreviewSource } from '../../types';
import { getBlockAppearance } from '../blockAppearance';
import { ColoredName } from '../ColoredName';

interface Props {
  initialBlock: RenameBlock;
  blocks: RenameBlock[];
  sources: PreviewSource[];
  onChange(block: RenameBlock): void;
}

/** A block's editor, under the first name that the rule gives. */
export function BlockFields({
  initialBlock,
  blocks,
  sources,
  onChange,
}: Props) {
  const [block, setBlock] = useState(initialBlock);
  const { Editor } = getBlockAppearance(block.type);
  const [firstItem] = buildUnsavedNames(
    replaceBlock(blocks, block),
    sources,
    1,
  );

  function changeBlock(changedBlock: RenameBlock) {
    setBlock(changedBlock);
    // The list behind the sheet is slow to render and must not delay typing.
    startTransition(() => onChange(changedBlock));
  }

  return (
    <>
      {firstItem && (
        <View className="rounded-sm bg-inset px-3 py-2">
          <ColoredName item={firstItem} />
        </View>
      )}
      <Editor block={block} onChange={changeBlock} />
    </>
  );
}
