import { IconTile, PressableRow, RowGroup, Sheet } from '@/components';

import type { SortOrder } from '../types';

const SORT_OPTIONS = [
  {
    order: 'dateTaken',
    icon: 'calendar-outline',
    title: 'Date taken',
    description: 'Oldest first',
  },
  {
    order: 'name',
    icon: 'text-outline',
    title: 'Name',
    description: 'IMG_2 before IMG_10',
  },
  {
    order: 'size',
    icon: 'resize-outline',
    title: 'Size',
    description: 'Smallest first',
  },
  {
    order: 'reverse',
    icon: 'swap-vertical-outline',
    title: 'Reverse',
    description: 'Flip the current order',
  },
] as const;

interface Props {
  onSort(order: SortOrder): void;
  onClose(): void;
}

export function SortSheet({ onSort, onClose }: Props) {
  return (
    <Sheet title="Sort photos" onClose={onClose}>
      <RowGroup>
        {SORT_OPTIONS.map(({ order, icon, ...text }) => (
          <PressableRow
            key={order}
            leading={<IconTile icon={icon} />}
            {...text}
            onPress={() => onSort(order)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
