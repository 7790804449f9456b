import clsx from 'clsx';
import { Pressable } from 'react-native';

import { AppText } from './AppText';

interface Props {
  label: string;
  tone?: 'accent' | 'danger';
  disabled?: boolean;
  onPress(): void;
}

export function TextButton({
  label,
  tone = 'accent',
  disabled,
  onPress,
}: Props) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 shrink justify-center px-2 active:opacity-50',
        disabled && 'opacity-40',
      )}
    >
      <AppText variant="emphasis" tone={tone} className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
