import { Image } from 'expo-image';

import type { ImageCodec, ImageEncoding, ImageFile } from '@/services/types';

import { deleteTemporaryFile } from './cache';
import { withProviderErrors } from './providerErrors';
import { reencodeImage } from './reencodeImage';

/** Subsamples while decoding, so the full-size bitmap is never allocated. */
async function downscaleImage(
  uri: string,
  maxSide: number,
  encoding: ImageEncoding,
): Promise<ImageFile> {
  const image = await Image.loadAsync(
    { uri },
    { maxWidth: maxSide, maxHeight: maxSide },
  );
  try {
    return image.isAnimated
      ? await downscaleFirstFrame(uri, maxSide, encoding)
      : await reencodeImage(image, encoding);
  } finally {
    image.release();
  }
}

/** The manipulator rejects a reference to an animated image on Android. */
async function downscaleFirstFrame(
  uri: string,
  maxSide: number,
  encoding: ImageEncoding,
): Promise<ImageFile> {
  const frame = await reencodeImage(uri, { format: 'png', quality: 100 });
  try {
    return await downscaleImage(frame.uri, maxSide, encoding);
  } finally {
    deleteTemporaryFile(frame.uri);
  }
}

export const imageCodec: ImageCodec = {
  reencodeImage: withProviderErrors(reencodeImage),
  downscaleImage: withProviderErrors(downscaleImage),
};
