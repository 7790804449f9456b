import { Button, useExclusiveAction } from '@/components';
import { ResultScreen } from '@/saving';

import { useScanDraft, useScanExport } from '../../hooks/scanContexts';

interface Props {
  onOpenExport(): void;
  onOpenPages(): void;
  onDone(): void;
}

export function ScanResultScreen({ onOpenExport, onOpenPages, onDone }: Props) {
  const { discardDraft } = useScanDraft();
  const { result, excludeSavedFiles } = useScanExport();
  const runExclusively = useExclusiveAction();
  if (!result) return null;
  // A share sheet does not confirm that the files arrived, so the draft stays.
  const isSaved =
    result.state === 'done' && result.destination.kind === 'directory';

  function retryUnsavedFiles() {
    excludeSavedFiles();
    onOpenExport();
  }

  return (
    <ResultScreen
      result={result}
      extraActions={
        <>
          {result.outputs.some((output) => output.status !== 'saved') && (
            <Button
              label="Retry the rest"
              variant="secondary"
              onPress={retryUnsavedFiles}
            />
          )}
          <Button
            label="Back to pages"
            variant="secondary"
            onPress={onOpenPages}
          />
        </>
      }
      onDone={
        isSaved
          ? () => runExclusively(() => discardDraft().finally(onDone))
          : onDone
      }
    />
  );
}
