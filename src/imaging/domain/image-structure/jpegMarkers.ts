export const MARKER_PREFIX = 0xff;
export const STUFFED_ZERO = 0x00;
export const HUFFMAN_TABLE = 0xc4;
export const START_OF_IMAGE = 0xd8;
export const END_OF_IMAGE = 0xd9;
export const START_OF_SCAN = 0xda;
export const RESTART_INTERVAL = 0xdd;
export const APP1 = 0xe1;

const RESERVED_EXTENSION = 0xc8;
const ARITHMETIC_TABLE = 0xcc;

export function isFrameMarker(marker: number): boolean {
  return (
    marker >= 0xc0 &&
    marker <= 0xcf &&
    ![HUFFMAN_TABLE, RESERVED_EXTENSION, ARITHMETIC_TABLE].includes(marker)
  );
}

export function isRestartMarker(marker: number): boolean {
  return marker >= 0xd0 && marker <= 0xd7;
}

export const MARKER_LENGTH = 2;
export const SEGMENT_HEADER_LENGTH = 4;
