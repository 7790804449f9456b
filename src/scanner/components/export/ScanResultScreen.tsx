import { Button, useExclusiveAction } from '@/components';
import { ResultScreen } from '@/saving';

import { useScanDraft, useScanExport } from '../../hooks/scanContexts';

interface Props {
  onOpenPages(): void;
  onDone(): void;
}

export function ScanResultScreen({ onOpenPages, onDone }: Props) {
  const { discardDraft } = useScanDraft();
  const { result } = useScanExport();
  const runExclusively = useExclusiveAction();
  if (!result) return null;
  // A share sheet does not confirm that the files arrived, so the draft stays.
  const isSaved =
    result.state === 'done' && result.destination.kind === 'directory';

  return (
    <ResultScreen
      result={result}
      extraActions={
        <Button
          label="Back to pages"
          variant="secondary"
          onPress={onOpenPages}
        />
      }
      onDone={
        isSaved
          ? () => runExclusively(() => discardDraft().finally(onDone))
          : onDone
      }
    />
  );
}
