import type { Quad, ScanPage } from '@/imaging/types';
import { moveItem } from '@/lib/moveItem';

import type { DraftPage } from '../types';
import { isAtGuide, isValidCrop } from './cropGeometry';

export type PageEdits = Partial<
  Pick<ScanPage, 'corners' | 'filter' | 'rotation'>
>;

export type DraftAction =
  | { type: 'added'; page: DraftPage; afterPageId?: string }
  | { type: 'detected'; pageId: string; corners: Quad }
  | { type: 'edited'; pageId: string; edits: PageEdits }
  | { type: 'moved'; fromIndex: number; toIndex: number }
  | { type: 'deleted'; pageId: string }
  | { type: 'discarded' };

function editPage(
  pages: DraftPage[],
  pageId: string,
  edits: PageEdits,
): DraftPage[] {
  return pages.map((page) =>
    page.id === pageId ? { ...page, ...edits } : page,
  );
}

export function reduceDraftPages(
  pages: DraftPage[],
  action: DraftAction,
): DraftPage[] {
  switch (action.type) {
    case 'added': {
      const afterIndex = pages.findIndex(
        (page) => page.id === action.afterPageId,
      );
      const index = afterIndex === -1 ? pages.length : afterIndex + 1;
      // The pages of one document usually share a filter.
      const filter = pages[index - 1]?.filter ?? action.page.filter;
      return [
        ...pages.slice(0, index),
        { ...action.page, filter },
        ...pages.slice(index),
      ];
    }
    case 'detected': {
      // Detection runs in the background and must not undo the user's drag.
      const page = pages.find(({ id }) => id === action.pageId);
      const isUntouched = page !== undefined && isAtGuide(page.corners);
      return isUntouched && isValidCrop(action.corners)
        ? editPage(pages, action.pageId, { corners: action.corners })
        : pages;
    }
    case 'edited':
      return editPage(pages, action.pageId, action.edits);
    case 'moved':
      return moveItem(pages, action.fromIndex, action.toIndex);
    case 'deleted':
      return pages.filter((page) => page.id !== action.pageId);
    case 'discarded':
      return [];
  }
}
