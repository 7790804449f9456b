import { File, FileMode } from 'expo-file-system';

import type { SourceReader } from '@/services/types';

import { getFileSize } from './localFiles';
import { withProviderErrors } from './providerErrors';
import { isContentUri } from './uris';
import { getDocumentStorage } from '../../modules/document-storage';

function readFileRange(
  uri: string,
  offset: number,
  length: number,
): Uint8Array {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

// For a content: URI, `File.open` leaks its descriptor and cannot read a pipe.
export const sourceReader: SourceReader = {
  getSize: withProviderErrors((uri) =>
    isContentUri(uri)
      ? getDocumentStorage().getSize(uri)
      : getFileSize(new File(uri)),
  ),
  readRange: withProviderErrors((uri, offset, length) =>
    isContentUri(uri)
      ? getDocumentStorage().readRange(uri, offset, length)
      : readFileRange(uri, offset, length),
  ),
};
