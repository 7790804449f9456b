import { useState } from 'react';

import { Card, ChipGroup, Section, TextField } from '@/components';
import type { PageField, PageFieldName } from '@/naming/types';
import { parseTypedFieldValue, useDateOrder } from '@/reading';

interface Props {
  fieldName: PageFieldName;
  field: PageField;
  onCorrect(value: string | null): void;
}

function describeConfidence({
  value,
  isConfident,
}: PageField): string | undefined {
  if (value === null) return 'Not found';
  return isConfident ? undefined : 'Not sure: tap the right one';
}

export function PageFieldEditor({ fieldName, field, onCorrect }: Props) {
  const dateOrder = useDateOrder();
  const [text, setText] = useState('');
  const parseText = (typedText: string) =>
    parseTypedFieldValue(fieldName, typedText, dateOrder);
  const parsed = text.trim() === '' ? null : parseText(text);

  function handleChangeText(typedText: string) {
    setText(typedText);
    const result = parseText(typedText);
    onCorrect('value' in result ? result.value : null);
  }

  function selectCandidate(value: string) {
    setText('');
    onCorrect(value);
  }

  return (
    <Section title={fieldName} detail={describeConfidence(field)}>
      <Card>
        {field.candidates.length > 0 && (
          <ChipGroup
            label="Found on the page"
            options={field.candidates.map((value) => ({ value, label: value }))}
            value={field.isConfident ? (field.value ?? '') : ''}
            onChange={selectCandidate}
          />
        )}
        <TextField
          label={`Type the ${fieldName}`}
          value={text}
          inputMode={fieldName === 'total' ? 'decimal' : 'text'}
          onChangeText={handleChangeText}
          error={parsed && 'error' in parsed ? parsed.error : null}
        />
      </Card>
    </Section>
  );
}
