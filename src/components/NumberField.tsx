import { useState } from 'react';

import { formatInteger } from '@/lib/format';
import { parseInteger } from '@/lib/parseInteger';

import { TextField } from './TextField';

interface Props {
  label: string;
  value: number;
  range: { min: number; max: number };
  hint?: string;
  /** Called only with integers inside `range`. */
  onChange(value: number): void;
}

export function NumberField({ label, value, range, hint, onChange }: Props) {
  const [valueAtFocus, setValueAtFocus] = useState(value);
  // Typed text is shown until `value` is changed from outside this field.
  const [edit, setEdit] = useState({ value, text: String(value) });
  if (edit.value !== value) setEdit({ value, text: String(value) });

  function parseValue(text: string): number | null {
    const number = parseInteger(text);
    const isInRange =
      number !== null && number >= range.min && number <= range.max;
    return isInRange ? number : null;
  }

  function handleChangeText(text: string) {
    // Otherwise typing an invalid "10" would leave its valid prefix "1" applied.
    const number = parseValue(text) ?? valueAtFocus;
    setEdit({ value: number, text });
    if (number !== value) onChange(number);
  }

  return (
    <TextField
      label={label}
      hint={hint}
      value={edit.text}
      inputMode="numeric"
      returnKeyType="done"
      onFocus={() => setValueAtFocus(value)}
      onChangeText={handleChangeText}
      error={
        parseValue(edit.text) === null
          ? `Use a whole number from ${range.min} to ${formatInteger(range.max)}`
          : null
      }
    />
  );
}
