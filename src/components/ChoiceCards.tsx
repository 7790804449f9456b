import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { FieldRow } from './FieldRow';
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
    <View role="radiogroup" aria-label={label}>
      <FieldRow>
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
                'min-h-11 grow items-center justify-center rounded-md border p-1.5 active:opacity-60',
                isSelected
                  ? 'border-accent bg-accent-tint'
                  : 'border-line bg-card',
              )}
            >
              {option.preview}
              <AppText
                variant="smallEmphasis"
                tone={isSelected ? 'accent' : 'default'}
                className="w-full text-center"
              >
                {option.label}
              </AppText>
              {option.description !== undefined && (
                <AppText
                  variant="small"
                  tone="faint"
                  className="w-full text-center"
                >
                  {option.description}
                </AppText>
              )}
            </Pressable>
          );
        })}
      </FieldRow>
    </View>
  );
}
