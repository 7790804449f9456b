import { createPageFileName } from '@/naming/domain/typedNames';
import { renderPageWithinLimit } from '@/pdf/domain/pageExport';
import type { NamingDefaults } from '@/preferences/types';
import type { PlannedOutput } from '@/saving/types';
import type { PdfRenderer } from '@/services/types';

import type { PdfExportJob } from '../types';

const EXTENSIONS = { png: 'png', jpeg: 'jpg' };

export function getPageImageName(
  job: PdfExportJob,
  pageNumber: number,
  defaults: NamingDefaults,
): string {
  return createPageFileName(
    job.baseName,
    EXTENSIONS[job.format],
    { pageNumber, pageCount: job.pageCount },
    defaults,
  );
}

export function planPageImages(
  pdfRenderer: PdfRenderer,
  job: PdfExportJob,
  defaults: NamingDefaults,
): PlannedOutput[] {
  const { pdfUri } = job;
  if (pdfUri === null) throw new Error('job.pdfUri is null');
  return job.selectedPages.map((pageNumber) => ({
    id: `${job.id}-${pageNumber}`,
    name: getPageImageName(job, pageNumber, defaults),
    async produceFile() {
      const { uri } = await renderPageWithinLimit(
        pdfRenderer,
        pdfUri,
        pageNumber,
        job,
      );
      return { uri, isTemporary: true };
    },
  }));
}
