import type { RecognizedText } from '@/services/types';

export interface OcrSource {
  name: string;
  uri: string;
  recognizeText(): Promise<RecognizedText>;
}

export interface OcrResult extends RecognizedText {
  id: string;
  sourceUri: string;
  createdAt: string;
}

/** The outcome of recognizing one image, or all pages of a scan. */
export interface OcrOutcome {
  results: OcrResult[];
  failures: { name: string; reason: string }[];
}
