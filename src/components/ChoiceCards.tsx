import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import type { Option, SingleChoiceProps } from './types';

interface CardOption<Value> extends Option<Value> {
  description?: string;
  preview?: ReactNode;
}

export function ChoiceCards<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value, CardOption<Value>>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            accessibilityHint={option.description}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 min-w-[30%] max-w-full grow items-center justify-center rounded-md border p-2 active:opacity-60',
              isSelected
                ? 'border-accent bg-accent-tint'
                : 'border-line bg-card',
            )}
          >
            {option.preview}
            <AppText
              variant="captionStrong"
              tone={isSelected ? 'accent' : 'default'}
            >
              {option.label}
            </AppText>
            {option.description !== undefined && (
              <AppText variant="caption" tone="faint">
                {option.description}
              </AppText>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
