import { rotateClockwise } from '@/imaging/domain/rotation';
import { createId } from '@/lib/createId';
import { moveItem } from '@/lib/moveItem';
import { formatDateTime, getLocalDateTime } from '@/naming/domain/dateFormats';
import type { ImageSelection } from '@/picking/types';
import type { RunState } from '@/saving/types';

import type { PageImage, PdfBuildJob, PdfBuildSettings } from '../types';

export type PdfBuildAction =
  | { type: 'selected'; selection: ImageSelection }
  | { type: 'rotated' | 'removed'; imageId: string }
  | { type: 'moved'; fromIndex: number; toIndex: number }
  | { type: 'configured'; settings: Partial<PdfBuildSettings> }
  | { type: 'runStateChanged'; runState: RunState };

export function createPdfBuildJob(now: Date): PdfBuildJob {
  return {
    id: createId(),
    images: [],
    rejections: [],
    pageSize: 'A4',
    orientation: 'auto',
    marginMm: 10,
    quality: 80,
    outputName: `Photos ${formatDateTime(getLocalDateTime(now), 'YYYY-MM-DD')}`,
    isSearchable: false,
    state: 'draft',
  };
}

export function reducePdfBuildJob(
  job: PdfBuildJob,
  action: PdfBuildAction,
): PdfBuildJob {
  switch (action.type) {
    case 'selected': {
      // Images that were already selected bring their own rotation.
      const images = action.selection.images.map((image): PageImage => ({
        rotation: 0,
        ...image,
      }));
      return { ...job, images, rejections: action.selection.rejections };
    }
    case 'rotated': {
      const images = job.images.map((image) =>
        image.id === action.imageId
          ? { ...image, rotation: rotateClockwise(image.rotation) }
          : image,
      );
      return { ...job, images };
    }
    case 'removed':
      return {
        ...job,
        images: job.images.filter((image) => image.id !== action.imageId),
        rejections: [],
      };
    case 'moved':
      return {
        ...job,
        images: moveItem(job.images, action.fromIndex, action.toIndex),
      };
    case 'configured':
      return { ...job, ...action.settings };
    case 'runStateChanged':
      return {
        ...job,
        state: action.runState === 'running' ? 'building' : action.runState,
      };
  }
}
