import { createId } from '@/lib/createId';
import { formatByteSize } from '@/lib/format';
import { readPhotoMetadata } from '@/reading/domain/metadata/readPhotoMetadata';
import type { PickedFile, SourceReader } from '@/services/types';

import type { SelectedImage } from '../types';
import { measureFileWithinLimit } from './fileSize';
import { resolveExtension, verifyDeclaredType } from './imageTypes';
import { MAX_IMAGE_BYTES } from './limits';

// Android's photo picker names a file by its media ID, or by a cloud UUID.
const PLACEHOLDER_NAME_PATTERN =
  /^(\d+|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}.*)\.\w+$/i;

/** Rejects with the reason when `file` is not an acceptable image. */
export async function inspectImage(
  sourceReader: SourceReader,
  file: PickedFile,
  mayHideName: boolean,
): Promise<SelectedImage> {
  verifyDeclaredType(file);
  const sizeBytes = await measureFileWithinLimit(
    sourceReader,
    file,
    MAX_IMAGE_BYTES,
    `Over the ${formatByteSize(MAX_IMAGE_BYTES)} per-image limit`,
  );
  const metadata = await readPhotoMetadata(sourceReader, file.uri);
  const extension = resolveExtension(file, metadata.format);
  return {
    id: createId(),
    uri: file.uri,
    originalName: file.name ?? `photo.${extension}`,
    isNameHidden:
      file.name === null ||
      (mayHideName && PLACEHOLDER_NAME_PATTERN.test(file.name)),
    extension,
    sizeBytes,
    metadata,
  };
}
