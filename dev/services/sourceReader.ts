import type { SourceReader } from '@/services/types';

import { getBlob } from './blobUris';

export const browserSourceReader: SourceReader = {
  getSize: async (uri) => (await getBlob(uri)).size,
  async readRange(uri, offset, length) {
    const blob = await getBlob(uri);
    return new Uint8Array(
      await blob.slice(offset, offset + length).arrayBuffer(),
    );
  },
};
