import { load } from 'exifreader';

import { hasPrefix } from './bytes';

/** Required in JPEG. Some writers also put it in PNG and WebP chunks. */
export const EXIF_IDENTIFIER = 'Exif\0';

// A padding byte follows the identifier, and its value varies between cameras.
const EXIF_PREFIX_LENGTH = EXIF_IDENTIFIER.length + 1;

const EXIF_TAG_NAMES = [
  'Orientation',
  'Model',
  'DateTimeOriginal',
  'DateTimeDigitized',
  'SubSecTimeOriginal',
  'SubSecTimeDigitized',
  'GPSVersionID',
  'GPSLatitudeRef',
  'GPSLatitude',
  'GPSLongitude',
  'GPSStatus',
] as const;

/** Values are `unknown` because a file can give any tag any TIFF type. */
export type ExifValues = Partial<
  Record<(typeof EXIF_TAG_NAMES)[number], unknown>
>;

export function parseExifValues(bytes: Uint8Array): ExifValues {
  const tiffOffset = hasPrefix(bytes, EXIF_IDENTIFIER) ? EXIF_PREFIX_LENGTH : 0;
  try {
    const { exif } = load(bytes.subarray(tiffOffset), {
      expanded: true,
      includeTags: { exif: [...EXIF_TAG_NAMES] },
    });
    return Object.fromEntries(
      EXIF_TAG_NAMES.map((name) => [name, exif?.[name]?.value]),
    );
  } catch {
    // Malformed EXIF does not make the image unusable.
    return {};
  }
}
