import { convertToJpeg } from '@/imaging/domain/convertToJpeg';
import { readImageStructure } from '@/imaging/domain/image-structure/readImageStructure';
import type { ImageServices } from '@/imaging/types';
import { createId } from '@/lib/createId';
import { releaseTemporaryFile } from '@/lib/temporaryFiles';
import type { ImageFile } from '@/services/types';

import type { DraftPage, PageOrigin } from '../types';
import { GUIDE_CORNERS } from './cropGeometry';
import { getPagePath } from './draftStore';

// Bounds the bitmap that Skia decodes for every rendering of the page.
const MAX_PHOTO_SIDE = 3200;
const PHOTO_ENCODING = { format: 'jpeg', quality: 92 } as const;

async function normalizePhoto(
  services: ImageServices,
  uri: string,
): Promise<ImageFile> {
  const { imageCodec, sourceReader, appFiles } = services;
  const structure = await readImageStructure(sourceReader, uri);
  if (!structure.hasAlpha)
    return imageCodec.downscaleImage(uri, MAX_PHOTO_SIDE, PHOTO_ENCODING);
  const opaqueFile = await convertToJpeg(
    services,
    uri,
    structure,
    PHOTO_ENCODING.quality,
  );
  return imageCodec
    .downscaleImage(opaqueFile.uri, MAX_PHOTO_SIDE, PHOTO_ENCODING)
    .finally(() => releaseTemporaryFile(appFiles, opaqueFile.uri));
}

/** Stores an upright copy of the photo at `uri` in the draft's directory. */
export async function createDraftPage(
  services: ImageServices,
  uri: string,
  origin: PageOrigin,
): Promise<DraftPage> {
  const id = createId();
  const {
    uri: temporaryUri,
    width,
    height,
  } = await normalizePhoto(services, uri);
  const imageUri = await services.appFiles
    .copyFile(temporaryUri, getPagePath(id))
    .finally(() => releaseTemporaryFile(services.appFiles, temporaryUri));
  return {
    id,
    imageUri,
    imageSize: { width, height },
    corners: GUIDE_CORNERS,
    filter: 'original',
    rotation: 0,
    ...origin,
  };
}
