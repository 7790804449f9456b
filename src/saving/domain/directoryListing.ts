import { formatInteger } from '@/lib/format';
import { getComparisonKey } from '@/naming/domain/fileNames';
import type { DirectoryListing } from '@/naming/types';
import type { OutputDirectory, OutputStorage } from '@/services/types';

export async function readDirectoryListing(
  outputStorage: OutputStorage,
  directory: OutputDirectory,
): Promise<DirectoryListing> {
  const names = await outputStorage.listNames(directory.uri);
  return {
    directoryName: directory.name,
    nameKeys: new Set(names.map(getComparisonKey)),
  };
}

/** A user-facing message, or null when none of `names` is in `listing`. */
export function describeNameConflicts(
  names: string[],
  { directoryName, nameKeys }: DirectoryListing,
): string | null {
  const existingNames = names.filter((name) =>
    nameKeys.has(getComparisonKey(name)),
  );
  if (existingNames.length === 0) return null;
  const subject =
    existingNames.length === 1
      ? `${existingNames[0]} already exists`
      : `${existingNames[0]} and ${formatInteger(existingNames.length - 1)} more already exist`;
  return `${subject} in ${directoryName}. Change the name, or choose another folder.`;
}
