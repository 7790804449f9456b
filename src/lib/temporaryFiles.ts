import type { AppFiles, AppPath } from '@/services/types';

import { createId } from './createId';

export function createTemporaryPath(extension: string): AppPath {
  return ['cache', 'temporary', `${createId()}.${extension}`];
}

/** Resolves to the URI of a new cache file. A failed write leaves no file. */
export async function writeTemporaryFile(
  appFiles: AppFiles,
  extension: string,
  bytes: Uint8Array,
): Promise<string> {
  const writer = await appFiles.openWriter(createTemporaryPath(extension));
  try {
    await writer.append(bytes);
  } catch (error) {
    await appFiles.deleteTemporaryFile(await writer.close());
    throw error;
  }
  return writer.close();
}
