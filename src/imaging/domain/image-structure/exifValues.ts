import { load } from 'exifreader';

import { joinChunks } from '@/lib/byteChunks';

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
  'GPSLatitude',
  'GPSLongitude',
  'GPSStatus',
] as const;

/** Values are `unknown` because a file can give any tag any TIFF type. */
export type ExifValues = Partial<
  Record<(typeof EXIF_TAG_NAMES)[number], unknown>
>;

function removeExifPrefix(block: Uint8Array): Uint8Array {
  return hasPrefix(block, EXIF_IDENTIFIER)
    ? block.subarray(EXIF_PREFIX_LENGTH)
    : block;
}

/** Parses the first block. Over 64 KB, a JPEG continues it in the others. */
export function parseExifValues(blocks: Uint8Array[]): ExifValues {
  if (blocks.length === 0) return {};
  try {
    const { exif } = load(joinChunks(blocks.map(removeExifPrefix)), {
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
