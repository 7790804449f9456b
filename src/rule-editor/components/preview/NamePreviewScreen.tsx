import { useState, type ComponentProps, type ReactNode } from 'react';

import {
  Button,
  ConfirmSheet,
  ReorderableList,
  ScreenLayout,
  Section,
  useExclusiveAction,
} from '@/components';
import { formatCount } from '@/lib/format';
import {
  canSaveNames,
  canShareNames,
  markConflicts,
} from '@/naming/domain/markConflicts';
import { getRequiredPageFields } from '@/naming/domain/rules';
import type { NamedItem, RenameBlock } from '@/naming/types';
import {
  DirectoryCard,
  useOutputDirectory,
  type JobDestination,
} from '@/saving';
import { useTaskRunner } from '@/tasks';
import { raceWithCancellation } from '@/tasks/domain/cancellation';

import { useNamePlan } from '../../hooks/useNamePlan';
import type { FieldRecognizer, PreviewSource } from '../../types';
import { UnrecognizedPagesNotice } from '../UnrecognizedPagesNotice';
import { NameProblemNotice } from './NameProblemNotice';
import { PreviewItemSheet } from './PreviewItemSheet';
import { PreviewRow } from './PreviewRow';

type LayoutProps = Omit<ComponentProps<typeof ScreenLayout>, 'footer'>;

/** `children` stand between the directory card and the names. */
interface Props<Source extends PreviewSource> extends LayoutProps {
  blocks: RenameBlock[];
  fieldRecognizer: FieldRecognizer<Source>;
  directorySettingKey: string;
  saveLabel: string;
  onChangeBlocks(blocks: RenameBlock[]): void;
  onMove?(fromIndex: number, toIndex: number): void;
  onRun(items: NamedItem<Source>[], destination: JobDestination): Promise<void>;
}

export function NamePreviewScreen<Source extends PreviewSource>({
  blocks,
  fieldRecognizer,
  directorySettingKey,
  saveLabel,
  onChangeBlocks,
  onMove,
  onRun,
  children,
  sheet,
  ...headerProps
}: Props<Source>) {
  const directoryState = useOutputDirectory(directorySettingKey);
  const { items, conflictFix } = useNamePlan(
    blocks,
    fieldRecognizer.sources,
    directoryState.listing,
  );
  const runTask = useTaskRunner();
  const runExclusively = useExclusiveAction();
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const [isConfirmingShare, setIsConfirmingShare] = useState(false);
  const openItemIndex = items.findIndex((item) => item.id === openItemId);
  const locationCount = items.filter((item) => item.hasLocation).length;

  const shareItems = () =>
    runExclusively(() => onRun(items, { kind: 'share' }));

  async function saveItems() {
    const directory =
      directoryState.directory && !directoryState.listingError
        ? directoryState.directory
        : await directoryState.pickDirectory();
    if (!directory) return;
    // A failed listing or a new conflict reaches the screen through `directoryState`.
    const listing = await runTask('Checking names', ({ signal }) =>
      raceWithCancellation(directoryState.refreshListing(directory), signal),
    );
    if (listing && canSaveNames(markConflicts(items, listing)))
      await onRun(items, { kind: 'directory', directory });
  }

  function renderSheet(): ReactNode {
    if (isConfirmingShare) {
      return (
        <ConfirmSheet
          title={`${formatCount(locationCount, 'photo has', 'photos have')} a location`}
          message="The copies are exact, so anyone who receives them can see where they were taken."
          confirmLabel="Share anyway"
          onConfirm={shareItems}
          onClose={() => setIsConfirmingShare(false)}
        />
      );
    }
    if (openItemIndex === -1) return sheet;
    return (
      <PreviewItemSheet
        items={items}
        index={openItemIndex}
        fieldNames={getRequiredPageFields(blocks)}
        onCorrect={fieldRecognizer.correctField}
        onMove={onMove}
        onClose={() => setOpenItemId(null)}
      />
    );
  }

  return (
    <ScreenLayout
      {...headerProps}
      sheet={renderSheet()}
      footer={
        <>
          <Button
            label="Share"
            variant="secondary"
            submitsForm
            disabled={!canShareNames(items)}
            onPress={
              locationCount > 0 ? () => setIsConfirmingShare(true) : shareItems
            }
          />
          <Button
            label={saveLabel}
            submitsForm
            disabled={!canSaveNames(items)}
            onPress={() => runExclusively(saveItems)}
          />
        </>
      }
    >
      <ReorderableList
        items={items}
        onMove={(fromIndex, toIndex) => onMove?.(fromIndex, toIndex)}
        renderRow={(item, controls) => (
          <PreviewRow
            item={item}
            controls={onMove && controls}
            onPress={() => setOpenItemId(item.id)}
          />
        )}
        header={
          <>
            <DirectoryCard directoryState={directoryState} />
            {children}
            {fieldRecognizer.unrecognizedCount > 0 ? (
              <UnrecognizedPagesNotice
                unrecognizedCount={fieldRecognizer.unrecognizedCount}
                onRead={fieldRecognizer.recognizePages}
              />
            ) : (
              <NameProblemNotice
                items={items}
                conflictFix={conflictFix}
                onChangeBlocks={onChangeBlocks}
              />
            )}
            <Section title="New names" />
          </>
        }
      />
    </ScreenLayout>
  );
}
