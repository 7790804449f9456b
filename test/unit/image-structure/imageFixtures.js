import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';

export const IMAGE_SIZE = { width: 48, height: 32 };

const PNG_HEADER_LENGTH = 33;
const PNG_END_LENGTH = 12;

/** Strings are Latin-1, and arrays are byte values. */
export function concatBytes(...parts) {
  return Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));
}

/** The same pseudorandom bytes on every run. */
export function createNoise(outputLength) {
  return createHash('shake128', { outputLength }).digest();
}

export function createImage(options = {}) {
  const raw = { ...IMAGE_SIZE, channels: 3, ...options };
  return sharp(createNoise(raw.width * raw.height * raw.channels), { raw });
}

export function createSourceReader(bytes) {
  const readLengths = [];
  return {
    readLengths,
    getSize: async () => bytes.length,
    async readRange(_uri, offset, length) {
      readLengths.push(length);
      return new Uint8Array(bytes.subarray(offset, offset + length));
    },
  };
}

export function insertBytes(bytes, offset, insertedBytes) {
  return concatBytes(
    bytes.subarray(0, offset),
    insertedBytes,
    bytes.subarray(offset),
  );
}

export function overwriteBytes(bytes, offset, replacement) {
  const copy = Buffer.from(bytes);
  concatBytes(replacement).copy(copy, offset);
  return copy;
}

export function prependJpegSegment(jpeg, marker, payload) {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return insertBytes(jpeg, 2, concatBytes(header, payload));
}

function createPngChunk(type, payload) {
  const chunk = concatBytes('\0\0\0\0', type, payload, '\0\0\0\0');
  chunk.writeUInt32BE(payload.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Inserts the chunk between the pixels and IEND. */
export function appendPngChunk(png, type, payload) {
  return insertBytes(
    png,
    png.length - PNG_END_LENGTH,
    createPngChunk(type, payload),
  );
}

export function replacePngPixels(png, chunkLengths) {
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_LENGTH),
    ...chunkLengths.map((length) =>
      createPngChunk('IDAT', createNoise(length)),
    ),
    png.subarray(-PNG_END_LENGTH),
  ]);
}

export function appendWebpChunk(webp, type, payload) {
  const padding = Buffer.alloc(payload.length % 2);
  const bytes = concatBytes(webp, type, '\0\0\0\0', payload, padding);
  bytes.writeUInt32LE(payload.length, webp.length + 4);
  bytes.writeUInt32LE(bytes.length - 8, 4);
  return bytes;
}
