import { useState } from 'react';

import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  Notice,
  ReorderableList,
  ScreenLayout,
  ScrollContent,
  Section,
} from '@/components';
import type { ScanPage } from '@/imaging';
import { formatCount } from '@/lib/format';

import { DraftPageRow } from './DraftPageRow';
import { PageListSheet, type PageListRequest } from './PageListSheet';
import { useScanDraft, useScanExport } from '../../hooks/scanContexts';
import type { ExportOptions } from '../../types';

interface Props {
  onBack(): void;
  onAddPage(): void;
  onCrop(pageId: string): void;
  onExport(): void;
  onRecognize(pages: ScanPage[]): void;
}

export function PageListScreen({
  onBack,
  onAddPage,
  onCrop,
  onExport,
  onRecognize,
}: Props) {
  const { pages, dispatch, isRestored } = useScanDraft();
  const { changeOptions } = useScanExport();
  const [request, setRequest] = useState<PageListRequest | null>(null);
  const headerProps = {
    title: 'Your scan',
    subtitle: formatCount(pages.length, 'page'),
    onBack,
  };

  function exportAs(format: ExportOptions['format']) {
    changeOptions({ format, savedPageIds: [] });
    onExport();
  }

  if (pages.length === 0) {
    return (
      <ScreenLayout {...headerProps}>
        <ScrollContent>
          <EmptyState
            icon="scan-outline"
            title="No pages"
            message="Photograph or import a page to start a scan."
          >
            <Button label="Add page" onPress={onAddPage} />
          </EmptyState>
        </ScrollContent>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      {...headerProps}
      sheet={
        request && (
          <PageListSheet request={request} onClose={() => setRequest(null)} />
        )
      }
      footer={
        <>
          <Button
            label="Save as images"
            variant="secondary"
            onPress={() => exportAs('jpg')}
          />
          <Button
            label="Run OCR"
            variant="secondary"
            onPress={() => onRecognize(pages)}
          />
          <Button label="Make PDF" onPress={() => exportAs('pdf')} />
        </>
      }
    >
      <ReorderableList
        items={pages}
        onMove={(fromIndex, toIndex) =>
          dispatch({ type: 'moved', fromIndex, toIndex })
        }
        renderRow={(page, controls, index) => (
          <DraftPageRow
            page={page}
            pageNumber={index + 1}
            controls={controls}
            onOpen={() => setRequest({ kind: 'view', pageId: page.id })}
            onCrop={() => onCrop(page.id)}
            onDelete={() => setRequest({ kind: 'delete', pageId: page.id })}
          />
        )}
        header={
          <>
            {isRestored && (
              <Notice
                tone="note"
                title="Your unfinished scan is still here"
                message="Carry on with it, or discard it to start a new one."
              />
            )}
            <Section title="Pages">
              <ChipRow>
                <Chip label="Add page" icon="add" onPress={onAddPage} />
                <Chip
                  label="Discard scan"
                  icon="trash-outline"
                  onPress={() => setRequest({ kind: 'discard' })}
                />
              </ChipRow>
            </Section>
          </>
        }
      />
    </ScreenLayout>
  );
}
