import { SwitchRow } from '@/components';

interface Props {
  value: boolean;
  onChange(value: boolean): void;
}

export function SearchableSwitch({ value, onChange }: Props) {
  return (
    <SwitchRow
      title="Searchable text"
      description="Search and copy what the pages say"
      value={value}
      onChange={onChange}
    />
  );
}
