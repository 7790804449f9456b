import { useStoreMutation } from '@/components';
import { queryKeys } from '@/lib/queryKeys';

import { writeSetting } from '../domain/settings';
import type { Setting } from '../types';

export function useSaveSetting<Value>(setting: Setting<Value>) {
  return useStoreMutation(
    (store, value: Value) => writeSetting(store, setting, value),
    queryKeys.settings,
  ).mutate;
}
