import type { ImageCodec, ImageEncoding, ImageFile } from '@/services/types';

import { createBlobUri, getBlob } from './blobUris';
import { browserSourceReader } from './sourceReader';

const imageWorker = new Worker('/imageWorker.js');

export function transcodeInWorker(
  source: Blob | ImageData,
  encoding: ImageEncoding,
  { maxSide = Infinity, orientation = 1, blurSigma = 0 } = {},
): Promise<ImageFile> {
  return new Promise((resolve, reject) => {
    const { port1: replyPort, port2: workerPort } = new MessageChannel();
    replyPort.onmessage = ({ data: { blob, width, height, errorMessage } }) => {
      replyPort.close();
      if (blob) resolve({ uri: createBlobUri(blob), width, height });
      else reject(new Error(errorMessage));
    };
    const pixelBuffers =
      source instanceof ImageData ? [source.data.buffer] : [];
    imageWorker.postMessage(
      { source, maxSide, orientation, blurSigma, encoding },
      [workerPort, ...pixelBuffers],
    );
  });
}

/** Chromium applies the EXIF orientation of a JPEG or PNG, but not of a WebP. */
async function readUnappliedOrientation(uri: string): Promise<number> {
  const blob = await getBlob(uri);
  if ((await blob.slice(8, 12).text()) !== 'WEBP') return 1;
  const { readImageStructure } =
    await import('@/imaging/domain/image-structure/readImageStructure');
  return (await readImageStructure(browserSourceReader, uri)).orientation;
}

async function downscaleImage(
  uri: string,
  maxSide: number,
  encoding: ImageEncoding,
): Promise<ImageFile> {
  const orientation = await readUnappliedOrientation(uri);
  return transcodeInWorker(await getBlob(uri), encoding, {
    maxSide,
    orientation,
  });
}

export const browserImageCodec: ImageCodec = {
  reencodeImage: (uri, encoding) => downscaleImage(uri, Infinity, encoding),
  downscaleImage,
};
