import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle: string;
  onBack?(): void;
  /** Icon buttons. */
  headerActions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  headerActions,
}: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="banner"
      className="border-b border-line bg-bar"
      style={{ paddingTop: insets.top }}
    >
      <View className="min-h-16 w-full max-w-content flex-row items-center self-center px-1.5 py-2">
        {onBack && (
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        )}
        <View className={clsx('flex-1', !onBack && 'pl-2.5')}>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="small" tone="faint" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        {headerActions}
      </View>
    </View>
  );
}
