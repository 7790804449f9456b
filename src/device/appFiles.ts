import { Directory, File, FileMode } from 'expo-file-system';

import type { AppFiles, AppPath, FileWriter } from '@/services/types';

import { clearCache, deleteTemporaryFile, getCacheSize } from './cache';
import { findEntry, prepareAppFile, resolveAppPath } from './localFiles';
import { withProviderErrors } from './providerErrors';
import { isContentUri } from './uris';
import { getDocumentStorage } from '../../modules/document-storage';

function openWriter(path: AppPath): FileWriter {
  const file = prepareAppFile(path);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    append: withProviderErrors((bytes) => handle.writeBytes(bytes)),
    close: withProviderErrors(() => {
      handle.close();
      return file.uri;
    }),
  };
}

async function copyFile(sourceUri: string, path: AppPath): Promise<string> {
  const file = prepareAppFile(path);
  if (file.exists) throw new Error(`path already exists: ${path.join('/')}`);
  try {
    if (isContentUri(sourceUri)) {
      // `File.copy` writes an empty file when the provider serves a pipe.
      await getDocumentStorage().copyContent(sourceUri, file.uri);
    } else {
      await new File(sourceUri).copy(file);
    }
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
  return file.uri;
}

function findFileUri(path: AppPath): string | null {
  const file = new File(resolveAppPath(path));
  return file.exists ? file.uri : null;
}

function listNames(path: AppPath): string[] {
  const directory = new Directory(resolveAppPath(path));
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

function deletePath(path: AppPath): void {
  findEntry(resolveAppPath(path))?.delete();
}

export const appFiles: AppFiles = {
  openWriter: withProviderErrors(openWriter),
  copyFile: withProviderErrors(copyFile),
  findFileUri: withProviderErrors(findFileUri),
  listNames: withProviderErrors(listNames),
  deletePath: withProviderErrors(deletePath),
  deleteTemporaryFile: withProviderErrors(deleteTemporaryFile),
  getCacheSize: withProviderErrors(getCacheSize),
  clearCache: withProviderErrors(clearCache),
};
