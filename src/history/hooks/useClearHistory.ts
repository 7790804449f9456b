import { useStoreMutation } from '@/components';
import { queryKeys } from '@/lib/queryKeys';

import { clearHistory } from '../domain/historyStore';

export function useClearHistory() {
  return useStoreMutation(clearHistory, queryKeys.history).mutate;
}
