import type { ImageFormat, ImageRequest } from '../types';

export const PREVIEW_QUALITY = 80;

export function createPhotoRequest(
  uri: string,
  format: ImageFormat,
): ImageRequest {
  return {
    identity: ['photo', uri],
    renderImage: ({ imageCodec }, maxSide) =>
      imageCodec.downscaleImage(uri, maxSide, {
        // PNG preserves the transparency that the other formats may have.
        format: format === 'jpeg' ? 'jpeg' : 'png',
        quality: PREVIEW_QUALITY,
      }),
  };
}
