import type { SkImage } from '@shopify/react-native-skia';

import type { Services } from '@/services/types';

import { decodeImageFile, renderImage } from '../skiaImages';
import { getImageSize } from './sizes';

/**
 * Decodes `uri` once, over white. Skia decodes lazily, and again on every draw
 * when the pixels exceed its cache. The caller disposes the image.
 */
export async function loadOpaqueImage(
  services: Pick<Services, 'skia' | 'sourceReader'>,
  uri: string,
): Promise<SkImage> {
  const encodedImage = await decodeImageFile(services, uri);
  try {
    return renderImage(services.skia, getImageSize(encodedImage), (canvas) => {
      canvas.clear(services.skia.Color('white'));
      canvas.drawImage(encodedImage, 0, 0);
    });
  } finally {
    encodedImage.dispose();
  }
}
