import { useQueryClient } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/lib/queryKeys';

/** Returns a function that makes any mounted preview list its directory again. */
export function useListingRefresh(): () => void {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.allDirectoryNames });
}
