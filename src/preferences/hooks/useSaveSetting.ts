import { useStoreMutation } from '@/components';
import { QUERY_KEYS } from '@/lib/queryKeys';

import { writeSetting } from '../domain/settings';
import type { Setting } from '../types';

export function useSaveSetting<Value>(setting: Setting<Value>) {
  return useStoreMutation(
    (store, value: Value) => writeSetting(store, setting, value),
    QUERY_KEYS.settings,
  ).mutate;
}
