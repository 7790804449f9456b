import { createId } from '@/lib/createId';
import { stripTypedExtension } from '@/naming/domain/typedNames';
import {
  formatPageRanges,
  listPageNumbers,
  parsePageRanges,
} from '@/pdf/domain/pageRanges';
import type { Rejection, SelectedPdf } from '@/picking/types';
import type { RunState } from '@/saving/types';

import type { PdfExportJob, PdfExportSettings } from '../types';

export type PdfExportAction =
  | { type: 'opened'; pdf: SelectedPdf }
  | { type: 'rejected'; rejection: Rejection }
  | { type: 'rangeTyped'; text: string }
  | { type: 'pageToggled'; page: number }
  | { type: 'configured'; settings: Partial<PdfExportSettings> }
  | { type: 'runStateChanged'; runState: RunState };

const NO_DOCUMENT = {
  pdfUri: null,
  pdfName: '',
  pageCount: 0,
  openError: null,
  selectedPages: [],
  rangeText: '',
};

export function createPdfExportJob(): PdfExportJob {
  return {
    id: createId(),
    ...NO_DOCUMENT,
    format: 'png',
    quality: 90,
    dpi: 150,
    baseName: '',
    state: 'draft',
  };
}

function selectPages(job: PdfExportJob, selectedPages: number[]): PdfExportJob {
  return { ...job, selectedPages, rangeText: formatPageRanges(selectedPages) };
}

export function reducePdfExportJob(
  job: PdfExportJob,
  action: PdfExportAction,
): PdfExportJob {
  switch (action.type) {
    case 'opened': {
      const { uri, name, pageCount } = action.pdf;
      const baseName = stripTypedExtension(name, 'pdf');
      return selectPages(
        {
          ...job,
          pdfUri: uri,
          pdfName: name,
          pageCount,
          baseName,
          openError: null,
        },
        listPageNumbers(pageCount),
      );
    }
    case 'rejected':
      return {
        ...job,
        ...NO_DOCUMENT,
        pdfName: action.rejection.name,
        openError: action.rejection.reason,
      };
    case 'rangeTyped': {
      const { pages } = parsePageRanges(action.text, job.pageCount);
      return {
        ...job,
        rangeText: action.text,
        selectedPages: pages ?? job.selectedPages,
      };
    }
    case 'pageToggled':
      return selectPages(
        job,
        job.selectedPages.includes(action.page)
          ? job.selectedPages.filter((page) => page !== action.page)
          : [...job.selectedPages, action.page].sort(
              (first, second) => first - second,
            ),
      );
    case 'configured':
      return { ...job, ...action.settings };
    case 'runStateChanged':
      return {
        ...job,
        state: action.runState === 'running' ? 'exporting' : action.runState,
      };
  }
}
