import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  ReorderableList,
  ScrollContent,
  Section,
  SegmentedControl,
  TextButton,
} from '@/components';
import { moveItem } from '@/lib/moveItem';
import { createDefaultBlock, removeBlock } from '@/naming/domain/rules';
import type { BlockType } from '@/naming/types';
import { useNamingDefaults } from '@/preferences';

import { BlockPalette } from './BlockPalette';
import { BlockRow } from './BlockRow';
import { LivePreview } from './LivePreview';
import { SimpleRuleForm } from './SimpleRuleForm';
import type { BuilderSheet, PreviewSource, RuleEditor } from '../../types';

const MODE_OPTIONS = [
  { value: 'simple', label: 'Simple' },
  { value: 'advanced', label: 'Advanced' },
] as const;

// These produce nothing until the user types, so their editor opens at once.
const TYPES_NEEDING_INPUT: BlockType[] = ['text', 'list'];

interface Props {
  editor: RuleEditor;
  sources: PreviewSource[];
  notices: ReactNode;
  onOpenSheet(sheet: BuilderSheet): void;
}

export function RuleForm({ editor, sources, notices, onOpenSheet }: Props) {
  const {
    rule: { mode, blocks },
    setBlocks,
    setMode,
  } = editor;
  const defaults = useNamingDefaults();

  function addBlock(type: BlockType) {
    const block = createDefaultBlock(type, defaults);
    setBlocks([...blocks, block]);
    if (TYPES_NEEDING_INPUT.includes(type))
      onOpenSheet({ kind: 'block', blockId: block.id });
  }

  const header = (
    <>
      <SegmentedControl
        label="Mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      <LivePreview blocks={blocks} sources={sources} />
      {notices}
    </>
  );
  const presetButtons = (
    <View className="flex-row flex-wrap justify-around">
      <TextButton
        label="Load preset"
        onPress={() => onOpenSheet({ kind: 'loadPreset' })}
      />
      <TextButton
        label="Save as preset"
        onPress={() => onOpenSheet({ kind: 'savePreset' })}
      />
    </View>
  );

  if (mode === 'simple') {
    return (
      <ScrollContent>
        {header}
        <SimpleRuleForm blocks={blocks} onChange={editor.updateBlock} />
        {presetButtons}
      </ScrollContent>
    );
  }
  return (
    <ReorderableList
      items={blocks}
      onMove={(fromIndex, toIndex) =>
        setBlocks(moveItem(blocks, fromIndex, toIndex))
      }
      renderRow={(block, controls) => (
        <BlockRow
          block={block}
          controls={controls}
          onEdit={() => onOpenSheet({ kind: 'block', blockId: block.id })}
          onRemove={() => setBlocks(removeBlock(blocks, block.id))}
        />
      )}
      header={
        <>
          {header}
          <Section
            title="Blocks"
            detail={
              blocks.length === 0
                ? 'Add one below'
                : 'Tap to edit, swipe to remove'
            }
          />
        </>
      }
      footer={
        <View>
          <BlockPalette onAdd={addBlock} />
          {presetButtons}
        </View>
      }
    />
  );
}
