import type { NewFile, OutputDirectory, OutputStorage } from '@/services/types';

import { pickSystemDirectory } from './pickSystemDirectory';
import { withProviderErrors } from './providerErrors';
import { getDocumentStorage } from '../../modules/document-storage';

async function pickDirectory(): Promise<OutputDirectory | null> {
  const directory = await pickSystemDirectory();
  if (!directory) return null;
  // `directory.name` is derived from the document ID, which can be opaque.
  const name = await getDocumentStorage().getDirectoryName(directory.uri);
  return { uri: directory.uri, name };
}

async function createFile(
  directoryUri: string,
  name: string,
  mimeType: string,
): Promise<NewFile> {
  const storage = getDocumentStorage();
  const uri = await storage.createDocument(directoryUri, name, mimeType);
  return {
    copyFrom: withProviderErrors((sourceUri) =>
      storage.copyContent(sourceUri, uri),
    ),
    readInfo: withProviderErrors(async () => ({
      name: await storage.getDocumentName(uri),
      sizeBytes: await storage.getSize(uri),
    })),
    discard: withProviderErrors(() => storage.deleteDocument(uri)),
  };
}

export const androidOutputStorage: OutputStorage = {
  hasPersistentAccess: true,
  pickDirectory: withProviderErrors(pickDirectory),
  listNames: withProviderErrors((directoryUri) =>
    getDocumentStorage().listNames(directoryUri),
  ),
  hasEntry: withProviderErrors((directoryUri, name) =>
    getDocumentStorage().hasEntry(directoryUri, name),
  ),
  createFile: withProviderErrors(createFile),
};
