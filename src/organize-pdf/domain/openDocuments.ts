import { UserFacingError } from '@/lib/errors';
import { formatByteSize, formatInteger } from '@/lib/format';
import {
  createDamagedPdfError,
  loadSourcePdf,
} from '@/pdf/domain/loadSourcePdf';
import {
  MAX_ORGANIZE_BYTES,
  MAX_ORGANIZE_PAGES,
} from '@/pdf/domain/organizeLimits';
import { sumSizeBytes } from '@/picking/domain/addPickedImages';
import {
  closePickedPdf,
  openPickedPdf,
  type PdfServices,
} from '@/picking/domain/openPickedPdf';
import { collectRejections } from '@/picking/domain/rejections';
import type { Rejection } from '@/picking/types';
import type { PickedFile } from '@/services/types';
import type { TaskContext } from '@/tasks/types';

import type { OpenDocument } from '../types';

async function openDocument(
  services: PdfServices,
  file: PickedFile,
  otherDocuments: OpenDocument[],
  signal: AbortSignal,
): Promise<OpenDocument> {
  const pdf = await openPickedPdf(services, file, {
    maxBytes: MAX_ORGANIZE_BYTES - sumSizeBytes(otherDocuments),
    message: `Over the ${formatByteSize(MAX_ORGANIZE_BYTES)} total limit`,
  });
  try {
    const totalPageCount = otherDocuments.reduce(
      (total, other) => total + other.pageCount,
      pdf.pageCount,
    );
    if (totalPageCount > MAX_ORGANIZE_PAGES) {
      throw new UserFacingError(
        `Over the ${formatInteger(MAX_ORGANIZE_PAGES)}-page total limit`,
      );
    }
    const source = await loadSourcePdf(services.sourceReader, pdf, signal);
    // Otherwise the thumbnails would show other pages than those that are copied.
    if (source.pageCount !== pdf.pageCount) {
      throw createDamagedPdfError(
        pdf.name,
        `pageCount is ${source.pageCount}, expected ${pdf.pageCount}`,
      );
    }
    return { ...pdf, source };
  } catch (error) {
    await closePickedPdf(services, pdf.uri);
    throw error;
  }
}

/** Opens the `files` that fit beside `currentDocuments`, and rejects the rest. */
export async function openDocuments(
  services: PdfServices,
  files: PickedFile[],
  currentDocuments: OpenDocument[],
  context: TaskContext,
): Promise<{ documents: OpenDocument[]; rejections: Rejection[] }> {
  const documents: OpenDocument[] = [];
  const rejections = await collectRejections(files, context, async (file) => {
    documents.push(
      await openDocument(
        services,
        file,
        [...currentDocuments, ...documents],
        context.signal,
      ),
    );
  });
  return { documents, rejections };
}
