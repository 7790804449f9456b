import { Directory, File } from 'expo-file-system';

import type { NewFile, OutputDirectory, OutputStorage } from '@/services/types';

import { findEntry, getFileSize } from './localFiles';
import { pickSystemDirectory } from './pickSystemDirectory';
import { withProviderErrors } from './providerErrors';
import { joinUri } from './uris';

// iCloud stores a file that is not downloaded as `.<name>.icloud`.
const PLACEHOLDER_NAME = /^\.(.+)\.icloud$/;

const ROOT_DISPLAY_NAMES = new Map([
  ['com~apple~CloudDocs', 'iCloud Drive'],
  ['File Provider Storage', 'Files'],
]);

async function pickDirectory(): Promise<OutputDirectory | null> {
  const directory = await pickSystemDirectory();
  if (!directory) return null;
  const { uri, name } = directory;
  return { uri, name: ROOT_DISPLAY_NAMES.get(name) ?? name };
}

function listNames(directoryUri: string): string[] {
  return new Directory(directoryUri)
    .list()
    .map((entry) => entry.name.replace(PLACEHOLDER_NAME, '$1'));
}

function hasEntry(directoryUri: string, name: string): boolean {
  return [name, `.${name}.icloud`].some((storedName) =>
    findEntry(joinUri(directoryUri, storedName)),
  );
}

/** Every file in an unreachable directory appears not to exist. */
function assertDirectoryExists(directoryUri: string): void {
  if (!new Directory(directoryUri).exists) {
    throw new Error('The folder is no longer available');
  }
}

// The file first exists after `copyFrom`: `File.copy` fails on an existing
// entry, whereas `File.create` would remove it.
function createFile(directoryUri: string, name: string): NewFile {
  const file = new File(joinUri(directoryUri, name));
  let copyState: 'none' | 'started' | 'finished' = 'none';
  return {
    copyFrom: withProviderErrors(async (sourceUri) => {
      assertDirectoryExists(directoryUri);
      if (hasEntry(directoryUri, name)) {
        throw new Error(`${name} already exists`);
      }
      copyState = 'started';
      await new File(sourceUri).copy(file);
      copyState = 'finished';
    }),
    // A copy is never renamed, and `file.name` may be decomposed (NFD).
    readInfo: withProviderErrors(() => ({
      name,
      sizeBytes: getFileSize(file),
    })),
    discard: withProviderErrors(() => {
      if (copyState === 'none') return;
      assertDirectoryExists(directoryUri);
      // After a failed copy, the file is either partial or another app's, so it
      // is reported and not deleted.
      if (copyState === 'started' && file.exists) {
        throw new Error(`${name} exists after a failed copy`);
      }
      if (copyState === 'finished' && file.exists) file.delete();
      copyState = 'none';
    }),
  };
}

export const iosOutputStorage: OutputStorage = {
  hasPersistentAccess: false,
  pickDirectory: withProviderErrors(pickDirectory),
  listNames: withProviderErrors(listNames),
  hasEntry: withProviderErrors(hasEntry),
  createFile: withProviderErrors(createFile),
};
