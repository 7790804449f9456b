import { Pressable } from 'react-native';

import { Icon } from './Icon';

export interface DragControls {
  startDrag(): void;
  /** Moves the row by `offset` indexes. */
  moveRow(offset: number): void;
}

interface Props {
  rowLabel: string;
  controls: DragControls;
}

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export function DragHandle({ rowLabel, controls }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={`Reorder ${rowLabel}`}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        controls.moveRow(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onPressIn={controls.startDrag}
      className="min-h-11 w-11 items-center justify-center self-stretch active:opacity-50 web:touch-none"
    >
      <Icon name="reorder-three-outline" size={24} />
    </Pressable>
  );
}
