import type { TextRecognizer } from '@/services/types';

import { getBlob, revokeBlobUri } from './blobUris';
import { transcodeInWorker } from './imageCodec';
import { createTesseractRecognizer } from './tesseractRecognizer';

async function blurImage(uri: string, sigma: number): Promise<Blob> {
  const file = await transcodeInWorker(
    await getBlob(uri),
    { format: 'png', quality: 100 },
    { blurSigma: sigma },
  );
  return getBlob(file.uri).finally(() => revokeBlobUri(file.uri));
}

export const browserTextRecognizer: TextRecognizer = createTesseractRecognizer(
  {
    workerPath: '/vendor/worker.min.js',
    corePath: '/vendor',
    langPath: '/vendor',
  },
  blurImage,
);
