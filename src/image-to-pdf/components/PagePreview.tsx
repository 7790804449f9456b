import { View } from 'react-native';

import { createPhotoRequest, RotatedThumbnail } from '@/imaging';
import { getRotatedSize } from '@/imaging/domain/rotation';
import type { PageSetup } from '@/pdf';
import { computePageLayout } from '@/pdf/domain/pageLayout';

import type { PageImage } from '../types';

const ROW_PREVIEW_SIZE = 72;

interface Props {
  image: PageImage;
  setup: PageSetup;
  /** The side of the square that the page is centered in. */
  size?: number;
}

/** The page as it will look, from the layout that the PDF writer uses. */
export function PagePreview({ image, setup, size = ROW_PREVIEW_SIZE }: Props) {
  const layout = computePageLayout(
    getRotatedSize(image.metadata, image.rotation),
    setup,
  );
  const scale = size / Math.max(layout.page.width, layout.page.height);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View
        className="items-center justify-center overflow-hidden border border-line-strong bg-white"
        style={{
          width: layout.page.width * scale,
          height: layout.page.height * scale,
        }}
      >
        <RotatedThumbnail
          request={createPhotoRequest(image.uri, image.metadata.format)}
          size={size > ROW_PREVIEW_SIZE ? 'large' : 'small'}
          frame={{
            width: layout.image.width * scale,
            height: layout.image.height * scale,
          }}
          rotation={image.rotation}
        />
      </View>
    </View>
  );
}
