import { useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/lib/queryKeys';
import { useServices } from '@/services';

import { loadDraft } from '../domain/draftStore';

/** Undefined while loading. A failure reaches the screen's error boundary. */
export function useStoredDraft() {
  const services = useServices();
  // Never cached, because it only seeds the reducer each time the tool opens.
  return useQuery({
    queryKey: QUERY_KEYS.scanDraft,
    queryFn: () => loadDraft(services),
    gcTime: 0,
    throwOnError: true,
  }).data;
}
