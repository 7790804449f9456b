import { useQuery } from '@tanstack/react-query';

import { useFontsReady } from '@/design-system';
import { QUERY_KEYS } from '@/lib/queryKeys';
import { useSettingsReady } from '@/preferences';
import { useServices } from '@/services';

/** Whether fonts and settings are loaded and the previous run's cache is deleted. */
export function useStartupComplete(): boolean {
  const { appFiles } = useServices();
  const areFontsReady = useFontsReady();
  const areSettingsReady = useSettingsReady();
  // Awaited, so that it cannot delete a file that the user has just picked.
  const cacheCleanup = useQuery({
    queryKey: QUERY_KEYS.cacheCleanup,
    queryFn: () => appFiles.clearCache().then(() => null),
  });
  return areFontsReady && areSettingsReady && cacheCleanup.isFetched;
}
