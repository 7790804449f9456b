import { useStoreMutation } from '@/components';
import { QUERY_KEYS } from '@/lib/queryKeys';

import { deletePreset } from '../domain/presetStore';

export function useDeletePreset() {
  return useStoreMutation(deletePreset, QUERY_KEYS.presets).mutate;
}
