import { useCallback } from 'react';

import { Button, ScreenLayout, Section } from '@/components';
import { formatInteger } from '@/lib/format';
import { PageRangeField } from '@/pdf';
import {
  DestinationSheet,
  FileNameField,
  type ToolScreenProps,
} from '@/saving';

import { usePdfExportJob } from '../hooks/usePdfExportJob';
import type { PdfExportSettings } from '../types';
import { ExportSettingsCard } from './ExportSettingsCard';
import { OpenPdfPrompt } from './OpenPdfPrompt';
import { PageGrid } from './PageGrid';

export function PdfToImageScreen({ onBack, onResult }: ToolScreenProps) {
  const { job, dispatch, firstFileName, pickPdf, saveActions } =
    usePdfExportJob(onResult);
  const { pdfUri, pageCount, selectedPages } = job;
  const togglePage = useCallback(
    (page: number) => dispatch({ type: 'pageToggled', page }),
    [dispatch],
  );
  const changeSettings = (settings: Partial<PdfExportSettings>) =>
    dispatch({ type: 'configured', settings });

  if (pdfUri === null) {
    return (
      <ScreenLayout
        title="PDF to Image"
        subtitle="One image for each page"
        onBack={onBack}
      >
        <OpenPdfPrompt job={job} onBrowse={pickPdf} />
      </ScreenLayout>
    );
  }

  const nameField = (
    <FileNameField
      label="Base name"
      value={job.baseName}
      resultingName={firstFileName}
      onChange={(baseName) => changeSettings({ baseName })}
    />
  );
  return (
    <ScreenLayout
      title="PDF to Image"
      subtitle={job.pdfName}
      onBack={onBack}
      sheet={
        saveActions.prompt && (
          <DestinationSheet
            title="Convert pages"
            actions={saveActions}
            nameField={nameField}
          />
        )
      }
      footer={
        <>
          <Button label="Browse files" variant="secondary" onPress={pickPdf} />
          <Button
            label="Convert"
            submitsForm
            disabled={selectedPages.length === 0 || job.state === 'exporting'}
            onPress={saveActions.saveToDirectory}
          />
        </>
      }
    >
      <PageGrid
        pdfUri={pdfUri}
        pageCount={pageCount}
        selectedPages={selectedPages}
        onToggle={togglePage}
      >
        <Section title="Images">
          <ExportSettingsCard
            settings={job}
            nameField={nameField}
            onChange={changeSettings}
          />
        </Section>
        <Section
          title="Pages"
          detail={`${formatInteger(selectedPages.length)} of ${formatInteger(pageCount)} selected`}
        >
          <PageRangeField
            label="Page range"
            text={job.rangeText}
            pageCount={pageCount}
            onChangeText={(text) => dispatch({ type: 'rangeTyped', text })}
          />
        </Section>
      </PageGrid>
    </ScreenLayout>
  );
}
