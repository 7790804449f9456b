import { ChipGroup } from '@/components';
import {
  formatDateExample,
  type DateFormat,
} from '@/naming/domain/dateFormats';

interface Props {
  formats: readonly DateFormat[];
  value: DateFormat;
  onChange(format: DateFormat): void;
}

export function DateFormatChips({ formats, value, onChange }: Props) {
  const options = formats.map((format) => ({
    value: format,
    label: formatDateExample(format),
  }));
  return (
    <ChipGroup
      label="Looks like"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
