import type { Size } from '@/imaging/types';

import { createDataView, readLatin1 } from './bytes';
import { createDamagedError } from './imageErrors';

export const WEBP_HEADER_LENGTH = 10;

const LOSSLESS_HEADER_LENGTH = 5;
const LOSSLESS_SIGNATURE = 0x2f;
const LOSSLESS_ALPHA_FLAG = 1 << 28;
const LOSSY_START_CODE = '\x9d\x01\x2a';
const EXTENDED_ALPHA_FLAG = 0x10;
const DIMENSION_BIT_COUNT = 14;
const DIMENSION_MASK = (1 << DIMENSION_BIT_COUNT) - 1;

interface WebpHeader extends Size {
  hasAlpha: boolean;
}

function getUint24(view: DataView, offset: number): number {
  return view.getUint16(offset, true) + (view.getUint8(offset + 2) << 16);
}

function parseExtendedHeader(view: DataView): WebpHeader {
  return {
    width: getUint24(view, 4) + 1,
    height: getUint24(view, 7) + 1,
    hasAlpha: (view.getUint8(0) & EXTENDED_ALPHA_FLAG) !== 0,
  };
}

function parseLossyHeader(view: DataView): WebpHeader {
  return {
    width: view.getUint16(6, true) & DIMENSION_MASK,
    height: view.getUint16(8, true) & DIMENSION_MASK,
    hasAlpha: false,
  };
}

function parseLosslessHeader(view: DataView): WebpHeader {
  const bits = view.getUint32(1, true);
  return {
    width: (bits & DIMENSION_MASK) + 1,
    height: ((bits >>> DIMENSION_BIT_COUNT) & DIMENSION_MASK) + 1,
    hasAlpha: (bits & LOSSLESS_ALPHA_FLAG) !== 0,
  };
}

/** `bytes` is the start of the first chunk's payload. */
export function parseWebpHeader(
  chunkType: string,
  bytes: Uint8Array,
): WebpHeader {
  const view = createDataView(bytes);
  const requiredLength =
    chunkType === 'VP8L' ? LOSSLESS_HEADER_LENGTH : WEBP_HEADER_LENGTH;
  if (bytes.length < requiredLength) throw createDamagedError();

  if (chunkType === 'VP8X') return parseExtendedHeader(view);
  if (chunkType === 'VP8 ' && readLatin1(bytes, 3, 3) === LOSSY_START_CODE) {
    return parseLossyHeader(view);
  }
  if (chunkType === 'VP8L' && bytes[0] === LOSSLESS_SIGNATURE) {
    return parseLosslessHeader(view);
  }
  throw createDamagedError();
}
