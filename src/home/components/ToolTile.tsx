import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText, IconTile } from '@/components';
import type { ToolId } from '@/history';

import { TOOLS } from '../tools';

// Two tiles fit a phone. Narrow screens and large text get one per row.
const MIN_TILE_WIDTH = 156;

interface Props {
  toolId: ToolId;
  onPress(): void;
}

export function ToolTile({ toolId, onPress }: Props) {
  const { title, description, icon } = TOOLS[toolId];
  const { fontScale } = useWindowDimensions();
  return (
    <Pressable
      role="button"

      onPress={onPress}
      className="max-w-full grow flex-row items-center gap-2.5 rounded-md border border-line bg-card py-3 pl-2.5 active:bg-inset"
      style={{ width: MIN_TILE_WIDTH * fontScale }}
    >
      <IconTile icon={icon} />
      <View className="flex-1">
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="small" tone="faint">
          {description}
        </AppText>
      </View>
    </Pressable>
  );
}
