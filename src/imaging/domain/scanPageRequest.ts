import { releaseTemporaryFile } from '@/lib/temporaryFiles';
import type { ImageFile, Services } from '@/services/types';

import type { ImageRequest, ScanPage } from '../types';
import { PREVIEW_QUALITY } from './photoRequest';
import { renderScanPage } from './scan-rendering/renderScanPage';

/** About 220 dpi on A4. Skia calls are synchronous, so the size is capped. */
export const SCAN_OUTPUT = { maxSide: 2600, quality: 85 };

export function getScanPageIdentity({
  imageUri,
  corners,
  filter,
  rotation,
}: ScanPage): unknown[] {
  return ['scanPage', imageUri, corners, filter, rotation];
}

export function createScanPageRequest(page: ScanPage): ImageRequest {
  return {
    identity: getScanPageIdentity(page),
    async renderImage(services, maxSide) {
      // The sheet covers only part of the photo, so the copy is larger than the result.
      const { uri } = await services.imageCodec.downscaleImage(
        page.imageUri,
        2 * maxSide,
        { format: 'jpeg', quality: PREVIEW_QUALITY },
      );
      return renderScanPage(
        services,
        { ...page, imageUri: uri },
        { maxSide, quality: PREVIEW_QUALITY },
      ).finally(() => releaseTemporaryFile(services.appFiles, uri));
    },
  };
}

export function renderScanOutput(
  services: Pick<Services, 'skia' | 'sourceReader' | 'appFiles'>,
  page: ScanPage,
): Promise<ImageFile> {
  return renderScanPage(services, page, SCAN_OUTPUT);
}
