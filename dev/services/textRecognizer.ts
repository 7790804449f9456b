import type { TextRecognizer } from '@/services/types';

import { createTesseractRecognizer } from './tesseractRecognizer';

export const browserTextRecognizer: TextRecognizer = createTesseractRecognizer({
  workerPath: '/vendor/worker.min.js',
  corePath: '/vendor',
  langPath: '/vendor',
});
