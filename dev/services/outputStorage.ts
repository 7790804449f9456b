import { get, set } from 'idb-keyval';

import { createId } from '@/lib/createId';
import { ignoreError } from '@/lib/errors';
import type { OutputStorage } from '@/services/types';

import {
  copyIntoHandle,
  ignoreMissingEntry,
  listEntryNames,
} from './fileHandles';

const handlesByUri = new Map<string, FileSystemDirectoryHandle>();

async function getDirectory(uri: string): Promise<FileSystemDirectoryHandle> {
  const openHandle = handlesByUri.get(uri);
  if (openHandle) return openHandle;
  const storedHandle = await get<FileSystemDirectoryHandle>(uri);
  if (
    !storedHandle ||
    (await storedHandle.requestPermission({ mode: 'readwrite' })) !== 'granted'
  ) {
    throw new Error('The browser no longer has access to it.');
  }
  handlesByUri.set(uri, storedHandle);
  return storedHandle;
}

async function hasEntry(directoryUri: string, name: string): Promise<boolean> {
  const directory = await getDirectory(directoryUri);
  const entry = await directory
    .getFileHandle(name)
    .catch((error) =>
      error.name === 'TypeMismatchError'
        ? 'directory'
        : ignoreMissingEntry(error),
    );
  return entry !== null;
}

export const browserOutputStorage: OutputStorage = {
  hasPersistentAccess: true,
  async pickDirectory() {
    const handle = await showDirectoryPicker({ mode: 'readwrite' }).catch(
      (error) => {
        if (error.name !== 'AbortError') throw error;
      },
    );
    if (!handle) return null;
    const uri = `directory:${createId()}`;
    handlesByUri.set(uri, handle);
    await set(uri, handle).catch(ignoreError);
    return { uri, name: handle.name };
  },
  listNames: async (directoryUri) =>
    listEntryNames(await getDirectory(directoryUri)),
  hasEntry,
  async createFile(directoryUri, name) {
    // The File System Access API has no exclusive create.
    if (await hasEntry(directoryUri, name))
      throw new Error(`${name} already exists`);
    const directory = await getDirectory(directoryUri);
    const handle = await directory.getFileHandle(name, { create: true });
    return {
      copyFrom: (sourceUri) => copyIntoHandle(sourceUri, handle),
      readInfo: async () => ({
        name: handle.name,
        sizeBytes: (await handle.getFile()).size,
      }),
      discard: () => directory.removeEntry(handle.name),
    };
  },
};
