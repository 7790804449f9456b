import { QueryClient } from '@tanstack/react-query';

import type { AppFiles, ImageFile } from '@/services/types';

import { releaseTemporaryFile } from './temporaryFiles';

/** Marks a query whose `data.uri` is deleted when the query is evicted. */
export const TEMPORARY_FILE_META = { ownsTemporaryFile: true };

export function createQueryClient(appFiles: AppFiles): QueryClient {
  // All data is local, and the default networkMode would pause it offline.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'removed' || !query.meta?.ownsTemporaryFile) return;
    const file: ImageFile | undefined = query.state.data;
    if (file) releaseTemporaryFile(appFiles, file.uri);
  });
  return queryClient;
}
