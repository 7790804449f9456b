import { BATCH_LIMITS, useImagePicker } from '@/picking';

import { useRenameState } from './renameContexts';

export function useBatchPicker() {
  const [{ images }, dispatch] = useRenameState();
  return useImagePicker(images, BATCH_LIMITS, (selection) =>
    dispatch({ type: 'selected', selection }),
  );
}
