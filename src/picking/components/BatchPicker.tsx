import { ButtonRow, EmptyState, Footnote, Section } from '@/components';
import { formatByteSize, formatCount } from '@/lib/format';
import { useServices } from '@/services';

import { sumSizeBytes } from '../domain/addPickedImages';
import { BATCH_LIMITS, MAX_IMAGE_BYTES } from '../domain/limits';
import type { ImageOrigin, ImageSelection } from '../types';
import { ImageSourceButtons } from './ImageSourceButtons';
import { RejectionNotice } from './RejectionNotice';

interface Props extends ImageSelection {
  emptyTitle: string;
  listTitle: string;
  onPick(origin: ImageOrigin): void;
}

const LIMITS_MESSAGE = `JPG, PNG or WebP. Up to ${BATCH_LIMITS.maxImageCount} at a time, ${formatByteSize(MAX_IMAGE_BYTES)} each and ${formatByteSize(BATCH_LIMITS.maxTotalBytes)} in all.`;

/** What stands above a list of picked images, or in place of an empty one. */
export function BatchPicker({
  images,
  rejections,
  emptyTitle,
  listTitle,
  onPick,
}: Props) {
  const { convertsHeicToJpeg } = useServices().filePicker.behavior;
  const isEmpty = images.length === 0;
  return (
    <>
      {isEmpty ? (
        <EmptyState
          icon="images-outline"
          title={emptyTitle}
          message={LIMITS_MESSAGE}
        >
          <ImageSourceButtons isPrimary onPick={onPick} />
        </EmptyState>
      ) : (
        <ButtonRow>
          <ImageSourceButtons onPick={onPick} />
        </ButtonRow>
      )}
      {convertsHeicToJpeg && (
        <Footnote>
          HEIC photos from your library arrive as the JPEG that iOS makes of
          them.
        </Footnote>
      )}
      <RejectionNotice rejections={rejections} />
      {!isEmpty && (
        <Section
          title={listTitle}
          detail={`${formatCount(images.length, 'photo')} · ${formatByteSize(sumSizeBytes(images))}`}
        />
      )}
    </>
  );
}
