import { useQuery } from '@tanstack/react-query';

import { useStoreMutation } from '@/components';
import { QUERY_KEYS } from '@/lib/queryKeys';
import { useServices } from '@/services';

import { clearJournal, readJournal } from '../domain/writeJournal';

/** The write that was in progress when the previous process ended. */
export function useInterruptedWrite() {
  const { store } = useServices();
  const { data: entry } = useQuery({
    queryKey: QUERY_KEYS.interruptedWrite,
    queryFn: () => readJournal(store),
  });
  const { mutate: dismissEntry } = useStoreMutation(
    clearJournal,
    QUERY_KEYS.interruptedWrite,
  );
  return { entry, dismissEntry };
}
