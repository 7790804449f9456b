import clsx from 'clsx';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import type { SingleChoiceProps } from './types';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-md border border-line bg-inset p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 flex-1 justify-center rounded-[13px] px-1 active:opacity-75',
              isSelected ? 'bg-content' : 'bg-inset',
            )}
          >
            <AppText
              variant="emphasis"
              tone={isSelected ? 'inverse' : 'soft'}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
