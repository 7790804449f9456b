import { Pressable, View } from 'react-native';

import { AppText, Icon } from '@/components';

import { TOOLS } from '../tools';

interface Props {
  onPress(): void;
}

export function RenameCard({ onPress }: Props) {
  const { title, description } = TOOLS.rename;
  return (
    <Pressable
      role="button"

      onPress={onPress}
      className="gap-2 rounded-lg bg-content p-5 active:opacity-80"
    >
      <AppText variant="title" tone="inverse">
        {title}
      </AppText>
      <AppText variant="small" tone="inverseSoft" className="max-w-70">
        {description}
      </AppText>
      <View className="mt-1 flex-row items-center gap-1.5 self-start rounded-full bg-accent px-4 py-2">
        <AppText variant="smallEmphasis" tone="inverse">
          Start
        </AppText>
        <Icon name="arrow-forward" size={15} tone="inverse" />
      </View>
    </Pressable>
  );
}
