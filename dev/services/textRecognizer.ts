import type { TextRecognizer } from '@/services/types';

import { getBlob } from './blobUris';
import { createTesseractRecognizer } from './tesseractRecognizer';

async function blurImage(uri: string, sigma: number): Promise<Blob> {
  const bitmap = await createImageBitmap(await getBlob(uri));
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  // The blur fades to transparency at the border, where this copy shows.
  context.drawImage(bitmap, 0, 0);
  context.filter = `blur(${sigma}px)`;
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return canvas.convertToBlob();
}

export const browserTextRecognizer: TextRecognizer = createTesseractRecognizer(
  {
    workerPath: '/vendor/worker.min.js',
    corePath: '/vendor',
    langPath: '/vendor',
  },
  blurImage,
);
