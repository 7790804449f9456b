import { IconButton, RowContent } from '@/components';
import { createPhotoRequest, RowThumbnail } from '@/imaging';
import { formatByteSize } from '@/lib/format';
import type { SelectedImage } from '@/picking';

const LOCATION_SUFFIXES = {
  present: ' · has location',
  redacted: ' · location is blank',
  absent: '',
};

interface Props {
  image: SelectedImage;
  onRemove(imageId: string): void;
}

export function SelectedImageRow({ image, onRemove }: Props) {
  const { format, location } = image.metadata;
  return (
    <RowContent
      leading={<RowThumbnail request={createPhotoRequest(image.uri, format)} />}
      title={image.originalName}
      description={
        formatByteSize(image.sizeBytes) + LOCATION_SUFFIXES[location]
      }
      trailing={
        <IconButton
          icon="close"
          label={`Remove ${image.originalName}`}
          onPress={() => onRemove(image.id)}
        />
      }
    />
  );
}
