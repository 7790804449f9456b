import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONE_STYLES } from '@/design-system';

import { AppText } from './AppText';
import { ChipRow } from './ChipRow';
import { useAnnouncement } from './hooks/useAnnouncement';

interface Props {
  title: string;
  message?: string;
  tone?: keyof typeof BORDER_CLASSES;
  /** Chips. */
  actions?: ReactNode;
  children?: ReactNode;
}

const BORDER_CLASSES = {
  accent: 'border-accent-line',
  danger: 'border-danger',
  note: 'border-line',
};

export function Notice({
  title,
  message,
  tone = 'accent',
  actions,
  children,
}: Props) {
  useAnnouncement(title);
  return (
    <View
      role={tone === 'note' ? 'status' : 'alert'}
      className={clsx(
        'gap-1 rounded-md border p-3',
        TONE_STYLES[tone].tintClass,
        BORDER_CLASSES[tone],
      )}
    >
      <AppText variant="cardTitle" tone={tone}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="small" tone="soft">
          {message}
        </AppText>
      )}
      {children}
      {actions ? <ChipRow>{actions}</ChipRow> : null}
    </View>
  );
}
