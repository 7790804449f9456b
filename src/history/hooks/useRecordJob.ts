import { useStoreMutation } from '@/components';
import { queryKeys } from '@/lib/queryKeys';

import { recordJob } from '../domain/historyStore';

export function useRecordJob() {
  return useStoreMutation(recordJob, queryKeys.history).mutate;
}
