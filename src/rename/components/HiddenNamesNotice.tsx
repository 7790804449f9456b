import { Chip, Notice } from '@/components';
import { formatCount } from '@/lib/format';

import { useRenameRule, useRenameState } from '../hooks/renameContexts';
import { useBatchPicker } from '../hooks/useBatchPicker';

export function HiddenNamesNotice() {
  const [{ images }] = useRenameState();
  const { rule } = useRenameRule().editor;
  const pickImages = useBatchPicker();
  const hiddenCount = images.filter((image) => image.isNameHidden).length;
  if (
    hiddenCount === 0 ||
    !rule.blocks.some((block) => block.type === 'original')
  )
    return null;
  return (
    <Notice
      title={`The gallery hid the real name of ${formatCount(hiddenCount, 'photo')}`}
      message="This rule uses original names. Pick the same photos again as files to get them."
      actions={
        <Chip
          label="Browse files"
          icon="folder-open-outline"
          onPress={() => pickImages('files')}
        />
      }
    />
  );
}
