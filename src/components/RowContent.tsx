import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/design-system';

import { AppText } from './AppText';

export interface RowContentProps {
  title: string;
  description?: string;
  descriptionTone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function RowContent({
  title,
  description,
  descriptionTone = 'faint',
  leading,
  trailing,
}: RowContentProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-3 py-2">
      {leading}
      <View className="min-w-[30%] flex-1">
        <AppText variant="emphasis" numberOfLines={3}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="small" tone={descriptionTone}>
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}
