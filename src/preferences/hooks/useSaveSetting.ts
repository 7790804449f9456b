import { useQueryClient } from '@tanstack/react-query';

import { useStoreMutation } from '@/components';
import { queryKeys } from '@/lib/queryKeys';

import { writeSetting } from '../domain/settings';
import type { Setting } from '../types';

export function useSaveSetting<Value>(setting: Setting<Value>) {
  const queryClient = useQueryClient();
  return useStoreMutation(async (store, value: Value) => {
    await writeSetting(store, setting, value);
    // Invalidation would hand the previous value to the next screen that mounts.
    queryClient.setQueryData(queryKeys.setting(setting.key), value);
  }).mutate;
}
