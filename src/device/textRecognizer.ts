import type { TextLine } from 'expo-mlkit-ocr';

import type {
  RecognizedText,
  TextBlock,
  TextRecognizer,
} from '@/services/types';

import { withProviderErrors } from './providerErrors';

function convertLine({ text, boundingBox }: TextLine): TextBlock {
  // On Android, `boundingBox` is an empty object when ML Kit reports none.
  const { x = 0, y = 0, width = 0, height = 0 } = boundingBox;
  return { text, box: [x, y, width, height] };
}

/** Defers the library's evaluation from start-up to the first recognition. */
function loadOcrLibrary(): typeof import('expo-mlkit-ocr') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('expo-mlkit-ocr');
}

async function recognize(uri: string): Promise<RecognizedText> {
  const { text, blocks } = await loadOcrLibrary().recognizeText(uri);
  // Vision returns the whole page as one block, so lines are the common unit.
  const lines = blocks.flatMap((block) => block.lines);
  return { text, blocks: lines.map(convertLine) };
}

export const textRecognizer: TextRecognizer = {
  recognize: withProviderErrors(recognize),
};
