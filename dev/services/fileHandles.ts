import { getBlob } from './blobUris';

/** A rejection handler that turns a missing entry into null. */
export function ignoreMissingEntry(error: Error): null {
  if (error.name === 'NotFoundError') return null;
  throw error;
}

export function listEntryNames(
  directory: FileSystemDirectoryHandle,
): Promise<string[]> {
  return Array.fromAsync(directory.keys());
}

export async function copyIntoHandle(
  sourceUri: string,
  handle: FileSystemFileHandle,
): Promise<void> {
  const blob = await getBlob(sourceUri);
  const stream = await handle.createWritable();
  try {
    await stream.write(blob);
    await stream.close();
  } catch (error) {
    // An open stream would lock the file against removal.
    await stream.abort();
    throw error;
  }
}
