import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import {
  DragHandle,
  IconTile,
  PressableRow,
  type DragControls,
} from '@/components';
import { getBlockDefinition } from '@/naming/domain/blockDefinitions';
import type { RenameBlock } from '@/naming/types';

import { getBlockAppearance } from '../blockAppearance';
import { RemoveAction } from './RemoveAction';

interface Props {
  block: RenameBlock;
  controls: DragControls;
  onEdit(): void;
  onRemove(): void;
}

export function BlockRow({ block, controls, onEdit, onRemove }: Props) {
  const { label, describeBlock } = getBlockDefinition(block.type);
  const { icon, tone } = getBlockAppearance(block.type);
  return (
    <Swipeable
      overshootRight={false}
      rightThreshold={64}
      renderRightActions={() => <RemoveAction />}
      onSwipeableWillOpen={onRemove}
    >
      <View className="flex-row bg-card">
        <PressableRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={label}
          description={describeBlock(block)}
          onPress={onEdit}
        />
        <DragHandle rowLabel={label} controls={controls} />
      </View>
    </Swipeable>
  );
}
