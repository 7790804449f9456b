import { useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/lib/queryKeys';
import type { RenamePreset } from '@/naming/types';
import { useServices } from '@/services';

import { listPresets } from '../domain/presetStore';

/** Undefined while loading. */
export function usePresets(): RenamePreset[] | undefined {
  const { store } = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.presets,
    queryFn: () => listPresets(store),
  }).data;
}
