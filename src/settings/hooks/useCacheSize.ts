import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import { useServices } from '@/services';

export function useCacheSize() {
  const { appFiles } = useServices();
  return useQuery({
    queryKey: queryKeys.cacheSize,
    queryFn: () => appFiles.getCacheSize(),
    gcTime: 0,
  });
}
