import {
  useMutation,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { useServices, type KeyValueStore } from '@/services';

import { useToast } from './useToast';

/** A store write that reports its failure and then refetches `queryKey`. */
export function useStoreMutation<Input = void>(
  writeToStore: (store: KeyValueStore, input: Input) => Promise<unknown>,
  queryKey?: QueryKey,
) {
  const { store } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    // Mutations that share a scope run in order, so the last write wins.
    scope: { id: 'store' },
    mutationFn: (input: Input) => writeToStore(store, input),
    onError: () => showToast('Could not save'),
    onSettled: () => queryKey && queryClient.invalidateQueries({ queryKey }),
  });
}
