import { getErrorMessage, UserFacingError } from '@/lib/errors';
import type { NewFile, OutputDirectory } from '@/services/types';

import type { DestinationWriter, SavingServices } from '../types';
import { getMimeType } from './mimeTypes';
import { createNameConflictError, verifyCopySize } from './writeErrors';
import { clearJournal, writeJournal } from './writeJournal';

async function copyAndVerify(
  file: NewFile,
  name: string,
  sourceUri: string,
  sizeBytes: number,
): Promise<void> {
  await file.copyFrom(sourceUri);
  const written = await file.readInfo();
  // iOS may return the same name in NFD.
  if (written.name.normalize('NFC') !== name.normalize('NFC')) {
    throw new UserFacingError(
      `The folder changed the name to “${written.name}”`,
    );
  }
  verifyCopySize(written.sizeBytes, sizeBytes);
}

/** Rejects with `cause`, extended when the file could not be discarded. */
async function discardAndThrow(
  file: NewFile,
  name: string,
  cause: unknown,
): Promise<never> {
  try {
    await file.discard();
  } catch {
    const remainingFile = await file.readInfo().catch(() => ({ name }));
    throw new UserFacingError(
      `${getErrorMessage(cause)}. “${remainingFile.name}” could not be removed from the folder and may be incomplete.`,
    );
  }
  throw cause;
}

export async function openDirectoryWriter(
  { outputStorage, sourceReader, store }: SavingServices,
  directory: OutputDirectory,
): Promise<DestinationWriter> {
  return {
    existingNames: await outputStorage.listNames(directory.uri),
    async writeFile(name, sourceUri) {
      const sizeBytes = await sourceReader.getSize(sourceUri);
      if (sizeBytes === 0)
        throw new UserFacingError('The source file is empty');
      if (await outputStorage.hasEntry(directory.uri, name))
        throw createNameConflictError();
      await writeJournal(store, {
        fileName: name,
        directoryName: directory.name,
      });
      try {
        const file = await outputStorage.createFile(
          directory.uri,
          name,
          getMimeType(name),
        );
        await copyAndVerify(file, name, sourceUri, sizeBytes).catch((error) =>
          discardAndThrow(file, name, error),
        );
      } finally {
        await clearJournal(store);
      }
    },
  };
}
