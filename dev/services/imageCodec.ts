import type { ImageCodec, ImageEncoding, ImageFile } from '@/services/types';

import { createBlobUri, getBlob } from './blobUris';

const imageWorker = new Worker('/imageWorker.js');

export function transcodeInWorker(
  source: Blob | ImageData,
  encoding: ImageEncoding,
  maxSide = Infinity,
): Promise<ImageFile> {
  return new Promise((resolve, reject) => {
    const { port1: replyPort, port2: workerPort } = new MessageChannel();
    replyPort.onmessage = ({ data: { blob, width, height, errorMessage } }) => {
      replyPort.close();
      if (blob) resolve({ uri: createBlobUri(blob), width, height });
      else reject(new Error(errorMessage));
    };
    imageWorker.postMessage({ source, maxSide, encoding }, [workerPort]);
  });
}

export const browserImageCodec: ImageCodec = {
  reencodeImage: async (uri, encoding) =>
    transcodeInWorker(await getBlob(uri), encoding),
  downscaleImage: async (uri, maxSide, encoding) =>
    transcodeInWorker(await getBlob(uri), encoding, maxSide),
};
