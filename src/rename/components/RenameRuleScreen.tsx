import { formatCount } from '@/lib/format';
import { RuleBuilderScreen } from '@/rule-editor';

import { HiddenNamesNotice } from './HiddenNamesNotice';
import { getUnsavedImages } from '../domain/renameState';
import { useRenameRule, useRenameState } from '../hooks/renameContexts';

interface Props {
  onBack(): void;
  onPreview(): void;
}

export function RenameRuleScreen({ onBack, onPreview }: Props) {
  const [state, dispatch] = useRenameState();
  const { editor, fieldRecognizer } = useRenameRule();

  function openPreview() {
    dispatch({ type: 'previewed' });
    onPreview();
  }

  return (
    <RuleBuilderScreen
      subtitle={`Step 2 of 3 · ${formatCount(getUnsavedImages(state).length, 'photo')}`}
      editor={editor}
      fieldRecognizer={fieldRecognizer}
      notices={<HiddenNamesNotice />}
      onBack={onBack}
      onPreview={openPreview}
    />
  );
}
