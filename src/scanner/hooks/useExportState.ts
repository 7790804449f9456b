import { useMemo, useState } from 'react';

import type { RenameBlock } from '@/naming/types';
import { useNamingDefaults } from '@/preferences';
import { useRecognizer } from '@/reading';
import {
  createDraftSetting,
  usePageFields,
  useRuleEditor,
} from '@/rule-editor';
import type { JobResult } from '@/saving';
import { filterOutputs } from '@/saving/domain/jobResults';

import {
  createExportOptions,
  createTypedBlocks,
  listScanDocuments,
} from '../domain/scanExport';
import type { DraftPage, ExportOptions } from '../types';

const RULE_SETTING = createDraftSetting('scanRule');

export function useExportState(pages: DraftPage[]) {
  const defaults = useNamingDefaults();
  const { recognizeScanPage } = useRecognizer();
  const [options, setOptions] = useState(() => createExportOptions(new Date()));
  const [result, setResult] = useState<JobResult | null>(null);
  const editor = useRuleEditor({
    setting: RULE_SETTING,
    defaultPrefix: 'Scan',
  });

  const { format, isSplit, savedPageIds, naming } = options;
  const documents = useMemo(
    () => listScanDocuments(pages, { format, isSplit, savedPageIds }),
    [pages, format, isSplit, savedPageIds],
  );
  const typedBlocks = useMemo(
    () => createTypedBlocks(options, documents.length, defaults),
    [options, documents.length, defaults],
  );
  const blocks = naming === 'rule' ? editor.rule.blocks : typedBlocks;
  const fieldRecognizer = usePageFields(documents, blocks, (source) =>
    recognizeScanPage(source.pages[0]),
  );

  function changeOptions(changes: Partial<ExportOptions>) {
    const changesNames =
      'typedName' in changes || 'format' in changes || 'isSplit' in changes;
    const typedSuffixBlocks = changesNames ? null : options.typedSuffixBlocks;
    setOptions({ ...options, typedSuffixBlocks, ...changes });
  }

  function changeBlocks(newBlocks: RenameBlock[]) {
    if (naming === 'rule') editor.setBlocks(newBlocks);
    else changeOptions({ typedSuffixBlocks: newBlocks.slice(1) });
  }

  function excludeSavedFiles() {
    // Shared files do not count, or a later save could end a draft that needs them.
    const savedIds =
      result?.destination.kind === 'directory'
        ? filterOutputs(result, 'saved').map((output) => output.id)
        : [];
    setOptions({
      ...options,
      savedPageIds: [...options.savedPageIds, ...savedIds],
    });
  }

  return {
    options,
    excludeSavedFiles,
    changeOptions,
    blocks,
    changeBlocks,
    editor,
    fieldRecognizer,
    result,
    setResult,
  };
}
