import { ignoreError, UserFacingError } from '@/lib/errors';
import {
  createTemporaryPath,
  releaseTemporaryFile,
} from '@/lib/temporaryFiles';
import type { PickedFile, Services } from '@/services/types';

import type { SelectedPdf } from '../types';
import { measureFileWithinLimit } from './fileSize';
import { verifyPdfHeaderAndTrailer } from './verifyPdfHeaderAndTrailer';

export type PdfServices = Pick<
  Services,
  'sourceReader' | 'appFiles' | 'pdfRenderer'
>;

/** Never rejects. */
export async function closePickedPdf(
  { appFiles, pdfRenderer }: PdfServices,
  uri: string,
): Promise<void> {
  await pdfRenderer.closeDocument(uri).catch(ignoreError);
  await releaseTemporaryFile(appFiles, uri);
}

/** Rejects with the reason when `file` cannot be opened. The caller closes it. */
export async function openPickedPdf(
  services: PdfServices,
  file: PickedFile,
  limit: { maxBytes: number; message: string },
): Promise<SelectedPdf> {
  const { sourceReader, appFiles, pdfRenderer } = services;
  const sizeBytes = await measureFileWithinLimit(
    sourceReader,
    file,
    limit.maxBytes,
    limit.message,
  );
  await verifyPdfHeaderAndTrailer(sourceReader, file.uri, sizeBytes);

  const uri = await appFiles.copyFile(file.uri, createTemporaryPath('pdf'));
  const result = await pdfRenderer.openDocument(uri).catch(() => null);
  if (result?.status === 'open' && result.pageCount > 0) {
    return {
      uri,
      name: file.name ?? 'Document.pdf',
      sizeBytes,
      pageCount: result.pageCount,
    };
  }
  await closePickedPdf(services, uri);
  throw new UserFacingError(
    result?.status === 'locked'
      ? 'This PDF is locked and cannot be opened'
      : 'This PDF is damaged and cannot be opened',
  );
}
