import { Pressable, View } from 'react-native';

import {
  CheckMark,
  DragHandle,
  IconButton,
  PressableRow,
  type DragControls,
} from '@/components';
import { RotatedThumbnail } from '@/imaging';
import { createPdfPageRequest } from '@/pdf';

import type { OrganizedPage } from '../types';

const THUMBNAIL_FRAME = { width: 56, height: 56 };

interface Props {
  page: OrganizedPage;
  position: number;
  controls: DragControls;
  onOpen(): void;
  onToggle(): void;
  onRotate(): void;
}

export function OrganizedPageRow({
  page,
  position,
  controls,
  onOpen,
  onToggle,
  onRotate,
}: Props) {
  const { pdf, pageNumber, rotation, isIncluded } = page;
  return (
    <View className="flex-row items-center">
      <PressableRow
        leading={
          <View className={isIncluded ? 'bg-bar' : 'bg-bar opacity-30'}>
            <RotatedThumbnail
              request={createPdfPageRequest(pdf.uri, pageNumber)}
              frame={THUMBNAIL_FRAME}
              rotation={rotation}
            />
          </View>
        }
        title={`Page ${position}`}
        description={isIncluded ? `${pdf.name}, p. ${pageNumber}` : 'Left out'}
        onPress={onOpen}
      />
      <Pressable
        role="checkbox"
        aria-checked={isIncluded}
        aria-label={`Keep page ${position}`}
        onPress={onToggle}
        className="h-11 w-11 items-center justify-center active:opacity-50"
      >
        <CheckMark isChecked={isIncluded} />
      </Pressable>
      <IconButton
        icon="refresh-outline"
        label={`Rotate page ${position}`}
        onPress={onRotate}
      />
      <DragHandle rowLabel={`page ${position}`} controls={controls} />
    </View>
  );
}
