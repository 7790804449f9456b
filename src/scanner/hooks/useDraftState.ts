import { useEffect, useMemo, useReducer } from 'react';

import { useStoreMutation } from '@/components';
import { useServices } from '@/services';

import { reduceDraftPages } from '../domain/draftPages';
import { DRAFT_DIRECTORY, getPagePath, saveDraft } from '../domain/draftStore';
import type { DraftPage } from '../types';

/** The draft's pages, which are stored again after every change. */
export function useDraftState(storedPages: DraftPage[]) {
  const { appFiles } = useServices();
  const [pages, dispatch] = useReducer(reduceDraftPages, storedPages);
  const { mutate: savePages } = useStoreMutation(saveDraft);
  useEffect(() => {
    if (pages !== storedPages) savePages(pages);
  }, [pages, storedPages, savePages]);

  // Files are deleted first, or the next start would recover them.
  return useMemo(
    () => ({
      pages,
      dispatch,
      isRestored: pages === storedPages && pages.length > 0,
      async deletePage(pageId: string) {
        await appFiles.deletePath(getPagePath(pageId));
        dispatch({ type: 'deleted', pageId });
      },
      async discardDraft() {
        await appFiles.deletePath(DRAFT_DIRECTORY);
        // The tool may unmount before the effect above runs.
        savePages([]);
        dispatch({ type: 'discarded' });
      },
    }),
    [pages, storedPages, appFiles, savePages],
  );
}
