import { FieldRow, NumberField } from '@/components';
import {
  COUNTER_START_RANGE,
  COUNTER_STEP_RANGE,
} from '@/naming/domain/blocks/blockDefinition';
import { restartCounter } from '@/naming/domain/blocks/counter';
import { PAD_WIDTH_RANGE } from '@/preferences';

import type { BlockEditorProps } from '../../types';

export function CounterFields({
  block,
  onChange,
}: BlockEditorProps<'counter'>) {
  return (
    <FieldRow>
      <NumberField
        label="Start"
        range={COUNTER_START_RANGE}
        value={block.counterStart}
        onChange={(counterStart) =>
          onChange(restartCounter(block, counterStart))
        }
      />
      <NumberField
        label="Step"
        range={COUNTER_STEP_RANGE}
        value={block.counterStep}
        onChange={(counterStep) => onChange({ ...block, counterStep })}
      />
      <NumberField
        label="Pad width"
        range={PAD_WIDTH_RANGE}
        value={block.padWidth}
        onChange={(padWidth) => onChange({ ...block, padWidth })}
      />
    </FieldRow>
  );
}
