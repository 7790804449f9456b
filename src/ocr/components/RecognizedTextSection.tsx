import { useMemo } from 'react';

import { Card, Section, SelectableText } from '@/components';
import { formatCount } from '@/lib/format';
import { detectLanguage } from '@/reading';

import { countTextLines } from '../domain/recognizeSources';

interface Props {
  text: string;
}

export function RecognizedTextSection({ text }: Props) {
  const language = useMemo(() => detectLanguage(text), [text]);
  return (
    <Section
      title="Text"
      detail={`${formatCount(countTextLines(text), 'line')} · Language: ${language ?? 'unknown'}`}
    >
      <Card>
        <SelectableText text={text} />
      </Card>
    </Section>
  );
}
