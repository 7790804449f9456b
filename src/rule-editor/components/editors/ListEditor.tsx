import { useState } from 'react';

import {
  Chip,
  Notice,
  NumberField,
  RowGroup,
  SwitchRow,
  TextField,
} from '@/components';
import { formatCount, formatInteger } from '@/lib/format';
import {
  MAX_LIST_TEXT_LENGTH,
  PHOTOS_PER_VALUE_RANGE,
  replaceListText,
} from '@/naming/domain/blocks/list';
import { parseListValues } from '@/naming/domain/parseListValues';

import type { BlockEditorProps } from '../../types';

function describeValues(values: string[]): string {
  const advice = values.some((value) => /[,;]/.test(value))
    ? 'Each line is one value, so commas and semicolons inside a line stay in the name.'
    : 'One per line, or separated by commas.';
  return `${formatCount(values.length, 'value')}. ${advice}`;
}

export function ListEditor({ block, onChange }: BlockEditorProps<'list'>) {
  const [isTooLong, setIsTooLong] = useState(false);

  function handleChangeText(text: string) {
    setIsTooLong(text.length > MAX_LIST_TEXT_LENGTH);
    if (text.length <= MAX_LIST_TEXT_LENGTH)
      onChange(replaceListText(block, text));
  }

  return (
    <>
      <TextField
        multiline
        label="Values"
        value={block.value}
        onChangeText={handleChangeText}
        hint={describeValues(parseListValues(block.value))}
        error={
          isTooLong
            ? `That is over the limit of ${formatInteger(MAX_LIST_TEXT_LENGTH)} characters`
            : null
        }
      />
      <NumberField
        label="Photos per value"
        range={PHOTOS_PER_VALUE_RANGE}
        value={block.photosPerValue}
        onChange={(photosPerValue) => onChange({ ...block, photosPerValue })}
      />
      <RowGroup>
        <SwitchRow
          title="Repeat the list"
          description="front, back, front, back…"
          value={block.isCycling}
          onChange={(isCycling) => onChange({ ...block, isCycling })}
        />
      </RowGroup>
      {block.positionOffset > 0 && (
        <Notice
          tone="note"
          title={`The list continues after ${formatCount(block.positionOffset, 'earlier photo')}`}
          actions={
            <Chip
              label="Start over"
              onPress={() => onChange({ ...block, positionOffset: 0 })}
            />
          }
        />
      )}
    </>
  );
}
