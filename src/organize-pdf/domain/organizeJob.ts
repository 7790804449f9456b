import { rotateClockwise } from '@/imaging/domain/rotation';
import { createId } from '@/lib/createId';
import { moveItem } from '@/lib/moveItem';
import { stripTypedExtension } from '@/naming/domain/typedNames';
import {
  formatPageRanges,
  listPageNumbers,
  parsePageRanges,
} from '@/pdf/domain/pageRanges';
import type { Rejection } from '@/picking/types';

import type {
  OpenDocument,
  OrganizedPage,
  OrganizeJob,
  OrganizeSettings,
} from '../types';

export type OrganizeAction =
  | { type: 'opened'; documents: OpenDocument[]; rejections: Rejection[] }
  | { type: 'rotated' | 'toggled'; pageId: string }
  | { type: 'moved'; fromIndex: number; toIndex: number }
  | { type: 'rangeTyped'; text: string }
  | { type: 'configured'; settings: Partial<OrganizeSettings> };

export const INITIAL_ORGANIZE_JOB: OrganizeJob = {
  documents: [],
  rejections: [],
  pages: [],
  rangeText: '',
  isSplit: false,
  outputName: '',
};

function createPages(pdf: OpenDocument): OrganizedPage[] {
  return listPageNumbers(pdf.pageCount).map((pageNumber) => ({
    id: createId(),
    pdf,
    pageNumber,
    rotation: 0,
    isIncluded: true,
  }));
}

function replacePages(job: OrganizeJob, pages: OrganizedPage[]): OrganizeJob {
  const positions = pages.flatMap((page, index) =>
    page.isIncluded ? [index + 1] : [],
  );
  return { ...job, pages, rangeText: formatPageRanges(positions) };
}

function updatePage(
  job: OrganizeJob,
  pageId: string,
  getChanges: (page: OrganizedPage) => Partial<OrganizedPage>,
): OrganizeJob {
  return replacePages(
    job,
    job.pages.map((page) =>
      page.id === pageId ? { ...page, ...getChanges(page) } : page,
    ),
  );
}

export function reduceOrganizeJob(
  job: OrganizeJob,
  action: OrganizeAction,
): OrganizeJob {
  switch (action.type) {
    case 'opened': {
      const documents = [...job.documents, ...action.documents];
      const defaultName =
        documents.length > 0
          ? `${stripTypedExtension(documents[0].name, 'pdf')} organized`
          : '';
      return replacePages(
        {
          ...job,
          documents,
          rejections: action.rejections,
          outputName: job.outputName || defaultName,
        },
        [...job.pages, ...action.documents.flatMap(createPages)],
      );
    }
    case 'rotated':
      return updatePage(job, action.pageId, (page) => ({
        rotation: rotateClockwise(page.rotation),
      }));
    case 'toggled':
      return updatePage(job, action.pageId, (page) => ({
        isIncluded: !page.isIncluded,
      }));
    case 'moved':
      return replacePages(
        job,
        moveItem(job.pages, action.fromIndex, action.toIndex),
      );
    case 'rangeTyped': {
      const { pages: positions } = parsePageRanges(
        action.text,
        job.pages.length,
      );
      if (!positions) return { ...job, rangeText: action.text };
      const includedPositions = new Set(positions);
      const pages = job.pages.map((page, index) => ({
        ...page,
        isIncluded: includedPositions.has(index + 1),
      }));
      return { ...job, rangeText: action.text, pages };
    }
    case 'configured':
      return { ...job, ...action.settings };
  }
}
