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
import { removeBlock } from '@/naming/domain/rules';
import type { RenameBlock } from '@/naming/types';

import { BlockFields } from './BlockFields';
import type { PreviewSource, RuleEditor } from '../../types';

interface Props {
  block: RenameBlock;
  editor: RuleEditor;
  sources: PreviewSource[];
  onClose(): void;
}

export function BlockEditorSheet({ block, editor, sources, onClose }: Props) {
  const {
    rule: { blocks },
    setBlocks,
  } = editor;
  return (
    <Sheet
      title={`${getBlockDefinition(block.type).label} block`}
      onClose={onClose}
    >
      <BlockFields
        initialBlock={block}
        blocks={blocks}
        sources={sources}
        onChange={editor.updateBlock}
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
