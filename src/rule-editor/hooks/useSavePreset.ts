import { useStoreMutation } from '@/components';
import { queryKeys } from '@/lib/queryKeys';

import { savePreset } from '../domain/presetStore';

export function useSavePreset() {
  return useStoreMutation(savePreset, queryKeys.presets).mutate;
}
