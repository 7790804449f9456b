import { useQuery } from '@tanstack/react-query';

import { useStoreMutation } from '@/components';
import { queryKeys } from '@/lib/queryKeys';
import { useServices } from '@/services';

import { clearJournal, readJournal } from '../domain/writeJournal';

/** The write that was in progress when the previous process ended. */
export function useInterruptedWrite() {
  const { store } = useServices();
  const { data: entry } = useQuery({
    queryKey: queryKeys.interruptedWrite,
    queryFn: () => readJournal(store),
  });
  const { mutate: dismissEntry } = useStoreMutation(
    clearJournal,
    queryKeys.interruptedWrite,
  );
  return { entry, dismissEntry };
}
