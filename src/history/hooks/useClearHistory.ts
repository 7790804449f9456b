import { useStoreMutation } from '@/components';
import { QUERY_KEYS } from '@/lib/queryKeys';

import { clearHistory } from '../domain/historyStore';

export function useClearHistory() {
  return useStoreMutation(clearHistory, QUERY_KEYS.history).mutate;
}
