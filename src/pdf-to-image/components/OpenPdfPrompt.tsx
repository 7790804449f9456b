import { Button, EmptyState, ScrollContent } from '@/components';

import type { PdfExportJob } from '../types';

interface Props {
  job: PdfExportJob;
  onBrowse(): void;
}

export function OpenPdfPrompt({
  job: { openError, pdfName },
  onBrowse,
}: Props) {
  const content =
    openError === null
      ? ({
          icon: 'document-outline',
          title: 'Pick a PDF',
          message: 'Then tick the pages to save as PNG or JPEG images.',
        } as const)
      : ({
          icon: 'alert-circle-outline',
          title: openError,
          message: pdfName,
        } as const);
  return (
    <ScrollContent>
      <EmptyState {...content}>
        <Button label="Browse files" onPress={onBrowse} />
      </EmptyState>
    </ScrollContent>
  );
}
