import {
  type PDFContext,
  PDFDict,
  type PDFObject,
  PDFObjectParser,
  PDFRef,
} from 'pdf-lib/cjs';

import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import { MAX_ORGANIZE_OBJECTS } from '../organizeLimits';
import { isStreamOfType, lookupNumber } from './dictEntries';
import { parseObjectAt } from './parseObjectAt';
import { ObjectLimitError } from './pdfErrors';
import {
  findKeyword,
  hasKeywordAt,
  readTextBefore,
  skipWhitespace,
} from './syntax';

/** Both arrays are in file order. */
interface ScannedFile {
  objects: { ref: PDFRef; object: PDFObject }[];
  trailers: PDFDict[];
}

const OBJECT_HEADER_PATTERN = /(\d+)\s+(\d+)\s*$/;

function parseTrailers(gap: Uint8Array, context: PDFContext): PDFDict[] {
  const start = findKeyword(gap, 'trailer', 0) + 'trailer'.length;
  if (start > gap.length) return [];
  const rest = gap.subarray(skipWhitespace(gap, start));
  const trailer =
    hasKeywordAt(rest, '<<', 0) &&
    PDFObjectParser.forBytes(rest, context).parseObject();
  const laterTrailers = parseTrailers(rest, context);
  return trailer instanceof PDFDict
    ? [trailer, ...laterTrailers]
    : laterTrailers;
}

function countObjects(object: PDFObject): number {
  return isStreamOfType(object, 'ObjStm')
    ? (lookupNumber(object.dict, 'N') ?? 0)
    : 1;
}

/**
 * Finds the objects of a file and has pdf-lib parse their values. pdf-lib's
 * document parser would copy every stream, and step through one in JavaScript
 * whenever its length is an indirect object.
 */
export async function scanObjects(
  bytes: Uint8Array,
  context: PDFContext,
  signal?: AbortSignal,
): Promise<ScannedFile> {
  const file: ScannedFile = { objects: [], trailers: [] };
  let objectCount = 0;
  let previousEnd = 0;
  let offset = findKeyword(bytes, 'obj', 0);
  while (offset < bytes.length) {
    const header =
      !hasKeywordAt(bytes, 'end', offset - 'end'.length) &&
      OBJECT_HEADER_PATTERN.exec(readTextBefore(bytes, offset));
    offset += 'obj'.length;
    if (header) {
      const gap = bytes.subarray(previousEnd, offset);
      file.trailers.push(...parseTrailers(gap, context));
      const ref = PDFRef.of(Number(header[1]), Number(header[2]));
      const { object, end } = await parseObjectAt(
        bytes,
        offset,
        context,
        signal,
      );
      objectCount += countObjects(object);
      if (objectCount > MAX_ORGANIZE_OBJECTS) {
        throw new ObjectLimitError(`objectCount=${objectCount}`);
      }
      file.objects.push({ ref, object });
      if (isStreamOfType(object, 'XRef')) file.trailers.push(object.dict);
      previousEnd = offset = end;
    }
    await yieldAndCheckCancellation(signal);
    offset = findKeyword(bytes, 'obj', offset);
  }
  if (findKeyword(bytes, '%%EOF', previousEnd) === bytes.length) {
    throw new Error(`no %%EOF follows the last object: offset=${previousEnd}`);
  }
  file.trailers.push(...parseTrailers(bytes.subarray(previousEnd), context));
  return file;
}
