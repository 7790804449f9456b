import { View } from 'react-native';

import {
  DragHandle,
  IconButton,
  PressableRow,
  type DragControls,
} from '@/components';
import type { PageSetup } from '@/pdf';

import type { PageImage } from '../types';
import { PagePreview } from './PagePreview';

interface Props {
  image: PageImage;
  pageNumber: number;
  setup: PageSetup;
  controls: DragControls;
  onOpen(): void;
  onRotate(): void;
}

export function PageImageRow({
  image,
  pageNumber,
  setup,
  controls,
  onOpen,
  onRotate,
}: Props) {
  return (
    <View className="flex-row items-center">
      <PressableRow
        leading={<PagePreview image={image} setup={setup} />}
        title={image.originalName}
        description={`Page ${pageNumber}`}
        onPress={onOpen}
      />
      <IconButton
        icon="refresh-outline"
        label={`Rotate ${image.originalName}`}
        onPress={onRotate}
      />
      <DragHandle rowLabel={image.originalName} controls={controls} />
    </View>
  );
}
