import clsx from 'clsx';
import { View } from 'react-native';

import { TONE_STYLES, type Tone } from '@/design-system';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'soft' }: Props) {
  return (
    <View
      className={clsx(
        'h-9 w-9 items-center justify-center rounded-sm border border-line',
        TONE_STYLES[tone].tintClass,
      )}
    >
      <Icon name={icon} size={18} tone={tone} />
    </View>
  );
}
