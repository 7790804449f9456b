import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { StatCard } from '@/components';

import { countText } from '../domain/countText';
import type { UtilityScreenProps } from '../types';
import { SourceTextCard } from './SourceTextCard';
import { TextToolLayout } from './TextToolLayout';

export function CounterScreen({ onBack }: UtilityScreenProps) {
  const [text, setText] = useState('');
  const counts = useMemo(() => countText(text), [text]);
  const statistics = [
    { label: 'Words', count: counts.wordCount },
    { label: 'Characters', count: counts.characterCount },
    { label: 'Without spaces', count: counts.nonSpaceCharacterCount },
    { label: 'Lines', count: counts.lineCount },
  ];
  const summary = statistics
    .map(({ label, count }) => `${label}: ${count}`)
    .join('\n');
  return (
    <TextToolLayout
      utilityId="counter"
      output={text === '' ? '' : summary}
      onBack={onBack}
    >
      <SourceTextCard text={text} onChange={setText} />
      <View className="flex-row flex-wrap gap-2.5">
        {statistics.map((statistic) => (
          <StatCard key={statistic.label} {...statistic} />
        ))}
      </View>
    </TextToolLayout>
  );
}
