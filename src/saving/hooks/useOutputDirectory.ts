import {
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { QUERY_KEYS } from '@/lib/queryKeys';
import type { DirectoryListing } from '@/naming/types';
import { readSetting, useSaveSetting } from '@/preferences';
import {
  useServices,
  type OutputDirectory,
  type OutputStorage,
} from '@/services';

import { readDirectoryListing } from '../domain/directoryListing';
import { createDirectorySetting } from '../domain/directorySetting';

export type OutputDirectoryState = ReturnType<typeof useOutputDirectory>;

function getListingOptions(
  outputStorage: OutputStorage,
  directory: OutputDirectory | null,
) {
  return queryOptions({
    queryKey: QUERY_KEYS.directoryNames(directory?.uri),
    queryFn: directory
      ? () => readDirectoryListing(outputStorage, directory)
      : skipToken,
    staleTime: 0,
    gcTime: 1000,
  });
}

/** The directory remembered under `settingKey`, and the names inside it. */
export function useOutputDirectory(settingKey: string) {
  const { outputStorage, store } = useServices();
  const queryClient = useQueryClient();
  const setting = createDirectorySetting(settingKey);
  const saveDirectory = useSaveSetting(setting);

  // Without persistent access, the query cache remembers it for this process.
  const { data: directory = null } = useQuery({
    queryKey: QUERY_KEYS.outputDirectory(settingKey),
    queryFn: () =>
      outputStorage.hasPersistentAccess ? readSetting(store, setting) : null,
    gcTime: Infinity,
  });
  const listingQuery = useQuery(getListingOptions(outputStorage, directory));

  /** Resolves to null when the listing fails, which sets `listingError`. */
  function refreshListing(
    target: OutputDirectory,
  ): Promise<DirectoryListing | null> {
    return queryClient
      .fetchQuery(getListingOptions(outputStorage, target))
      .catch(() => null);
  }

  async function pickDirectory(): Promise<OutputDirectory | null> {
    const pickedDirectory = await outputStorage.pickDirectory();
    if (!pickedDirectory) return null;
    queryClient.setQueryData(
      QUERY_KEYS.outputDirectory(settingKey),
      pickedDirectory,
    );
    if (outputStorage.hasPersistentAccess) saveDirectory(pickedDirectory);
    // Picking the same directory again must also check it again.
    refreshListing(pickedDirectory);
    return pickedDirectory;
  }

  return {
    directory,
    listing: listingQuery.isSuccess ? listingQuery.data : null,
    listingError: listingQuery.error,
    isListing: listingQuery.isFetching,
    pickDirectory,
    refreshListing,
  };
}
