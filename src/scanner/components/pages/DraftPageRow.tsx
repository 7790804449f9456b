import { View } from 'react-native';

import {
  DragHandle,
  IconButton,
  PressableRow,
  type DragControls,
} from '@/components';
import { Thumbnail, type ScanPage } from '@/imaging';
import { createScanPageRequest } from '@/imaging/domain/scanPageRequest';

import { FILTER_LABELS } from '../../filterLabels';

interface Props {
  page: ScanPage;
  pageNumber: number;
  controls: DragControls;
  onOpen(): void;
  onCrop(): void;
  onDelete(): void;
}

export function DraftPageRow({
  page,
  pageNumber,
  controls,
  onOpen,
  onCrop,
  onDelete,
}: Props) {
  return (
    <View className="flex-row items-center">
      <PressableRow
        leading={
          <View className="h-16 w-14 bg-bar">
            <Thumbnail request={createScanPageRequest(page)} />
          </View>
        }
        title={`Page ${pageNumber}`}
        description={FILTER_LABELS[page.filter]}
        onPress={onOpen}
      />
      <IconButton
        icon="crop-outline"
        label={`Crop page ${pageNumber}`}
        onPress={onCrop}
      />
      <IconButton
        icon="trash-outline"
        label={`Delete page ${pageNumber}`}
        onPress={onDelete}
      />
      <DragHandle rowLabel={`page ${pageNumber}`} controls={controls} />
    </View>
  );
}
