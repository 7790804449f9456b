import type { SkImage } from '@shopify/react-native-skia';

import { readImageStructure } from '@/imaging/domain/image-structure/readImageStructure';
import { getLongerSide, scaleSizeToArea } from '@/imaging/domain/sizes';
import { decodeImageFile } from '@/imaging/domain/skia/skiaImages';
import type { ImageServices } from '@/imaging/types';
import { releaseTemporaryFile } from '@/lib/temporaryFiles';

// A limit on the area, not on a side, keeps a long receipt wide enough to read.
const MAX_PIXEL_COUNT = 4_500_000;

/** Applies the EXIF orientation and limits the size. The caller disposes it. */
export async function loadUprightImage(
  services: ImageServices,
  uri: string,
): Promise<SkImage> {
  const structure = await readImageStructure(services.sourceReader, uri);
  const uprightFile = await services.imageCodec.downscaleImage(
    uri,
    getLongerSide(scaleSizeToArea(structure, MAX_PIXEL_COUNT)),
    { format: structure.hasAlpha ? 'png' : 'jpeg', quality: 95 },
  );
  try {
    return await decodeImageFile(services, uprightFile.uri);
  } finally {
    await releaseTemporaryFile(services.appFiles, uprightFile.uri);
  }
}
