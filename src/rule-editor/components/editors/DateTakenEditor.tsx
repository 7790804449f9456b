import { ChipGroup, FieldRow, NumberField } from '@/components';
import { SHIFT_RANGE } from '@/naming/domain/blocks/dateTaken';
import { DATE_TIME_FORMATS } from '@/naming/domain/dateFormats';

import { DateFormatChips } from './DateFormatChips';
import { FallbackEditor } from './FallbackEditor';
import type { BlockEditorProps } from '../../types';

const DIRECTION_OPTIONS = [
  { value: 'none', label: 'No shift' },
  { value: 'later', label: 'Shift later' },
  { value: 'earlier', label: 'Shift earlier' },
] as const;

const SHIFT_FIELDS = [
  { key: 'shiftDays', label: 'Days' },
  { key: 'shiftHours', label: 'Hours' },
  { key: 'shiftMinutes', label: 'Minutes' },
] as const;

export function DateTakenEditor({
  block,
  onChange,
}: BlockEditorProps<'dateTaken'>) {
  return (
    <>
      <DateFormatChips
        formats={DATE_TIME_FORMATS}
        value={block.dateFormat}
        onChange={(dateFormat) => onChange({ ...block, dateFormat })}
      />
      <ChipGroup
        label="Was the camera’s clock wrong?"
        options={DIRECTION_OPTIONS}
        value={block.shiftDirection}
        onChange={(shiftDirection) => onChange({ ...block, shiftDirection })}
      />
      {block.shiftDirection !== 'none' && (
        <FieldRow>
          {SHIFT_FIELDS.map(({ key, label }) => (
            <NumberField
              key={key}
              label={label}
              range={SHIFT_RANGE}
              value={block[key]}
              onChange={(value) => onChange({ ...block, [key]: value })}
            />
          ))}
        </FieldRow>
      )}
      <FallbackEditor block={block} onChange={onChange} />
    </>
  );
}
