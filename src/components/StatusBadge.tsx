import clsx from 'clsx';
import { View } from 'react-native';

import { TONE_STYLES, type Tone } from '@/design-system';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function StatusBadge({ label, icon, tone }: Props) {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-lg px-2 py-0.5',
        TONE_STYLES[tone].tintClass,
      )}
    >
      <Icon name={icon} size={13} tone={tone} />
      <AppText variant="smallEmphasis" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
