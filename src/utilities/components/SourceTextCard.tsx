import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import {
  Card,
  Chip,
  ChipRow,
  TextField,
  useExclusiveAction,
  useToast,
} from '@/components';
import { formatInteger } from '@/lib/format';

import { MAX_TEXT_LENGTH } from '../domain/textLimit';
import { getTextPreview } from '../textPreview';

interface Props {
  text: string;
  onChange(text: string): void;
}

export function SourceTextCard({ text, onChange }: Props) {
  const runExclusively = useExclusiveAction();
  const showToast = useToast();
  const [isOverLimit, setIsOverLimit] = useState(false);
  const preview = getTextPreview(text);

  function changeText(newText: string) {
    setIsOverLimit(newText.length > MAX_TEXT_LENGTH);
    if (newText.length <= MAX_TEXT_LENGTH) onChange(newText);
  }

  async function pasteText() {
    const pastedText = await getStringAsync();
    if (pastedText === '') showToast('The clipboard has no text');
    else changeText(pastedText);
  }

  return (
    <Card>
      <TextField
        multiline
        label="Text"
        placeholder="Type or paste here"
        value={preview ?? text}
        readOnly={preview !== null}
        onChangeText={changeText}
        hint={
          preview === null
            ? undefined
            : 'Too long to edit here. Only its start is shown, and all of it is used.'
        }
        error={
          isOverLimit
            ? `That text is over the limit of ${formatInteger(MAX_TEXT_LENGTH)} characters`
            : null
        }
      />
      <ChipRow>
        <Chip
          label="Paste"
          icon="clipboard-outline"
          onPress={() => runExclusively(pasteText)}
        />
        <Chip label="Clear" icon="close" onPress={() => changeText('')} />
      </ChipRow>
    </Card>
  );
}
