import { useState } from 'react';
import { View } from 'react-native';

import {
  IconButton,
  IconTile,
  PressableRow,
  RowContent,
  TextButton,
} from '@/components';
import { getBlockDefinition } from '@/naming/domain/blockDefinitions';
import type { RenamePreset } from '@/naming/types';

import { useDeletePreset } from '../../hooks/useDeletePreset';

interface Props {
  preset: RenamePreset;
  onLoad(): void;
}

export function PresetRow({ preset, onLoad }: Props) {
  const deletePreset = useDeletePreset();
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming) {
    return (
      <RowContent
        title={`Delete ${preset.name}?`}
        trailing={
          <>
            <TextButton label="Keep" onPress={() => setIsConfirming(false)} />
            <TextButton
              label="Delete"
              tone="danger"
              onPress={() => deletePreset(preset.id)}
            />
          </>
        }
      />
    );
  }
  const description = preset.blocks
    .filter((block) => block.type !== 'separator')
    .map((block) => getBlockDefinition(block.type).label)
    .join(' · ');
  return (
    <View className="flex-row items-center pr-1">
      <PressableRow
        leading={<IconTile icon="bookmark-outline" tone="accent" />}
        title={preset.name}
        description={description}
        onPress={onLoad}
      />
      <IconButton
        icon="trash-outline"
        label={`Delete ${preset.name}`}
        onPress={() => setIsConfirming(true)}
      />
    </View>
  );
}
