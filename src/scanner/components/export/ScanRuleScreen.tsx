import { formatCount } from '@/lib/format';
import { RuleBuilderScreen } from '@/rule-editor';

import { useScanExport } from '../../hooks/scanContexts';

interface Props {
  onClose(): void;
}

export function ScanRuleScreen({ onClose }: Props) {
  const { editor, fieldRecognizer } = useScanExport();
  return (
    <RuleBuilderScreen
      subtitle={`Your scan · ${formatCount(fieldRecognizer.sources.length, 'file')}`}
      editor={editor}
      fieldRecognizer={fieldRecognizer}
      onBack={onClose}
      onPreview={onClose}
    />
  );
}
