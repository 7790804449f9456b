export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Reads a short identifier. The phone's TextDecoder supports only UTF-8. */
export function readLatin1(
  bytes: Uint8Array,
  offset: number,
  length: number,
): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

export function hasPrefix(bytes: Uint8Array, prefix: string): boolean {
  return readLatin1(bytes, 0, prefix.length) === prefix;
}
