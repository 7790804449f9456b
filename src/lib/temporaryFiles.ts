import type { AppFiles, AppPath } from '@/services/types';

import { createId } from './createId';
import { ignoreError } from './errors';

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

/** Never rejects: a file that cannot be deleted now is deleted at next start. */
export function releaseTemporaryFile(
  appFiles: AppFiles,
  uri: string,
): Promise<void> {
  return appFiles.deleteTemporaryFile(uri).catch(ignoreError);
}
