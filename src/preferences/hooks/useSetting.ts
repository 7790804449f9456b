import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { QUERY_KEYS } from '@/lib/queryKeys';
import { useServices, type KeyValueStore } from '@/services';

import { parseSetting, readStoredSettings } from '../domain/settings';
import type { Setting } from '../types';

function getSettingsOptions(store: KeyValueStore) {
  return queryOptions({
    queryKey: QUERY_KEYS.settings,
    queryFn: () => readStoredSettings(store),
  });
}

/** The app waits for this at start, so no screen sees a setting load. */
export function useSettingsReady(): boolean {
  return useQuery(getSettingsOptions(useServices().store)).isFetched;
}

export function useSetting<Value>(setting: Setting<Value>): Value {
  const { data: json } = useQuery({
    ...getSettingsOptions(useServices().store),
    select: (settings) => settings[setting.key],
  });
  return useMemo(() => parseSetting(json, setting), [json, setting]);
}
