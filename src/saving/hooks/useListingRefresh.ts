import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';

/** Returns a function that makes any mounted preview list its directory again. */
export function useListingRefresh(): () => void {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({ queryKey: queryKeys.allDirectoryNames });
}
