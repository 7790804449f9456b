import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface Props {
  title: string;
  /** A count or a hint at the end of the title line. */
  detail?: string;
  children?: ReactNode;
}

export function Section({ title, detail, children }: Props) {
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
        <AppText
          role="heading"
          aria-level={2}
          variant="sectionTitle"
          tone="soft"
        >
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText
            variant="small"
            tone="faint"
            accessibilityLiveRegion="polite"
          >
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
