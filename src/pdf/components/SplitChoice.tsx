import { ChoiceCards } from '@/components';

const SPLIT_OPTIONS = [
  { value: false, label: 'One PDF' },
  { value: true, label: 'One PDF per page' },
];

interface Props {
  isSplit: boolean;
  onChange(isSplit: boolean): void;
}

export function SplitChoice({ isSplit, onChange }: Props) {
  return (
    <ChoiceCards
      label="Output"
      options={SPLIT_OPTIONS}
      value={isSplit}
      onChange={onChange}
    />
  );
}
