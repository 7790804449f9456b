import { TextField } from '@/components';

import type { BlockEditorProps } from '../../types';

// Far above the longest name, and low enough to keep a stored rule small.
const MAX_TEXT_LENGTH = 1000;

interface Props extends BlockEditorProps<'text'> {
  label?: string;
}

export function TextEditor({ block, onChange, label = 'Text' }: Props) {
  return (
    <TextField
      label={label}
      value={block.value}
      maxLength={MAX_TEXT_LENGTH}
      onChangeText={(value) => onChange({ ...block, value })}
    />
  );
}
