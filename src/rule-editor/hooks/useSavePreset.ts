import { useStoreMutation } from '@/components';
import { QUERY_KEYS } from '@/lib/queryKeys';

import { savePreset } from '../domain/presetStore';

export function useSavePreset() {
  return useStoreMutation(savePreset, QUERY_KEYS.presets).mutate;
}
