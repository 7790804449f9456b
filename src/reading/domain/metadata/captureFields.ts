import type { PhotoMetadata } from '@/reading/types';

import type { Timestamp } from './parseTimestamp';

/** What one metadata block says about a photo. Null means no usable value. */
export interface CaptureFields {
  dateTimeOriginal: Timestamp | null;
  createDate: Timestamp | null;
  cameraModel: string | null;
  location: PhotoMetadata['location'];
}

export const EMPTY_FIELDS: CaptureFields = {
  dateTimeOriginal: null,
  createDate: null,
  cameraModel: null,
  location: 'absent',
};

export function mergeFields(
  primary: CaptureFields,
  fallback: CaptureFields,
): CaptureFields {
  const usesFallbackLocation =
    primary.location === 'absent' || fallback.location === 'present';
  return {
    dateTimeOriginal: primary.dateTimeOriginal ?? fallback.dateTimeOriginal,
    createDate: primary.createDate ?? fallback.createDate,
    cameraModel: primary.cameraModel ?? fallback.cameraModel,
    location: usesFallbackLocation ? fallback.location : primary.location,
  };
}
