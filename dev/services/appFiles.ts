import type { AppFiles, AppPath } from '@/services/types';

import { createBlobUri, revokeBlobUri } from './blobUris';
import {
  copyIntoHandle,
  ignoreMissingEntry,
  listEntryNames,
} from './fileHandles';

const pathsByUri = new Map<string, AppPath>();

async function openDirectory(
  segments: readonly string[],
  create = false,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments)
    directory = await directory.getDirectoryHandle(segment, { create });
  return directory;
}

async function openFile(
  path: AppPath,
  create = false,
): Promise<FileSystemFileHandle> {
  const directory = await openDirectory(path.slice(0, -1), create);
  return directory.getFileHandle(path[path.length - 1], { create });
}

async function createFileUri(
  path: AppPath,
  handle: FileSystemFileHandle,
): Promise<string> {
  const uri = createBlobUri(await handle.getFile());
  pathsByUri.set(uri, path);
  return uri;
}

async function deleteEntry(segments: readonly string[]): Promise<void> {
  await openDirectory(segments.slice(0, -1))
    .then((parent) =>
      parent.removeEntry(segments[segments.length - 1], { recursive: true }),
    )
    .catch(ignoreMissingEntry);
}

async function measureDirectory(
  directory: FileSystemDirectoryHandle,
): Promise<number> {
  let totalBytes = 0;
  for await (const handle of directory.values()) {
    totalBytes +=
      handle.kind === 'file'
        ? (await handle.getFile()).size
        : await measureDirectory(handle);
  }
  return totalBytes;
}

/** The app's sandbox is the origin private file system. */
export const browserAppFiles: AppFiles = {
  async openWriter(path) {
    const handle = await openFile(path, true);
    const stream = await handle.createWritable();
    return {
      append: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
      async close() {
        await stream.close();
        return createFileUri(path, handle);
      },
    };
  },
  async copyFile(sourceUri, path) {
    const handle = await openFile(path, true);
    await copyIntoHandle(sourceUri, handle);
    return createFileUri(path, handle);
  },
  findFileUri: (path) =>
    openFile(path).then(
      (handle) => createFileUri(path, handle),
      ignoreMissingEntry,
    ),
  listNames: async (path) =>
    (await openDirectory(path).then(listEntryNames, ignoreMissingEntry)) ?? [],
  deletePath: deleteEntry,
  async deleteTemporaryFile(uri) {
    const path = pathsByUri.get(uri);
    if (path?.[0] === 'documents') return;
    pathsByUri.delete(uri);
    revokeBlobUri(uri);
    if (path) await deleteEntry(path);
  },
  getCacheSize: async () =>
    (await openDirectory(['cache']).then(
      measureDirectory,
      ignoreMissingEntry,
    )) ?? 0,
  clearCache: () => deleteEntry(['cache']),
};
