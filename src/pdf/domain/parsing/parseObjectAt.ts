import {
  type PDFContext,
  PDFDict,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFObjectParser,
  PDFRawStream,
} from 'pdf-lib/cjs';

import { passCheckpoint } from '../checkpoint';
import {
  findKeyword,
  hasKeywordAt,
  readTextBefore,
  skipWhitespace,
} from './syntax';

const DICT_END_PATTERN = />>\s*$/;
const SEARCH_WINDOW_BYTES = 1024 * 1024;

/** Returns the offset of the `stream` or `endobj` keyword after a value. */
function findValueEnd(bytes: Uint8Array, start: number): number {
  // A growing window keeps the search for `endobj` out of the stream's data.
  for (let windowBytes = 256; ; windowBytes *= 4) {
    const range = bytes.subarray(0, start + windowBytes);
    const value = bytes.subarray(0, findKeyword(range, 'endobj', start));
    let end = findKeyword(value, 'stream', start);
    while (
      end < value.length &&
      !DICT_END_PATTERN.test(readTextBefore(bytes, end))
    ) {
      end = findKeyword(value, 'stream', end + 1);
    }
    if (end < range.length) return end;
    if (range.length === bytes.length) {
      throw new Error(`object has no end: start=${start}`);
    }
  }
}

function findStreamStart(bytes: Uint8Array, keywordOffset: number): number {
  const offset = keywordOffset + 'stream'.length;
  const lineEnd = [' \r\n', ' \n', '\r\n', '\n', '\r'].find((candidate) =>
    hasKeywordAt(bytes, candidate, offset),
  );
  return offset + (lineEnd?.length ?? 0);
}

async function findStreamEnd(bytes: Uint8Array, start: number, dict: PDFDict) {
  const length = dict.get(PDFName.Length);
  if (length instanceof PDFNumber && length.asNumber() >= 0) {
    const end = skipWhitespace(bytes, start + length.asNumber());
    if (hasKeywordAt(bytes, 'endstream', end)) return end;
  }
  for (let from = start; from < bytes.length; from += SEARCH_WINDOW_BYTES) {
    const rangeEnd = from + SEARCH_WINDOW_BYTES + 'endstream'.length;
    const range = bytes.subarray(0, rangeEnd);
    const end = findKeyword(range, 'endstream', from);
    if (end < range.length) return end;
    await passCheckpoint();
  }
  throw new Error(`stream has no end: start=${start}`);
}

/**
 * Parses the object whose value begins at `start`. A stream's data is a view of
 * `bytes` that runs up to its `endstream` keyword.
 */
export async function parseObjectAt(
  bytes: Uint8Array,
  start: number,
  context: PDFContext,
): Promise<{ object: PDFObject; end: number }> {
  const valueEnd = findValueEnd(bytes, start);
  const valueBytes = bytes.subarray(skipWhitespace(bytes, start), valueEnd);
  const value = valueBytes.length
    ? PDFObjectParser.forBytes(valueBytes, context).parseObject()
    : PDFNull;
  if (!(value instanceof PDFDict && hasKeywordAt(bytes, 'stream', valueEnd))) {
    return { object: value, end: valueEnd };
  }
  const dataStart = findStreamStart(bytes, valueEnd);
  const end = await findStreamEnd(bytes, dataStart, value);
  const data = bytes.subarray(dataStart, end);
  return { object: PDFRawStream.of(value, data), end };
}
