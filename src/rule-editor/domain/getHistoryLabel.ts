import { getRequiredPageFields } from '@/naming/domain/rules';
import type { RenameBlock } from '@/naming/types';

/** `fileName`, unless it contains recognized text, which history never stores. */
export function getHistoryLabel(
  blocks: RenameBlock[],
  fileName: string,
): string {
  const fieldNames = getRequiredPageFields(blocks);
  return fieldNames.length === 0
    ? fileName
    : `files named by ${fieldNames.join(', ')}`;
}
