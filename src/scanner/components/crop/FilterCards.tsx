import { View } from 'react-native';

import { ChoiceCards } from '@/components';
import { Thumbnail, type ScanFilter, type ScanPage } from '@/imaging';
import { createScanPageRequest } from '@/imaging/domain/scanPageRequest';

import { FILTER_LABELS } from '../../filterLabels';

const FILTERS = Object.keys(FILTER_LABELS) as ScanFilter[];

interface Props {
  page: ScanPage;
  onChange(filter: ScanFilter): void;
}

export function FilterCards({ page, onChange }: Props) {
  const options = FILTERS.map((filter) => ({
    value: filter,
    label: FILTER_LABELS[filter],
    preview: (
      <View className="mb-1 h-14 self-stretch overflow-hidden rounded-sm bg-inset">
        <Thumbnail
          request={createScanPageRequest({ ...page, filter })}
          size="medium"
          fit="cover"
        />
      </View>
    ),
  }));
  return (
    <ChoiceCards
      label="Filter"
      options={options}
      value={page.filter}
      onChange={onChange}
    />
  );
}
