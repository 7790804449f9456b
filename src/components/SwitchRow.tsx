import clsx from 'clsx';
import { Pressable, View } from 'react-native';

import { RowContent, type RowContentProps } from './RowContent';

interface Props extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which gives it one large, labeled target. */
export function SwitchRow({ value, onChange, ...contentProps }: Props) {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-label={contentProps.title}
      accessibilityHint={contentProps.description}
      onPress={() => onChange(!value)}
      className="active:bg-inset"
    >
      <RowContent
        {...contentProps}
        trailing={
          <View
            className={clsx(
              'w-12 rounded-full border p-0.5',
              value
                ? 'items-end border-success bg-success'
                : 'items-start border-content-faint bg-inset',
            )}
          >
            <View
              className={clsx(
                'h-6 w-6 rounded-full',
                value ? 'bg-card' : 'bg-content-faint',
              )}
            />
          </View>
        }
      />
    </Pressable>
  );
}
