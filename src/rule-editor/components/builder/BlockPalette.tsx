import { useState } from 'react';

import { Chip, ChipRow } from '@/components';
import {
  BLOCK_TYPES,
  getBlockDefinition,
} from '@/naming/domain/blockDefinitions';
import type { BlockType } from '@/naming/types';

const COMMON_TYPE_COUNT = 5;

interface Props {
  onAdd(type: BlockType): void;
}

export function BlockPalette({ onAdd }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const types = isExpanded
    ? BLOCK_TYPES
    : BLOCK_TYPES.slice(0, COMMON_TYPE_COUNT);
  return (
    <ChipRow>
      {types.map((type) => {
        const { label } = getBlockDefinition(type);
        return (
          <Chip
            key={type}
            icon="add"
            label={label}
            accessibilityLabel={`Add ${label}`}
            onPress={() => onAdd(type)}
          />
        );
      })}
      {!isExpanded && (
        <Chip
          icon="ellipsis-horizontal"
          label="More"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChipRow>
  );
}
