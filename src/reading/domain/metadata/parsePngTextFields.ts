import { readLatin1 } from '@/imaging/domain/image-structure/bytes';
import { parseExifValues } from '@/imaging/domain/image-structure/exifValues';
import {
  CHECKSUM_LENGTH,
  CHUNK_HEADER_LENGTH,
} from '@/imaging/domain/image-structure/pngChunks';

import { EMPTY_FIELDS, type CaptureFields } from './captureFields';
import { getExifFields } from './getExifFields';
import { inflateText } from './inflateText';
import { parseTimestamp } from './parseTimestamp';
import { parseXmpFields } from './parseXmpFields';

const MAX_KEYWORD_LENGTH = 79;

function skipTerminatedString(bytes: Uint8Array): Uint8Array {
  return bytes.subarray(bytes.indexOf(0) + 1);
}

function decodeValue(chunkType: string, payload: Uint8Array): Uint8Array {
  const body = skipTerminatedString(payload);
  if (chunkType === 'tEXt') return body;
  // zTXt: compression method, value.
  if (chunkType === 'zTXt') return inflateText(body.subarray(1));

  // iTXt: compression flag and method, language, translated keyword, value.
  const isCompressed = body[0] === 1;
  const value = skipTerminatedString(skipTerminatedString(body.subarray(2)));
  return isCompressed ? inflateText(value) : value;
}

/** ImageMagick's format: a name line, a length line, then hexadecimal lines. */
function decodeRawProfile(text: string): Uint8Array {
  const hexPairs = text.replace(/^\n.*\n *\d+\n/, '').match(/[\da-f]{2}/gi);
  return Uint8Array.from(hexPairs ?? [], (pair) => parseInt(pair, 16));
}

/** `chunk` is a whole tEXt, zTXt or iTXt chunk. */
export function parsePngTextFields(
  chunk: Uint8Array,
  knownFields: CaptureFields,
): CaptureFields {
  const payload = chunk.subarray(CHUNK_HEADER_LENGTH, -CHECKSUM_LENGTH);
  const [keyword] = readLatin1(payload, 0, MAX_KEYWORD_LENGTH).split('\0');
  const getValue = () => decodeValue(readLatin1(chunk, 4, 4), payload);
  const getText = () => new TextDecoder().decode(getValue());

  switch (keyword) {
    case 'XML:com.adobe.xmp':
      return parseXmpFields(getValue(), knownFields);
    case 'Raw profile type xmp':
      return parseXmpFields(decodeRawProfile(getText()), knownFields);
    case 'Raw profile type exif':
    case 'Raw profile type APP1':
      return getExifFields(parseExifValues([decodeRawProfile(getText())]));
    case 'DateTimeOriginal':
      return { ...EMPTY_FIELDS, dateTimeOriginal: parseTimestamp(getText()) };
    case 'CreateDate':
    case 'create-date':
      return { ...EMPTY_FIELDS, createDate: parseTimestamp(getText()) };
    case 'Model':
      return { ...EMPTY_FIELDS, cameraModel: getText().trim() || null };
    default:
      return EMPTY_FIELDS;
  }
}
