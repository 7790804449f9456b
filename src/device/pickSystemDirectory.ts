import { Directory } from 'expo-file-system';

import { getErrorMessage } from '@/lib/errors';

// Both systems use this phrase. Their error codes differ, and Android derives
// its code from a class name that a minified build can rename.
const CANCELLATION_MESSAGE = 'cancelled by the user';

/** Resolves to null when the picker is cancelled. */
export async function pickSystemDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (getErrorMessage(error).includes(CANCELLATION_MESSAGE)) return null;
    throw error;
  }
}
