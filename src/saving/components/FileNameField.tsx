import { TextField } from '@/components';

interface Props {
  label?: string;
  value: string;
  /** The first file name that `value` gives. Empty when it gives none. */
  resultingName: string;
  onChange(value: string): void;
}

export function FileNameField({
  label = 'File name',
  value,
  resultingName,
  onChange,
}: Props) {
  return (
    <TextField
      label={label}
      value={value}
      onChangeText={onChange}
      hint={`Saves as ${resultingName}`}
      error={resultingName === '' ? 'Enter a name' : null}
    />
  );
}
