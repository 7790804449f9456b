import { useState } from 'react';

import { ChipGroup, Section, SegmentedControl } from '@/components';

import { CONVERSIONS } from '../conversions';
import { useConvertedText } from '../hooks/useConvertedText';
import type { UtilityScreenProps } from '../types';
import { ConversionResult } from './ConversionResult';
import { SourceTextCard } from './SourceTextCard';
import { TextToolLayout } from './TextToolLayout';

interface Props extends UtilityScreenProps {
  utilityId: keyof typeof CONVERSIONS;
}

export function ConverterScreen({ utilityId, onBack }: Props) {
  const options = CONVERSIONS[utilityId].map((value) => ({
    value,
    label: value.label,
  }));
  const [conversion, setConversion] = useState(options[0].value);
  const [text, setText] = useState('');
  const result = useConvertedText(text, conversion);
  const ConversionPicker = options.length > 2 ? ChipGroup : SegmentedControl;
  return (
    <TextToolLayout
      utilityId={utilityId}
      output={result.output}
      onBack={onBack}
    >
      <ConversionPicker
        label="Conversion"
        options={options}
        value={conversion}
        onChange={setConversion}
      />
      <SourceTextCard text={text} onChange={setText} />
      <Section title="Result">
        <ConversionResult {...result} />
      </Section>
    </TextToolLayout>
  );
}
