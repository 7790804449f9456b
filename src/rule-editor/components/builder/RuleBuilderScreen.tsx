import { useState, type ReactNode } from 'react';

import { Button, ConfirmSheet, IconButton, ScreenLayout } from '@/components';

import type {
  BuilderSheet,
  FieldRecognizer,
  PreviewSource,
  RuleEditor,
} from '../../types';
import { LoadPresetSheet } from '../presets/LoadPresetSheet';
import { SavePresetSheet } from '../presets/SavePresetSheet';
import { UnrecognizedPagesNotice } from '../UnrecognizedPagesNotice';
import { BlockEditorSheet } from './BlockEditorSheet';
import { RuleForm } from './RuleForm';

interface Props {
  subtitle: string;
  editor: RuleEditor;
  fieldRecognizer: FieldRecognizer<PreviewSource>;
  notices?: ReactNode;
  onBack(): void;
  onPreview(): void;
}

export function RuleBuilderScreen({
  subtitle,
  editor,
  fieldRecognizer,
  notices,
  onBack,
  onPreview,
}: Props) {
  const [sheet, setSheet] = useState<BuilderSheet | null>(null);
  const closeSheet = () => setSheet(null);

  async function openPreview() {
    if (await fieldRecognizer.recognizePages()) onPreview();
  }

  function renderSheet(): ReactNode {
    switch (sheet?.kind) {
      case 'block': {
        const block = editor.rule.blocks.find(({ id }) => id === sheet.blockId);
        return (
          block && (
            <BlockEditorSheet
              block={block}
              editor={editor}
              sources={fieldRecognizer.sources}
              onClose={closeSheet}
            />
          )
        );
      }
      case 'loadPreset':
        return (
          <LoadPresetSheet onLoad={editor.loadRule} onClose={closeSheet} />
        );
      case 'savePreset':
        return <SavePresetSheet rule={editor.rule} onClose={closeSheet} />;
      case 'reset':
        return (
          <ConfirmSheet
            title="Start a new rule?"
            message="The current rule is replaced by the default one. Your presets stay."
            confirmLabel="Start new rule"
            onConfirm={editor.resetRule}
            onClose={closeSheet}
          />
        );
    }
  }

  return (
    <ScreenLayout
      title="Rule Builder"
      subtitle={subtitle}
      onBack={onBack}
      headerActions={
        <IconButton
          icon="refresh-outline"
          label="New rule"
          onPress={() => setSheet({ kind: 'reset' })}
        />
      }
      footer={<Button label="Preview all" submitsForm onPress={openPreview} />}
      sheet={renderSheet()}
    >
      <RuleForm
        editor={editor}
        sources={fieldRecognizer.sources}
        onOpenSheet={setSheet}
        notices={
          <>
            {notices}
            {fieldRecognizer.unrecognizedCount > 0 && (
              <UnrecognizedPagesNotice
                unrecognizedCount={fieldRecognizer.unrecognizedCount}
                onRead={fieldRecognizer.recognizePages}
              />
            )}
          </>
        }
      />
    </ScreenLayout>
  );
}
