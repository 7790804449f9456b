import { ChoiceCards } from '@/components';

import type { PageSetup } from '../types';

const PAGE_SIZE_OPTIONS = [
  { value: 'A4', label: 'A4', description: '210 × 297' },
  { value: 'Letter', label: 'Letter', description: '8.5 × 11' },
  { value: 'fit', label: 'Fit image', description: 'Own shape' },
] as const;

interface Props {
  value: PageSetup['pageSize'];
  onChange(pageSize: PageSetup['pageSize']): void;
}

export function PageSizeCards({ value, onChange }: Props) {
  return (
    <ChoiceCards
      label="Page size"
      options={PAGE_SIZE_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
