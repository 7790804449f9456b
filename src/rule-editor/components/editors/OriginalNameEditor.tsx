import {
  ChipGroup,
  FieldRow,
  NumberField,
  RowGroup,
  SwitchRow,
  TextField,
} from '@/components';
import { KEPT_LENGTH_RANGE } from '@/naming/domain/blocks/original';

import type { BlockEditorProps } from '../../types';

const CASE_OPTIONS = [
  { value: 'unchanged', label: 'As it is' },
  { value: 'lower', label: 'lower case' },
  { value: 'upper', label: 'UPPER CASE' },
  { value: 'title', label: 'Title Case' },
] as const;

const KEPT_PART_OPTIONS = [
  { value: 'all', label: 'Everything' },
  { value: 'first', label: 'The start' },
  { value: 'last', label: 'The end' },
] as const;

export function OriginalNameEditor({
  block,
  onChange,
}: BlockEditorProps<'original'>) {
  return (
    <>
      <FieldRow>
        <TextField
          label="Find"
          value={block.searchText}
          onChangeText={(searchText) => onChange({ ...block, searchText })}
        />
        <TextField
          label="Replace with"
          value={block.replacementText}
          onChangeText={(replacementText) =>
            onChange({ ...block, replacementText })
          }
        />
      </FieldRow>
      <ChipGroup
        label="Keep"
        options={KEPT_PART_OPTIONS}
        value={block.keptPart}
        onChange={(keptPart) => onChange({ ...block, keptPart })}
      />
      {block.keptPart !== 'all' && (
        <NumberField
          label="Characters to keep"
          range={KEPT_LENGTH_RANGE}
          value={block.keptLength}
          onChange={(keptLength) => onChange({ ...block, keptLength })}
        />
      )}
      <ChipGroup
        label="Case"
        options={CASE_OPTIONS}
        value={block.textCase}
        onChange={(textCase) => onChange({ ...block, textCase })}
      />
      <RowGroup>
        <SwitchRow
          title="Web-safe"
          description="Café Terrace (2) becomes cafe-terrace-2"
          value={block.isWebSafe}
          onChange={(isWebSafe) => onChange({ ...block, isWebSafe })}
        />
        <SwitchRow
          title="Match case"
          description="Finding img leaves IMG alone"
          value={block.matchesCase}
          onChange={(matchesCase) => onChange({ ...block, matchesCase })}
        />
      </RowGroup>
    </>
  );
}
