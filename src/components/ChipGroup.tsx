import { View } from 'react-native';

import { AppText } from './AppText';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { SingleChoiceProps } from './types';

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <AppText variant="smallEmphasis" tone="soft">
        {label}
      </AppText>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
