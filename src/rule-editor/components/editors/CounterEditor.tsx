import { Chip, Notice, RowGroup, SwitchRow } from '@/components';

import { CounterFields } from './CounterFields';
import type { BlockEditorProps } from '../../types';

export function CounterEditor({
  block,
  onChange,
}: BlockEditorProps<'counter'>) {
  return (
    <>
      <CounterFields block={block} onChange={onChange} />
      <RowGroup>
        <SwitchRow
          title="Restart when the name changes"
          description="Each day or product gets its own numbers"
          value={block.restartsPerGroup}
          onChange={(restartsPerGroup) =>
            onChange({ ...block, restartsPerGroup, groupStarts: [] })
          }
        />
      </RowGroup>
      {block.groupStarts.length > 0 && (
        <Notice
          tone="note"
          title="Names from earlier batches continue their numbers"
          actions={
            <Chip
              label="Start over"
              onPress={() => onChange({ ...block, groupStarts: [] })}
            />
          }
        />
      )}
    </>
  );
}
