import type { Services } from '@/services/types';

import { decodeImageFile } from '../skiaImages';
import { renderFeatureMaps } from './renderFeatureMaps';
import type { FeatureMaps } from './types';

export type PageDetectionServices = Pick<
  Services,
  'imageCodec' | 'skia' | 'sourceReader' | 'appFiles'
>;

/** The pixel distances in this directory assume a copy of about this size. */
export const DETECTION_MAX_SIDE = 400;

export async function loadFeatureMaps(
  services: PageDetectionServices,
  uri: string,
): Promise<FeatureMaps> {
  // JPEG's block artifacts would be as strong as the faintest page edges.
  const smallCopy = await services.imageCodec.downscaleImage(
    uri,
    DETECTION_MAX_SIDE,
    { format: 'png', quality: 100 },
  );
  try {
    const image = await decodeImageFile(services, smallCopy.uri);
    try {
      return await renderFeatureMaps(services.skia, image);
    } finally {
      image.dispose();
    }
  } finally {
    await services.appFiles.deleteTemporaryFile(smallCopy.uri);
  }
}
