import { type PDFDict, PDFName } from 'pdf-lib/cjs';

import type { Rotation } from '@/imaging/types';
import type { AppFiles } from '@/services/types';
import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';
import type { TaskContext } from '@/tasks/types';

import { copyPage } from './copying/copyPage';
import { mergeForms } from './copying/mergeForms';
import { mergeLayers } from './copying/mergeLayers';
import { ObjectCopier } from './copying/ObjectCopier';
import { selectPages } from './copying/pageSelection';
import type { SourcePdf } from './loadSourcePdf';
import type { PdfWriter } from './writing/PdfWriter';
import { reportPageProgress } from './writing/reportPageProgress';
import { writeTemporaryPdf } from './writing/writeTemporaryPdf';

export interface SourcePage {
  source: SourcePdf;
  /** Starts at 1. */
  pageNumber: number;
  /** Added to the page's own rotation. */
  rotation: Rotation;
}

function getPageDict({ source, pageNumber }: SourcePage): PDFDict {
  const page = source.pages[pageNumber - 1];
  if (page) return page;
  throw new RangeError(
    `pageNumber=${pageNumber} is outside 1 to ${source.pageCount}`,
  );
}

/** Allocates every page's ref up front, because a link can point forward. */
async function planCopies(
  writer: PdfWriter,
  pages: SourcePage[],
  signal: AbortSignal,
) {
  const copiers = new Map<SourcePdf, ObjectCopier>();
  const copies = [];
  for (const page of pages) {
    const { source, rotation } = page;
    let copier = copiers.get(source);
    if (!copier) {
      const dicts = pages
        .filter((other) => other.source === source)
        .map(getPageDict);
      const selection = await selectPages(source, dicts, signal);
      copier = new ObjectCopier(selection, writer, signal);
      copiers.set(source, copier);
    }
    const dict = getPageDict(page);
    const ref = writer.context.nextRef();
    copier.outputRefs.set(dict, ref);
    copies.push({ copier, dict, rotation, ref });
  }
  return { copiers: [...copiers.values()], copies };
}

/** Copies `pages` to a new temporary PDF that holds nothing of any other page. */
export async function writePagesPdf(
  appFiles: AppFiles,
  pages: SourcePage[],
  context: TaskContext,
): Promise<{ uri: string; isTemporary: true }> {
  if (pages.length === 0) throw new RangeError('pages is empty');
  const { signal } = context;
  const uri = await writeTemporaryPdf(appFiles, signal, async (writer) => {
    const { copiers, copies } = await planCopies(writer, pages, signal);
    const form = mergeForms(writer.context, copiers);
    if (form)
      writer.catalog.set(
        PDFName.of('AcroForm'),
        await writer.writeObject(form),
      );

    for (const { copier, dict, rotation, ref } of copies) {
      reportPageProgress(context, writer.pageCount, pages.length);
      await yieldAndCheckCancellation(signal);
      await writer.writePage(await copyPage(copier, dict, rotation), ref);
      await copier.writePendingObjects();
    }

    const layers = mergeLayers(writer.context, copiers);
    if (layers) writer.catalog.set(PDFName.of('OCProperties'), layers);
  });
  context.reportProgress(1);
  return { uri, isTemporary: true };
}
