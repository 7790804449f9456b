import clsx from 'clsx';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';

import { playDragFeedback } from '@/lib/haptics';

import type { DragControls } from './DragHandle';

interface Props<Item> {
  items: Item[];
  /** The row ends with a `DragHandle` that receives `controls`. */
  renderRow(item: Item, controls: DragControls, index: number): ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
  header: ReactNode;
  footer?: ReactNode;
}

// The pan gesture competes with scrolling, which starts after about 10 points.
const ACTIVATION_DISTANCES = { dragging: 5, idle: 20 };
const DROP_ANIMATION = {
  damping: 40,
  stiffness: 900,
  mass: 0.4,
  energyThreshold: 1e-4,
};
const CONTAINER_STYLE = { flex: 1 };

/** The screen's only scroll view: a header, a card of draggable rows, a footer. */
export function ReorderableList<Item extends { id: string }>({
  items,
  renderRow,
  onMove,
  header,
  footer,
}: Props<Item>) {
  const [dragState, setDragState] = useState<'idle' | 'dragging'>('idle');
  const renderItem = useCallback(
    ({ item, drag, getIndex, isActive }: RenderItemParams<Item>) => {
      const index = getIndex() ?? 0;
      const controls = {
        startDrag: drag,
        moveRow(offset: number) {
          if (items[index + offset]) onMove(index, index + offset);
        },
      };
      return (
        <View
          className={clsx(
            'mx-4 overflow-hidden border-x border-b bg-card',
            isActive ? 'border-t border-accent' : 'border-line',
            index === 0 && 'rounded-t-md border-t',
            index === items.length - 1 && 'rounded-b-md',
          )}
        >
          {renderRow(item, controls, index)}
        </View>
      );
    },
    [items, renderRow, onMove],
  );

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      onDragBegin={() => {
        setDragState('dragging');
        playDragFeedback();
      }}
      onPlaceholderIndexChange={playDragFeedback}
      onDragEnd={({ from, to }) => {
        setDragState('idle');
        if (from !== to && items[from] && items[to]) onMove(from, to);
      }}
      activationDistance={ACTIVATION_DISTANCES[dragState]}
      animationConfig={DROP_ANIMATION}
      containerStyle={CONTAINER_STYLE}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View className="gap-4 px-4 pb-2.5 pt-4">{header}</View>
      }
      ListFooterComponent={
        <View className="gap-4 px-4 pb-4 pt-3">{footer}</View>
      }
    />
  );
}
