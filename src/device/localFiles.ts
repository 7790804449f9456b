import { Directory, File, Paths } from 'expo-file-system';

import type { AppPath } from '@/services/types';

import { joinUri } from './uris';

export function resolveAppPath([root, ...segments]: AppPath): string {
  const rootDirectory = root === 'cache' ? Paths.cache : Paths.document;
  return joinUri(rootDirectory.uri, ...segments);
}

/** Creates the parent directories of `path`, but not the file. */
export function prepareAppFile(path: AppPath): File {
  const uri = resolveAppPath(path);
  // `File.parentDirectory` decodes square brackets in the path.
  const parentUri = uri.slice(0, uri.lastIndexOf('/'));
  new Directory(parentUri).create({ intermediates: true, idempotent: true });
  return new File(uri);
}

/** `exists` is false for an entry of the other type, so both are checked. */
export function findEntry(uri: string): File | Directory | undefined {
  return [new File(uri), new Directory(uri)].find((entry) => entry.exists);
}

/** Throws for a missing file, which `File.size` does not. */
export function getFileSize(file: File): number {
  if (!file.exists) throw new Error(`File does not exist: ${file.name}`);
  return file.size;
}
