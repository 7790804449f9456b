import { useQueryClient } from '@tanstack/react-query';

import { useToast } from '@/components';
import { QUERY_KEYS } from '@/lib/queryKeys';
import { useServices } from '@/services';
import { useTaskRunner } from '@/tasks';

export function useClearCache() {
  const { appFiles } = useServices();
  const queryClient = useQueryClient();
  const runTask = useTaskRunner();
  const showToast = useToast();

  // Only one task runs at a time, so this can never delete a job's files.
  return () =>
    runTask('Clearing cache', async () => {
      queryClient.removeQueries({ queryKey: QUERY_KEYS.temporaryImages });
      await appFiles.clearCache();
      await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.cacheSize });
      showToast('Cache cleared');
    });
}
