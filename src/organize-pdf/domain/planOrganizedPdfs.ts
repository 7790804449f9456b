import { createFileName, createPageFileName } from '@/naming/domain/typedNames';
import { writePagesPdf } from '@/pdf/domain/writePagesPdf';
import type { NamingDefaults } from '@/preferences/types';
import type { PlannedOutput } from '@/saving/types';
import type { AppFiles } from '@/services/types';

import type { OrganizedPage, OrganizeJob } from '../types';

/** The name of the file that holds `job.pages[pageIndex]`. */
export function getOrganizedPdfName(
  job: OrganizeJob,
  pageIndex: number,
  defaults: NamingDefaults,
): string {
  return job.isSplit
    ? createPageFileName(
        job.outputName,
        'pdf',
        { pageNumber: pageIndex + 1, pageCount: job.pages.length },
        defaults,
      )
    : createFileName(job.outputName, 'pdf');
}

export function planOrganizedPdfs(
  appFiles: AppFiles,
  job: OrganizeJob,
  defaults: NamingDefaults,
): PlannedOutput[] {
  function planOutput(pages: OrganizedPage[]): PlannedOutput {
    const sourcePages = pages.map(({ pdf, pageNumber, rotation }) => ({
      source: pdf.source,
      pageNumber,
      rotation,
    }));
    return {
      id: pages[0].id,
      name: getOrganizedPdfName(job, job.pages.indexOf(pages[0]), defaults),
      produceFile: (context) => writePagesPdf(appFiles, sourcePages, context),
    };
  }

  const includedPages = job.pages.filter((page) => page.isIncluded);
  return job.isSplit
    ? includedPages.map((page) => planOutput([page]))
    : [planOutput(includedPages)];
}
