import type { PDFDict } from 'pdf-lib/cjs';

import { UserFacingError } from '@/lib/errors';
import { formatByteSize } from '@/lib/format';
import type { SourceReader } from '@/services/types';

import { MAX_ORGANIZE_BYTES } from './organizeLimits';
import { listContentStreams, listPages } from './parsing/listPages';
import {
  type NamedDestinations,
  readNamedDestinations,
} from './parsing/namedDestinations';
import { EncryptedPdfError, parseDocument } from './parsing/parseDocument';
import { readFileInto } from './readFileInto';

/** A parsed PDF. It holds the file's bytes and no longer needs the file. */
export interface SourcePdf {
  name: string;
  pageCount: number;
  catalog: PDFDict;
  pages: PDFDict[];
  namedDestinations: NamedDestinations;
}

export function createDamagedPdfError(name: string, cause: unknown): Error {
  return new UserFacingError(`${name} is damaged and cannot be read`, {
    cause,
  });
}

export async function loadSourcePdf(
  sourceReader: SourceReader,
  { uri, name }: { uri: string; name: string },
): Promise<SourcePdf> {
  const sizeBytes = await sourceReader.getSize(uri);
  if (sizeBytes > MAX_ORGANIZE_BYTES) {
    const limit = formatByteSize(MAX_ORGANIZE_BYTES);
    throw new UserFacingError(`${name} is over the ${limit} limit`);
  }
  const bytes = await readFileInto(
    sourceReader,
    uri,
    new Uint8Array(sizeBytes),
  );
  try {
    const catalog = await parseDocument(bytes);
    const pages = await listPages(catalog);
    pages.forEach(listContentStreams);
    const namedDestinations = await readNamedDestinations(catalog);
    return { name, pageCount: pages.length, catalog, pages, namedDestinations };
  } catch (error) {
    throw error instanceof EncryptedPdfError
      ? new UserFacingError(
          `${name} is protected, so its pages cannot be copied`,
        )
      : createDamagedPdfError(name, error);
  }
}
