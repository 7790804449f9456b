import { Card, Section } from '@/components';
import { replaceBlock } from '@/naming/domain/rules';
import type { RenameBlock } from '@/naming/types';

import { CounterFields } from '../editors/CounterFields';
import { SeparatorEditor } from '../editors/SeparatorEditor';
import { TextEditor } from '../editors/TextEditor';

interface Props {
  blocks: RenameBlock[];
  onChange(blocks: RenameBlock[]): void;
}

export function SimpleRuleForm({ blocks, onChange }: Props) {
  const [prefix, separator, counter] = blocks;
  const updateBlock = (block: RenameBlock) =>
    onChange(replaceBlock(blocks, block));
  return (
    <Section title="Rule">
      <Card>
        {prefix.type === 'text' && (
          <TextEditor label="Prefix" block={prefix} onChange={updateBlock} />
        )}
        {separator.type === 'separator' && (
          <SeparatorEditor block={separator} onChange={updateBlock} />
        )}
        {counter.type === 'counter' && (
          <CounterFields block={counter} onChange={updateBlock} />
        )}
      </Card>
    </Section>
  );
}
