import { formatCount } from '@/lib/format';
import type { NamedItem } from '@/naming/types';
import { useRecognizer } from '@/reading';
import { getHistoryLabel, NamePreviewScreen } from '@/rule-editor';
import { useJobRunner, type JobDestination } from '@/saving';
import { useServices } from '@/services';

import { ExportOptionSections } from './ExportOptionSections';
import { planScanFiles } from '../../domain/planScanFiles';
import type { ScanDocument } from '../../domain/scanExport';
import { useScanDraft, useScanExport } from '../../hooks/scanContexts';

interface Props {
  onBack(): void;
  onEditRule(): void;
  onResult(): void;
}

export function ScanExportScreen({ onBack, onEditRule, onResult }: Props) {
  const services = useServices();
  const { pages } = useScanDraft();
  const { options, blocks, changeBlocks, fieldRecognizer, setResult } =
    useScanExport();
  const { recognizeScanPage } = useRecognizer();
  const startJob = useJobRunner();

  async function runExport(
    documents: NamedItem<ScanDocument>[],
    destination: JobDestination,
  ) {
    const outputs = planScanFiles(services, {
      ...options,
      documents,
      recognizeScanPage,
    });
    const result = await startJob(
      {
        outputs,
        history: {
          tool: 'scanner',
          summary: `Scanned ${getHistoryLabel(blocks, outputs[0].name)}`,
        },
      },
      destination,
    );
    if (!result) return;
    setResult(result);
    onResult();
  }

  return (
    <NamePreviewScreen
      title={options.format === 'pdf' ? 'Make PDF' : 'Save as images'}
      subtitle={formatCount(pages.length, 'page')}
      onBack={onBack}
      blocks={blocks}
      fieldRecognizer={fieldRecognizer}
      directorySettingKey="scanDirectory"
      saveLabel="Save to folder"
      onChangeBlocks={changeBlocks}
      onRun={runExport}
    >
      <ExportOptionSections onEditRule={onEditRule} />
    </NamePreviewScreen>
  );
}
