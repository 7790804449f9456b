import { useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/lib/queryKeys';
import { useServices } from '@/services';

export function useCacheSize() {
  const { appFiles } = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.cacheSize,
    queryFn: () => appFiles.getCacheSize(),
    gcTime: 0,
  });
}
