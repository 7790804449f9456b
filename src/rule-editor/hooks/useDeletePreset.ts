import { useStoreMutation } from '@/components';
import { queryKeys } from '@/lib/queryKeys';

import { deletePreset } from '../domain/presetStore';

export function useDeletePreset() {
  return useStoreMutation(deletePreset, queryKeys.presets).mutate;
}
