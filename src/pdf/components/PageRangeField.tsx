import { View } from 'react-native';

import { Chip, ChipRow, TextField } from '@/components';

import {
  formatPageRanges,
  listPageNumbers,
  parsePageRanges,
} from '../domain/pageRanges';

interface Props {
  label: string;
  text: string;
  pageCount: number;
  onChangeText(text: string): void;
}

export function PageRangeField({
  label,
  text,
  pageCount,
  onChangeText,
}: Props) {
  return (
    <View className="gap-1">
      <TextField
        label={label}
        value={text}
        placeholder="For example 1-3,5"
        keyboardType="numbers-and-punctuation"
        onChangeText={onChangeText}
        error={parsePageRanges(text, pageCount).error}
      />
      <ChipRow>
        <Chip
          label="Select all"
          onPress={() =>
            onChangeText(formatPageRanges(listPageNumbers(pageCount)))
          }
        />
        <Chip label="Select none" onPress={() => onChangeText('')} />
      </ChipRow>
    </View>
  );
}
