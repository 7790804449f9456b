import { load, type ExpandedTags } from 'exifreader';

export const EXIF_TAG_NAMES = [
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

export function getExifValues({ exif = {} }: ExpandedTags): ExifValues {
  const values: ExifValues = {};
  for (const name of EXIF_TAG_NAMES) {
    if (exif[name]) values[name] = exif[name].value;
  }
  return values;
}

export function parseExifValues(tiffBytes: Uint8Array): ExifValues {
  try {
    const includeTags = { exif: [...EXIF_TAG_NAMES] };
    return getExifValues(load(tiffBytes, { expanded: true, includeTags }));
  } catch {
    // Malformed EXIF does not make the image unusable.
    return {};
  }
}
