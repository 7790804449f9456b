import { View } from 'react-native';

import {
  Button,
  ButtonRow,
  Chip,
  ChipRow,
  MoveChips,
  Sheet,
} from '@/components';
import { moveItem } from '@/lib/moveItem';
import { getBlockDefinition } from '@/naming/domain/blockDefinitions';
import { buildNames } from '@/naming/domain/buildNames';
import { removeBlock, replaceBlock } from '@/naming/domain/rules';
import type { NameSource, RenameBlock } from '@/naming/types';

import type { RuleEditor } from '../../types';
import { getBlockAppearance } from '../blockAppearance';
import { ColoredName } from '../ColoredName';

interface Props {
  block: RenameBlock;
  editor: RuleEditor;
  sources: NameSource[];
  onClose(): void;
}

export function BlockEditorSheet({ block, editor, sources, onClose }: Props) {
  const {
    rule: { blocks },
    setBlocks,
  } = editor;
  const { Editor } = getBlockAppearance(block.type);
  const [firstItem] = buildNames(blocks, sources.slice(0, 1));
  return (
    <Sheet
      title={`${getBlockDefinition(block.type).label} block`}
      onClose={onClose}
    >
      {firstItem && (
        <View className="rounded-sm bg-inset px-3 py-2">
          <ColoredName item={firstItem} />
        </View>
      )}
      <Editor
        block={block}
        onChange={(changedBlock) =>
          setBlocks(replaceBlock(blocks, changedBlock))
        }
      />
      <ChipRow>
        <MoveChips
          index={block.order}
          itemCount={blocks.length}
          onMove={(fromIndex, toIndex) =>
            setBlocks(moveItem(blocks, fromIndex, toIndex))
          }
        />
        <Chip
          label="Remove"
          icon="trash-outline"
          onPress={() => setBlocks(removeBlock(blocks, block.id))}
        />
      </ChipRow>
      <ButtonRow>
        <Button label="Done" submitsForm onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
