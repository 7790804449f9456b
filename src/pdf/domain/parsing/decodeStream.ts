import { decodePDFRawStream, type PDFRawStream } from 'pdf-lib/cjs';

import { BYTES_PER_MEGABYTE } from '@/lib/format';
import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import { lookupDict, lookupDicts, lookupNumber } from './dictEntries';

const CHUNK_BYTES = 32 * 1024;
const MAX_DECODED_BYTES = 60 * BYTES_PER_MEGABYTE;

function hasPredictor({ dict }: PDFRawStream): boolean {
  return [
    lookupDict(dict, 'DecodeParms'),
    ...lookupDicts(dict, 'DecodeParms'),
  ].some((parameters) => (lookupNumber(parameters, 'Predictor') ?? 1) > 1);
}

/** Decompression runs in JavaScript, so it proceeds in interruptible chunks. */
export async function decodeStream(
  stream: PDFRawStream,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  if (stream.contents.length === 0) return stream.contents;
  // pdf-lib would ignore the predictor and return the wrong bytes.
  if (hasPredictor(stream)) throw new Error('stream uses a Predictor');
  const decoder = decodePDFRawStream(stream);
  for (let size = 0; size < MAX_DECODED_BYTES; size += CHUNK_BYTES) {
    if (decoder.getBytes(CHUNK_BYTES).length < CHUNK_BYTES) {
      return decoder.decode();
    }
    await yieldAndCheckCancellation(signal);
  }
  throw new Error(`decoded stream exceeds ${MAX_DECODED_BYTES} bytes`);
}
