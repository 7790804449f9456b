import { Inflate } from 'pako';

import { MAX_METADATA_LENGTH } from '@/imaging/domain/image-structure/readMetadataRange';

/**
 * Returns no bytes for an invalid stream. Throws at `MAX_METADATA_LENGTH`,
 * because a small chunk can inflate to a gigabyte.
 */
export function inflateText(compressedBytes: Uint8Array): Uint8Array {
  let bytes: Uint8Array = new Uint8Array(0);
  const inflater = new Inflate({ chunkSize: MAX_METADATA_LENGTH });
  inflater.onData = (chunk) => {
    if (chunk.length === MAX_METADATA_LENGTH) {
      throw new RangeError(`inflated length reached ${MAX_METADATA_LENGTH}`);
    }
    bytes = chunk;
  };
  inflater.push(compressedBytes, true);
  return bytes;
}
