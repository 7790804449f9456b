import type { ImageFormat } from '@/imaging/types';
import { UserFacingError } from '@/lib/errors';

import type { BufferedReader } from './bufferedReader';
import { readLatin1 } from './bytes';

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';

const SIGNATURE_LENGTH = 32;

const UNSUPPORTED_FORMATS = [
  { signature: /^.{4}ftyp.*avi[fs]/s, description: 'an AVIF image' },
  { signature: /^.{4}ftyp(he[iv]|m[is]f1)/s, description: 'a HEIC photo' },
  { signature: /^.{4}ftyp(iso|mp4|qt|3gp)/s, description: 'a video' },
  { signature: /^GIF8[79]a/, description: 'a GIF' },
  { signature: /^%PDF-/, description: 'a PDF' },
  { signature: /^(II\*\0|MM\0\*)/, description: 'a TIFF or RAW image' },
];

export async function detectFormat(
  reader: BufferedReader,
): Promise<ImageFormat> {
  if (reader.sizeBytes === 0) throw new UserFacingError('This file is empty.');

  const length = Math.min(SIGNATURE_LENGTH, reader.sizeBytes);
  const header = readLatin1(await reader.readBytes(0, length), 0, length);
  if (header.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (header.startsWith(PNG_SIGNATURE)) return 'png';
  if (/^RIFF.{4}WEBP/s.test(header)) return 'webp';

  const format = UNSUPPORTED_FORMATS.find(({ signature }) =>
    signature.test(header),
  );
  throw new UserFacingError(
    format
      ? `This is ${format.description}, not a JPEG, PNG or WebP image.`
      : 'This is not a JPEG, PNG or WebP image.',
  );
}
