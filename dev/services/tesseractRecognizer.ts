import type { Worker, WorkerOptions } from 'tesseract.js';

import { getErrorMessage } from '@/lib/errors';
import type { TextRecognizer } from '@/services/types';

import { type BlurImage, recognizeLines } from './tesseractPasses';

type TesseractAssetPaths = Partial<
  Pick<WorkerOptions, 'workerPath' | 'corePath' | 'langPath'>
>;

export interface TesseractRecognizer extends TextRecognizer {
  /** Stops the worker, which otherwise keeps a Node process alive. */
  terminateWorker(): Promise<void>;
}

async function startWorker(assetPaths: TesseractAssetPaths): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  return new Promise((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      ...assetPaths,
      cacheMethod: 'none',
      workerBlobURL: false,
      // createWorker never settles when the language data fails to load.
      errorHandler: reject,
    }).then(resolve, reject);
  });
}

/** Starts its worker on the first call, and again after a failed start. */
export function createTesseractRecognizer(
  assetPaths: TesseractAssetPaths,
  blurImage: BlurImage,
): TesseractRecognizer {
  let workerPromise: Promise<Worker> | null = null;

  function getWorker(): Promise<Worker> {
    workerPromise ??= startWorker(assetPaths).catch((error) => {
      workerPromise = null;
      throw error;
    });
    return workerPromise;
  }

  return {
    async recognize(uri) {
      try {
        const blocks = await recognizeLines(await getWorker(), uri, blurImage);
        return { text: blocks.map(({ text }) => text).join('\n'), blocks };
      } catch (error) {
        // tesseract.js rejects with strings.
        throw new Error(getErrorMessage(error), { cause: error });
      }
    },
    async terminateWorker() {
      const worker = await workerPromise;
      workerPromise = null;
      await worker?.terminate();
    },
  };
}
