import { Card, Section } from '@/components';
import type { RenameBlock } from '@/naming/types';

import { CounterFields } from '../editors/CounterFields';
import { SeparatorEditor } from '../editors/SeparatorEditor';
import { TextEditor } from '../editors/TextEditor';

interface Props {
  blocks: RenameBlock[];
  onChange(block: RenameBlock): void;
}

export function SimpleRuleForm({ blocks, onChange }: Props) {
  const [prefix, separator, counter] = blocks;
  return (
    <Section title="Rule">
      <Card>
        {prefix.type === 'text' && (
          <TextEditor label="Prefix" block={prefix} onChange={onChange} />
        )}
        {separator.type === 'separator' && (
          <SeparatorEditor block={separator} onChange={onChange} />
        )}
        {counter.type === 'counter' && (
          <CounterFields key={counter.id} block={counter} onChange={onChange} />
        )}
      </Card>
    </Section>
  );
}
