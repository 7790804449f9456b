import { useState } from 'react';

import { IconButton } from '@/components';
import { formatByteSize, formatCount } from '@/lib/format';
import { sumSizeBytes } from '@/picking';
import { getHistoryLabel, NamePreviewScreen } from '@/rule-editor';
import { useJobRunner, type JobDestination } from '@/saving';

import { createRenameJob, planCopies } from '../domain/renameJob';
import { getUnsavedImages } from '../domain/renameState';
import { useRenameRule, useRenameState } from '../hooks/renameContexts';
import type { BatchItem, SortOrder } from '../types';
import { HiddenNamesNotice } from './HiddenNamesNotice';
import { SortSheet } from './SortSheet';

interface Props {
  onBack(): void;
  onResult(): void;
}

export function RenamePreviewScreen({ onBack, onResult }: Props) {
  const [state, dispatch] = useRenameState();
  const { editor, fieldRecognizer } = useRenameRule();
  const startJob = useJobRunner();
  const [isSortOpen, setIsSortOpen] = useState(false);
  const images = getUnsavedImages(state);

  async function runRenameJob(items: BatchItem[], destination: JobDestination) {
    const job = createRenameJob(items, editor.rule, destination);
    const summary = `Renamed to ${getHistoryLabel(editor.rule.blocks, items[0].newName)}`;
    dispatch({ type: 'started', job });
    const result = await startJob(
      {
        outputs: planCopies(items),
        history: { tool: 'rename', summary, details: job.presetSnapshot },
      },
      destination,
    );
    if (!result) return dispatch({ type: 'previewed' });
    dispatch({ type: 'finished', result });
    onResult();
  }

  function sortPhotos(order: SortOrder) {
    dispatch({ type: 'sorted', order });
    setIsSortOpen(false);
  }

  return (
    <NamePreviewScreen
      title="Preview"
      subtitle={`Step 3 of 3 · ${formatCount(images.length, 'photo')} · ${formatByteSize(sumSizeBytes(images))}`}
      onBack={onBack}
      headerActions={
        <IconButton
          icon="swap-vertical-outline"
          label="Sort"
          onPress={() => setIsSortOpen(true)}
        />
      }
      sheet={
        isSortOpen && (
          <SortSheet onSort={sortPhotos} onClose={() => setIsSortOpen(false)} />
        )
      }
      blocks={editor.rule.blocks}
      fieldRecognizer={fieldRecognizer}
      directorySettingKey="renameDirectory"
      saveLabel="Save copies"
      onChangeBlocks={editor.setBlocks}
      onMove={(fromIndex, toIndex) =>
        dispatch({ type: 'moved', fromIndex, toIndex })
      }
      onRun={runRenameJob}
    >
      <HiddenNamesNotice />
    </NamePreviewScreen>
  );
}
