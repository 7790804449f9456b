import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import { useServices } from '@/services';

import { readSetting } from '../domain/settings';
import type { Setting } from '../types';

/** Undefined while loading. */
export function useSetting<Value>(setting: Setting<Value>): Value | undefined {
  const { store } = useServices();
  return useQuery({
    queryKey: queryKeys.setting(setting.key),
    queryFn: () => readSetting(store, setting),
  }).data;
}
