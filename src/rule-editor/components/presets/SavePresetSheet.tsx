import { useState } from 'react';

import { Button, ButtonRow, Sheet, TextField, useToast } from '@/components';
import type { RenameRule } from '@/naming/types';

import { findPresetByName } from '../../domain/presetStore';
import { usePresets } from '../../hooks/usePresets';
import { useSavePreset } from '../../hooks/useSavePreset';

const MAX_PRESET_NAME_LENGTH = 80;

interface Props {
  rule: RenameRule;
  onClose(): void;
}

export function SavePresetSheet({ rule, onClose }: Props) {
  const savePreset = useSavePreset();
  const showToast = useToast();
  const [text, setText] = useState('');
  const name = text.trim();
  const existingPreset = findPresetByName(usePresets() ?? [], name);

  function handleSuccess() {
    showToast('Preset saved');
    onClose();
  }

  return (
    <Sheet title="Save as preset" onClose={onClose}>
      <TextField
        label="Preset name"
        value={text}
        onChangeText={setText}
        autoCapitalize="sentences"
        maxLength={MAX_PRESET_NAME_LENGTH}
        hint={
          existingPreset &&
          `You already have a preset called ${existingPreset.name}.`
        }
      />
      <ButtonRow>
        <Button
          label={existingPreset ? 'Replace' : 'Save'}
          disabled={name === ''}
          onPress={() =>
            savePreset({ name, rule }, { onSuccess: handleSuccess })
          }
        />
      </ButtonRow>
    </Sheet>
  );
}
