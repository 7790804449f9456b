import { moveItem } from '@/lib/moveItem';
import type { ImageSelection, SelectedImage } from '@/picking/types';
import type { JobResult } from '@/saving/types';

import type { RenameJob, RenameState, SortOrder } from '../types';
import { completeRenameJob } from './renameJob';
import { sortImages } from './sortImages';

export type RenameAction =
  | { type: 'selected'; selection: ImageSelection }
  | { type: 'removed'; imageId: string }
  | { type: 'moved'; fromIndex: number; toIndex: number }
  | { type: 'sorted'; order: SortOrder }
  | { type: 'previewed' }
  | { type: 'started'; job: RenameJob }
  | { type: 'finished'; result: JobResult }
  | { type: 'retried' }
  | { type: 'cleared' };

export const INITIAL_RENAME_STATE: RenameState = {
  images: [],
  rejections: [],
  excludedIds: [],
  job: {
    id: '',
    items: [],
    presetSnapshot: null,
    destinationUri: null,
    state: 'draft',
    totalBytes: 0,
  },
  result: null,
};

export function getUnsavedImages({
  images,
  excludedIds,
}: RenameState): SelectedImage[] {
  return images.filter((image) => !excludedIds.includes(image.id));
}

/** Excluded images keep their positions, so no other takes their numbers. */
function reorderUnsavedImages(
  state: RenameState,
  reordered: SelectedImage[],
): RenameState {
  let nextIndex = 0;
  const images = state.images.map((image) =>
    state.excludedIds.includes(image.id) ? image : reordered[nextIndex++],
  );
  return { ...state, images };
}

export function reduceRenameState(
  state: RenameState,
  action: RenameAction,
): RenameState {
  switch (action.type) {
    case 'selected':
      return {
        ...state,
        ...action.selection,
        job: { ...state.job, state: 'draft' },
      };
    case 'removed':
      // During a retry, the image keeps its position so that no number shifts.
      if (state.excludedIds.length > 0)
        return {
          ...state,
          excludedIds: [...state.excludedIds, action.imageId],
        };
      return {
        ...state,
        images: state.images.filter((image) => image.id !== action.imageId),
        rejections: [],
      };
    case 'moved':
      return reorderUnsavedImages(
        state,
        moveItem(getUnsavedImages(state), action.fromIndex, action.toIndex),
      );
    case 'sorted':
      return reorderUnsavedImages(
        state,
        sortImages(getUnsavedImages(state), action.order),
      );
    case 'previewed':
      return { ...state, job: { ...state.job, state: 'previewed' } };
    case 'started':
      return { ...state, job: action.job };
    case 'finished':
      return {
        ...state,
        job: completeRenameJob(state.job, action.result),
        result: action.result,
      };
    case 'retried': {
      const savedItems = state.job.items.filter(
        (item) => item.status === 'saved',
      );
      return {
        ...state,
        excludedIds: [
          ...state.excludedIds,
          ...savedItems.map((item) => item.id),
        ],
        job: { ...state.job, state: 'previewed' },
      };
    }
    case 'cleared':
      // The result stays, because its screen is visible during the transition.
      return { ...state, images: [], rejections: [], excludedIds: [] };
  }
}
