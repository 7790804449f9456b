import {
  Button,
  RowGroup,
  ScreenLayout,
  ScrollContent,
  useTapGuard,
} from '@/components';
import { BatchPicker } from '@/picking';

import { RedactedLocationNotice } from './RedactedLocationNotice';
import { SelectedImageRow } from './SelectedImageRow';
import { getUnsavedImages } from '../domain/renameState';
import { useRenameState } from '../hooks/renameContexts';
import { useBatchPicker } from '../hooks/useBatchPicker';

interface Props {
  onBack(): void;
  onNext(): void;
}

export function SelectPhotosScreen({ onBack, onNext }: Props) {
  const [state, dispatch] = useRenameState();
  const pickImages = useBatchPicker();
  const images = getUnsavedImages(state);
  const blockTouches = useTapGuard();

  function removeImage(imageId: string) {
    blockTouches();
    dispatch({ type: 'removed', imageId });
  }

  return (
    <ScreenLayout
      title="Batch Rename"
      subtitle="Step 1 of 3 · Select"
      onBack={onBack}
      footer={
        <Button label="Next" disabled={images.length === 0} onPress={onNext} />
      }
    >
      <ScrollContent>
        <RedactedLocationNotice />
        <BatchPicker
          emptyTitle="Pick the photos to rename"
          listTitle="Selected"
          images={images}
          rejections={state.rejections}
          onPick={pickImages}
        />
        {images.length > 0 && (
          <RowGroup>
            {images.map((image) => (
              <SelectedImageRow
                key={image.id}
                image={image}
                onRemove={removeImage}
              />
            ))}
          </RowGroup>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
