import type { ReactNode } from 'react';

import { Button, ButtonRow, Notice, Sheet } from '@/components';

import type { SaveActions } from '../hooks/useSaveActions';

interface Props {
  title: string;
  actions: SaveActions;
  /** Shown after an error, so that a taken name can be changed right here. */
  nameField: ReactNode;
  /** Always shows `nameField`, for a screen that has none of its own. */
  showsNameField?: boolean;
}

export function DestinationSheet({
  title,
  actions,
  nameField,
  showsNameField = false,
}: Props) {
  const error = actions.prompt?.error ?? null;
  return (
    <Sheet title={title} onClose={actions.closePrompt}>
      {error !== null && (
        <Notice title="Not saved" message={error} tone="danger" />
      )}
      {(showsNameField || error !== null) && nameField}
      <ButtonRow>
        <Button
          label="Share"
          variant="secondary"
          submitsForm
          onPress={actions.shareFiles}
        />
        <Button
          label="Save to folder"
          submitsForm
          onPress={actions.saveToDirectory}
        />
      </ButtonRow>
    </Sheet>
  );
}
