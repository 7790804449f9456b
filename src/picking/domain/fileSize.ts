import { UserFacingError } from '@/lib/errors';
import type { PickedFile, SourceReader } from '@/services/types';

/** Resolves to the measured size, or rejects with `limitMessage`. */
export async function measureFileWithinLimit(
  sourceReader: SourceReader,
  file: PickedFile,
  maxBytes: number,
  limitMessage: string,
): Promise<number> {
  // The declared size comes first, because measuring can download the file.
  if ((file.sizeBytes ?? 0) > maxBytes) throw new UserFacingError(limitMessage);
  const sizeBytes = await sourceReader.getSize(file.uri);
  if (sizeBytes > maxBytes) throw new UserFacingError(limitMessage);
  return sizeBytes;
}
