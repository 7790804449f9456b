import { formatCount } from '@/lib/format';
import { RuleBuilderScreen } from '@/rule-editor';

import { useScanExport } from '../../hooks/scanContexts';

interface Props {
  onClose(): void;
}

export function ScanRuleScreen({ onClose }: Props) {
  const { editor, reader } = useScanExport();
  return (
    <RuleBuilderScreen
      subtitle={`Your scan · ${formatCount(reader.sources.length, 'file')}`}
      editor={editor}
      reader={reader}
      onBack={onClose}
      onPreview={onClose}
    />
  );
}
