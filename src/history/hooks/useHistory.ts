import { useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/lib/queryKeys';
import { useServices } from '@/services';

import { listHistory } from '../domain/historyStore';
import type { JobHistory } from '../types';

/** Undefined while loading. */
export function useHistory(): JobHistory[] | undefined {
  const { store } = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.history,
    queryFn: () => listHistory(store),
  }).data;
}
