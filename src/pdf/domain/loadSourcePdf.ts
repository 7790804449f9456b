import type { PDFDict } from 'pdf-lib/cjs';

import { UserFacingError } from '@/lib/errors';
import { formatByteSize } from '@/lib/format';
import type { SourceReader } from '@/services/types';
import { CancellationError } from '@/tasks/domain/cancellation';

import { MAX_ORGANIZE_BYTES } from './organizeLimits';
import { listContentStreams, listPages } from './parsing/listPages';
import {
  type NamedDestinations,
  readNamedDestinations,
} from './parsing/namedDestinations';
import { parseDocument } from './parsing/parseDocument';
import { EncryptedPdfError, ObjectLimitError } from './parsing/pdfErrors';
import { readFileInChunks } from './parsing/readFileInChunks';

/** A parsed PDF. It holds the file's bytes and no longer needs the file. */
export interface SourcePdf {
  name: string;
  pageCount: number;
  catalog: PDFDict;
  pages: PDFDict[];
  namedDestinations: NamedDestinations;
}

export function createDamagedPdfError(name: string, cause: unknown): Error {
  return new UserFacingError(`${name} is damaged and cannot be read.`, {
    cause,
  });
}

function translateParseError(name: string, error: unknown): Error {
  if (error instanceof CancellationError) return error;
  if (error instanceof EncryptedPdfError) {
    return new UserFacingError(
      `${name} is protected, so its pages cannot be copied.`,
    );
  }
  if (error instanceof ObjectLimitError) {
    return new UserFacingError(`${name} is too complex to edit on a phone.`);
  }
  return createDamagedPdfError(name, error);
}

export async function loadSourcePdf(
  sourceReader: SourceReader,
  { uri, name }: { uri: string; name: string },
  signal?: AbortSignal,
): Promise<SourcePdf> {
  const sizeBytes = await sourceReader.getSize(uri);
  if (sizeBytes > MAX_ORGANIZE_BYTES) {
    const limit = formatByteSize(MAX_ORGANIZE_BYTES);
    throw new UserFacingError(`${name} is over the ${limit} limit.`);
  }
  const bytes = await readFileInChunks(sourceReader, uri, sizeBytes, signal);
  try {
    const catalog = await parseDocument(bytes, signal);
    const pages = await listPages(catalog, signal);
    // Throws when a page refers to a missing content stream.
    pages.forEach(listContentStreams);
    const namedDestinations = await readNamedDestinations(catalog, signal);
    return { name, pageCount: pages.length, catalog, pages, namedDestinations };
  } catch (error) {
    throw translateParseError(name, error);
  }
}
