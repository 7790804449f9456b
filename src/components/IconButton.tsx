import clsx from 'clsx';
import { Pressable } from 'react-native';

import type { Tone } from '@/design-system';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  tone?: Tone;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({ icon, label, tone, disabled, onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center active:opacity-50',
        disabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Pressable>
  );
}
