import { reencodeImage } from '@/services/portable/reencodeImage';
import type { ImageCodec, ImageEncoding, ImageFile } from '@/services/types';

import { createBlobUri, getBlob } from './blobUris';

export async function encodeCanvas(
  { width, height }: { width: number; height: number },
  { format, quality }: ImageEncoding,
  drawContent: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<ImageFile> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context)
    throw new Error(`no 2D context: width=${width}, height=${height}`);
  drawContent(context);
  const blob = await canvas.convertToBlob({
    type: `image/${format}`,
    quality: quality / 100,
  });
  // Frees the pixels now instead of at the next garbage collection.
  canvas.width = 0;
  return { uri: createBlobUri(blob), width, height };
}

export const browserImageCodec: ImageCodec = {
  reencodeImage,
  async downscaleImage(uri, maxSide, encoding) {
    const bitmap = await createImageBitmap(await getBlob(uri));
    const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    return encodeCanvas({ width, height }, encoding, (context) => {
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
    }).finally(() => bitmap.close());
  },
};
