import { DATE_FORMATS } from '@/naming/domain/dateFormats';

import type { BlockEditorProps } from '../../types';
import { DateFormatChips } from './DateFormatChips';
import { FallbackEditor } from './FallbackEditor';

export function PageDateEditor({
  block,
  onChange,
}: BlockEditorProps<'pageDate'>) {
  return (
    <>
      <DateFormatChips
        formats={DATE_FORMATS}
        value={block.dateFormat}
        onChange={(dateFormat) => onChange({ ...block, dateFormat })}
      />
      <FallbackEditor block={block} onChange={onChange} />
    </>
  );
}
