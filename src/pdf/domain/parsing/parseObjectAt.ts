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

import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import {
  findKeyword,
  hasKeywordAt,
  readTextBefore,
  skipWhitespace,
} from './syntax';

const DICT_END_PATTERN = />>\s*$/;
const MAX_PARSE_ATTEMPTS = 8;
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

function parseValue(bytes: Uint8Array, start: number, context: PDFContext) {
  const valueStart = skipWhitespace(bytes, start);
  let valueEnd = findValueEnd(bytes, valueStart);
  if (valueEnd === valueStart) return { value: PDFNull, valueEnd };
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      const range = bytes.subarray(valueStart, valueEnd);
      const value = PDFObjectParser.forBytes(range, context).parseObject();
      return { value, valueEnd };
    } catch (error) {
      if (attemptCount === MAX_PARSE_ATTEMPTS) throw error;
      // The keyword may have been text inside a string.
      valueEnd = findValueEnd(bytes, valueEnd + 1);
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

async function findStreamEnd(
  bytes: Uint8Array,
  start: number,
  dict: PDFDict,
  signal?: AbortSignal,
) {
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
    await yieldAndCheckCancellation(signal);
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
  signal?: AbortSignal,
): Promise<{ object: PDFObject; end: number }> {
  const { value, valueEnd } = parseValue(bytes, start, context);
  if (!(value instanceof PDFDict && hasKeywordAt(bytes, 'stream', valueEnd))) {
    return { object: value, end: valueEnd };
  }
  const dataStart = findStreamStart(bytes, valueEnd);
  const end = await findStreamEnd(bytes, dataStart, value, signal);
  const data = bytes.subarray(dataStart, end);
  return { object: PDFRawStream.of(value, data), end };
}
