import type { ExifValues } from '@/imaging/domain/image-structure/exifValues';

import type { CaptureFields } from './captureFields';
import { parseTimestamp } from './parseTimestamp';

/** exifreader splits an ASCII value into an array at each NUL. */
function getText(value: unknown): string {
  const text: unknown = Array.isArray(value) ? value[0] : value;
  return typeof text === 'string' ? text.trim() : '';
}

/** A coordinate is three `[numerator, denominator]` pairs. */
function isNonZeroCoordinate(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.some((rational) => Array.isArray(rational) && !rational.includes(0))
  );
}

function isZeroedOrMissing(value: unknown): boolean {
  return ![value].flat(2).some(Boolean);
}

function getLocation(exif: ExifValues): CaptureFields['location'] {
  const coordinates = [exif.GPSLatitude, exif.GPSLongitude];
  if (coordinates.some(isNonZeroCoordinate)) return 'present';
  if (exif.GPSLatitude === undefined) return 'absent';

  // Android also zeroes the denominators and the status. A camera without a fix
  // writes one of them.
  const isRedacted = [...coordinates, exif.GPSStatus].every(isZeroedOrMissing);
  return isRedacted ? 'redacted' : 'absent';
}

export function getExifFields(exif: ExifValues): CaptureFields {
  return {
    dateTimeOriginal: parseTimestamp(
      getText(exif.DateTimeOriginal),
      getText(exif.SubSecTimeOriginal),
    ),
    createDate: parseTimestamp(
      getText(exif.DateTimeDigitized),
      getText(exif.SubSecTimeDigitized),
    ),
    cameraModel: getText(exif.Model) || null,
    location: getLocation(exif),
  };
}
