import type { ImageServices } from '@/imaging/types';
import { getErrorMessage, UserFacingError } from '@/lib/errors';
import { releaseTemporaryFile } from '@/lib/temporaryFiles';
import { throwIfCancelled } from '@/tasks/domain/cancellation';
import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';
import type { TaskContext } from '@/tasks/types';

import type { PageSetup, PdfImage } from '../types';
import { type ImagePage, loadImagePage } from './images/loadImagePage';
import { writeImagePage } from './images/writeImagePage';
import type { PageText } from './text-layer/createTextOperators';
import { getSearchWarnings } from './text-layer/getSearchWarnings';
import { InvisibleFont } from './text-layer/InvisibleFont';
import type { PdfWriter } from './writing/PdfWriter';
import { reportPageProgress } from './writing/reportPageProgress';
import { writeTemporaryPdf } from './writing/writeTemporaryPdf';

export interface ImagePdfRequest {
  images: PdfImage[];
  setup: PageSetup;
  /** 100 keeps the pixels of a JPEG, including one from `prepareImage`. */
  quality: number;
  /** Resolves to a temporary JPEG to use in place of `images[index].uri`. */
  prepareImage?: (index: number) => Promise<string>;
  /** Adds an invisible text layer to each page. */
  recognizeText?: (uri: string, index: number) => Promise<PageText>;
}

export interface ImagePdfResult {
  uri: string;
  isTemporary: true;
  inputFailures: { name: string; error: string }[];
  warnings: string[];
}

async function loadPage(
  services: ImageServices,
  { images, quality, prepareImage, recognizeText }: ImagePdfRequest,
  index: number,
  signal: AbortSignal,
): Promise<ImagePage> {
  const { uri, rotation } = images[index];
  const options = {
    services,
    quality,
    signal,
    recognizeText:
      recognizeText && ((imageUri: string) => recognizeText(imageUri, index)),
  };
  const preparedUri = await prepareImage?.(index);
  try {
    return await loadImagePage(preparedUri ?? uri, rotation, options);
  } finally {
    if (preparedUri) await releaseTemporaryFile(services.appFiles, preparedUri);
  }
}

/** A system message is kept, because the cause may be a full disk. */
function describeInputError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  const [systemMessage] = getErrorMessage(error).split('\n');
  return `This image could not be read (${systemMessage}).`;
}

/** Writes one page at a time to a temporary file, omitting unreadable images. */
export async function writeImagePdf(
  services: ImageServices,
  request: ImagePdfRequest,
  context: TaskContext,
): Promise<ImagePdfResult> {
  const { images, setup, recognizeText } = request;
  if (images.length === 0) throw new RangeError('request.images is empty');
  const { signal } = context;
  const inputFailures: ImagePdfResult['inputFailures'] = [];
  const unsearchablePages: number[] = [];

  async function writePages(writer: PdfWriter): Promise<void> {
    const font = new InvisibleFont(writer);
    for (const [index, { name }] of images.entries()) {
      reportPageProgress(context, index, images.length);
      await yieldAndCheckCancellation(signal);
      let page: ImagePage;
      try {
        page = await loadPage(services, request, index, signal);
      } catch (error) {
        throwIfCancelled(signal);
        inputFailures.push({ name, error: describeInputError(error) });
        continue;
      }
      await writeImagePage(writer, font, page, setup);
      if (recognizeText && !page.text) unsearchablePages.push(writer.pageCount);
    }
    if (writer.pageCount === 0) {
      const [{ name, error }] = inputFailures;
      const summary =
        images.length > 1 ? 'None of the images could be read. ' : '';
      throw new UserFacingError(`${summary}${name}: ${error}`);
    }
    await font.writeFont();
  }

  const uri = await writeTemporaryPdf(services.appFiles, signal, writePages);
  context.reportProgress(1);
  const pageCount = images.length - inputFailures.length;
  const warnings = getSearchWarnings(unsearchablePages, pageCount);
  return { uri, isTemporary: true, inputFailures, warnings };
}
