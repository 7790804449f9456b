import {
  PDFContext,
  type PDFDict,
  PDFName,
  PDFNumber,
  type PDFObject,
  PDFRawStream,
  PDFRef,
  PDFTrailer,
  PDFTrailerDict,
  typedArrayFor,
} from 'pdf-lib/cjs';

import { countBytes } from '@/lib/byteChunks';

import type { BufferedOutput } from './BufferedOutput';

/**
 * Writes each object to the file at once and keeps only its offset, whereas
 * `PDFDocument.save` holds the whole document and copies it byte by byte.
 */
export class PdfWriter {
  /** Creates objects and refs. Every ref must be written before the trailer. */
  readonly context = PDFContext.create();
  readonly catalog = this.context.obj({ Type: 'Catalog' });
  private readonly pageTreeRef = this.context.nextRef();
  private readonly pageRefs: PDFRef[] = [];
  private readonly objectOffsets = new Map<number, number>();

  constructor(private readonly output: BufferedOutput) {}

  get pageCount(): number {
    return this.pageRefs.length;
  }

  writeHeader(): Promise<void> {
    return this.writeText(`${this.context.header}\n`);
  }

  async writeObject(
    object: PDFObject,
    ref = this.context.nextRef(),
  ): Promise<PDFRef> {
    if (object instanceof PDFRawStream) {
      return this.writeStream(object.dict, [object.contents], ref);
    }
    this.objectOffsets.set(ref.objectNumber, this.output.offset);
    await this.writeText(`${ref.objectNumber} 0 obj\n${object}\nendobj\n`);
    return ref;
  }

  /** The stream's data is the concatenation of `chunks`. */
  async writeStream(
    dict: PDFDict,
    chunks: Uint8Array[],
    ref = this.context.nextRef(),
  ): Promise<PDFRef> {
    dict.set(PDFName.Length, PDFNumber.of(countBytes(chunks)));
    this.objectOffsets.set(ref.objectNumber, this.output.offset);
    await this.writeText(`${ref.objectNumber} 0 obj\n${dict}\nstream\n`);
    for (const chunk of chunks) await this.output.writeBytes(chunk);
    await this.writeText('\nendstream\nendobj\n');
    return ref;
  }

  /** Pages appear in the order of these calls. */
  async writePage(page: PDFDict, ref?: PDFRef): Promise<void> {
    page.set(PDFName.Type, PDFName.Page);
    page.set(PDFName.Parent, this.pageTreeRef);
    this.pageRefs.push(await this.writeObject(page, ref));
  }

  async writeTrailer(): Promise<void> {
    const { context, catalog, pageRefs, pageTreeRef } = this;
    const pageTree = { Type: 'Pages', Kids: pageRefs, Count: pageRefs.length };
    await this.writeObject(context.obj(pageTree), pageTreeRef);
    catalog.set(PDFName.of('Pages'), pageTreeRef);
    const catalogRef = await this.writeObject(catalog);

    const entryCount = context.largestObjectNumber + 1;
    const trailer = PDFTrailer.forLastCrossRefSectionOffset(this.output.offset);
    const trailerDict = context.obj({ Size: entryCount, Root: catalogRef });
    await this.writeCrossReferenceTable(entryCount);
    await this.writeText(`${PDFTrailerDict.of(trailerDict)}\n${trailer}\n`);
    await this.output.flushBuffer();
  }

  // PDFCrossRefSection serializes in one call, which would delay cancellation.
  private async writeCrossReferenceTable(entryCount: number): Promise<void> {
    await this.writeText(`xref\n0 ${entryCount}\n0000000000 65535 f \n`);
    for (let objectNumber = 1; objectNumber < entryCount; objectNumber++) {
      const offset = this.objectOffsets.get(objectNumber);
      if (offset === undefined) {
        throw new Error(`object was not written: objectNumber=${objectNumber}`);
      }
      await this.writeText(`${String(offset).padStart(10, '0')} 00000 n \n`);
    }
  }

  /** pdf-lib's strings hold one byte per character. */
  private writeText(text: string): Promise<void> {
    return this.output.writeBytes(typedArrayFor(text));
  }
}
