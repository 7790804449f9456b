import { ChipGroup } from '@/components';
import {
  SIZE_FORMAT_EXAMPLES,
  SIZE_FORMATS,
} from '@/naming/domain/blocks/pixelSize';

import type { BlockEditorProps } from '../../types';

const FORMAT_OPTIONS = SIZE_FORMATS.map((value) => ({
  value,
  label: SIZE_FORMAT_EXAMPLES[value],
}));

export function PixelSizeEditor({
  block,
  onChange,
}: BlockEditorProps<'pixelSize'>) {
  return (
    <ChipGroup
      label="Looks like"
      options={FORMAT_OPTIONS}
      value={block.sizeFormat}
      onChange={(sizeFormat) => onChange({ ...block, sizeFormat })}
    />
  );
}
