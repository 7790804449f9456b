import type { ExifOrientation, ImageFormat, Size } from '@/imaging/types';
import type { RecognizedText } from '@/services/types';

/** `width` and `height` are the displayed size, after `orientation`. */
export interface PhotoMetadata extends Size {
  /** Determined from the file's signature bytes. */
  format: ImageFormat;
  orientation: ExifOrientation;
  /** The camera's local time as `YYYY-MM-DDTHH:mm:ss`, without a time zone. */
  dateTaken: string | null;
  /** The fraction of a second after `dateTaken`, from 0 to below 1. */
  subSeconds: number;
  cameraModel: string | null;
  /** `redacted` means that GPS tags exist and their values are zeroed. */
  location: 'present' | 'redacted' | 'absent';
}

/**
 * Lines in reading order. Boxes are relative to the displayed image scaled to
 * `width` by `height` pixels.
 */
export interface RecognizedPage extends RecognizedText, Size {}

export type DateOrder = 'dayFirst' | 'monthFirst';
