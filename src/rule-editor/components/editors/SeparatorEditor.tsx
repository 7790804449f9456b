import { ChipGroup } from '@/components';
import { SEPARATOR_OPTIONS } from '@/preferences';

import type { BlockEditorProps } from '../../types';

export function SeparatorEditor({
  block,
  onChange,
}: BlockEditorProps<'separator'>) {
  return (
    <ChipGroup
      label="Separator"
      options={SEPARATOR_OPTIONS}
      value={block.value}
      onChange={(value) => onChange({ ...block, value })}
    />
  );
}
