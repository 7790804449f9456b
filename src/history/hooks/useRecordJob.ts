import { useStoreMutation } from '@/components';
import { QUERY_KEYS } from '@/lib/queryKeys';

import { recordJob } from '../domain/historyStore';

export function useRecordJob() {
  return useStoreMutation(recordJob, QUERY_KEYS.history).mutate;
}
