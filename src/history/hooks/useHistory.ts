import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import { useServices } from '@/services';

import { listHistory } from '../domain/historyStore';
import type { JobHistory } from '../types';

/** Undefined while loading. */
export function useHistory(): JobHistory[] | undefined {
  const { store } = useServices();
  return useQuery({
    queryKey: queryKeys.history,
    queryFn: () => listHistory(store),
  }).data;
}
