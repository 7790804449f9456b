import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { useAnnouncement } from './hooks/useAnnouncement';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  useAnnouncement(title);
  return (
    <View className="items-center gap-5 rounded-lg border border-line bg-card px-4 py-7">
      <View className="h-16 w-16 items-center justify-center rounded-lg border border-line bg-accent-tint">
        <Icon name={icon} size={30} tone="accent" />
      </View>
      <View role="status" className="w-full gap-1.5">
        <AppText variant="title" className="text-center">
          {title}
        </AppText>
        <AppText tone="soft" className="text-center">
          {message}
        </AppText>
      </View>
      {children ? <ButtonRow>{children}</ButtonRow> : null}
    </View>
  );
}
