import { DATE_FORMATS } from '@/naming/domain/dateFormats';

import { DateFormatChips } from './DateFormatChips';
import { FallbackEditor } from './FallbackEditor';
import type { BlockEditorProps } from '../../types';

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
