import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { resolveAppPath } from './localFiles';

// The cache root also holds loaded fonts and system databases, which must stay.
const DISPOSABLE_DIRECTORY_NAMES = [
  'temporary',
  'shared',
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

// expo-image keeps these open, so only `Image.clearDiskCache` may empty them.
const IMAGE_CACHE_DIRECTORY_NAMES = [
  'image_manager_disk_cache',
  'com.hackemist.SDImageCache',
];

function findCacheDirectories(names: string[]): Directory[] {
  return names
    .map((name) => new Directory(resolveAppPath(['cache', name])))
    .filter((directory) => directory.exists);
}

/** `Directory.size` on iOS also counts the subdirectories' own records. */
function sumFileSizes(entries: (Directory | File)[]): number {
  return entries
    .map((entry) =>
      entry instanceof File ? entry.size : sumFileSizes(entry.list()),
    )
    .reduce((total, sizeBytes) => total + sizeBytes, 0);
}

export function getCacheSize(): number {
  return sumFileSizes(
    findCacheDirectories([
      ...DISPOSABLE_DIRECTORY_NAMES,
      ...IMAGE_CACHE_DIRECTORY_NAMES,
    ]),
  );
}

export async function clearCache(): Promise<void> {
  for (const directory of findCacheDirectories(DISPOSABLE_DIRECTORY_NAMES)) {
    directory.delete();
  }
  await Image.clearDiskCache();
}

export function deleteTemporaryFile(uri: string): void {
  if (!uri.startsWith('file:')) return;
  // The constructor resolves `..` segments, so compare `file.uri`, not `uri`.
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
