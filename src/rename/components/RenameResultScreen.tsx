import { Button, useBackPress } from '@/components';
import { buildNames } from '@/naming/domain/buildNames';
import { advanceBlocks } from '@/naming/domain/rules';
import { ResultScreen, useListingRefresh } from '@/saving';

import { useRenameRule, useRenameState } from '../hooks/renameContexts';

interface Props {
  onOpenPreview(): void;
  onOpenSelection(): void;
  onDone(): void;
}

export function RenameResultScreen({
  onOpenPreview,
  onOpenSelection,
  onDone,
}: Props) {
  const [{ job, result }, dispatch] = useRenameState();
  const { editor, fieldRecognizer } = useRenameRule();
  const refreshListings = useListingRefresh();
  const hasUnsavedItems = job.items.some((item) => item.status !== 'saved');
  const isShared = job.destinationUri === null;

  function retryUnsavedItems() {
    dispatch({ type: 'retried' });
    refreshListings();
    onOpenPreview();
  }

  function startNextBatch() {
    const { blocks } = editor.rule;
    editor.setBlocks(
      advanceBlocks(blocks, buildNames(blocks, fieldRecognizer.sources)),
    );
    dispatch({ type: 'cleared' });
    onOpenSelection();
  }

  // Going back must not offer files that are already saved a second time.
  useBackPress(hasUnsavedItems ? retryUnsavedItems : onDone, !isShared);

  if (!result) return null;
  return (
    <ResultScreen
      result={result}
      onBack={isShared ? onOpenPreview : undefined}
      onDone={onDone}
      extraActions={
        <>
          {hasUnsavedItems && (
            <Button
              label="Retry the rest"
              variant="secondary"
              onPress={retryUnsavedItems}
            />
          )}
          {job.state !== 'cancelled' &&
            job.items.some((item) => item.status === 'saved') && (
              <Button
                label="Rename more"
                variant="secondary"
                onPress={startNextBatch}
              />
            )}
        </>
      }
    />
  );
}
