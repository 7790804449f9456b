import { UserFacingError } from '@/lib/errors';
import type { SourceReader } from '@/services/types';

// Readers accept a header anywhere in the first kilobyte, and data after %%EOF.
const HEAD_LENGTH = 1024;
const TAIL_LENGTH = 32 * 1024;

/** Rejects a file that is empty, is not a PDF, or has lost its end. */
export async function verifyPdfHeaderAndTrailer(
  sourceReader: SourceReader,
  uri: string,
  sizeBytes: number,
): Promise<void> {
  if (sizeBytes === 0) throw new UserFacingError('This file is empty');
  const readText = async (offset: number, length: number) =>
    new TextDecoder().decode(await sourceReader.readRange(uri, offset, length));

  const head = await readText(0, HEAD_LENGTH);
  if (!head.includes('%PDF-'))
    throw new UserFacingError('This file is damaged or is not a PDF');

  const tail = await readText(
    Math.max(0, sizeBytes - TAIL_LENGTH),
    TAIL_LENGTH,
  );
  const endIndex = tail.lastIndexOf('%%EOF');
  // Linearized and updated files have earlier markers, with objects after them.
  if (endIndex === -1 || /\d obj\b/.test(tail.slice(endIndex))) {
    throw new UserFacingError(
      'This PDF is damaged: the end of the file is missing',
    );
  }
}
