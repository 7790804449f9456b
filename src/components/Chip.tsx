import clsx from 'clsx';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  accessibilityLabel,
  icon,
  isSelected,
  disabled,
  onPress,
}: Props) {
  const tone = isSelected ? 'accent' : 'default';
  const visibleIcon = isSelected ? 'checkmark' : icon;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'max-w-full py-1 active:opacity-60',
        disabled && 'opacity-40',
      )}
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-lg border px-3 py-1',
          isSelected ? 'border-accent bg-accent-tint' : 'border-line bg-card',
        )}
      >
        {visibleIcon && <Icon name={visibleIcon} size={15} tone={tone} />}
        <AppText variant="smallEmphasis" tone={tone} className="shrink">
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
