import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNull,
  type PDFObject,
  PDFRawStream,
  PDFRef,
} from 'pdf-lib/cjs';

import { throwIfCancelled } from '@/tasks/domain/cancellation';
import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import { createDamagedPdfError } from '../loadSourcePdf';
import { isExcluded, type PageSelection } from './pageSelection';
import {
  listOwnStreams,
  lookupResources,
  pruneResources,
} from './pruneResources';
import { rewriteEntry } from './rewriteEntry';
import type { PdfWriter } from '../writing/PdfWriter';

/** pdf-lib reads a lowercase escape such as `#e9` as three literal characters. */
function repairName(name: PDFName): PDFName {
  if (!name.asString().includes('#23')) return name;
  return PDFName.of(
    name
      .decodeText()
      .replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase()),
  );
}

/**
 * Copies the objects of one source that its selected pages refer to. Unlike
 * pdf-lib's copier, it stops at references that lead to other pages.
 */
export class ObjectCopier {
  /** Maps a source object to its ref in the output. */
  readonly outputRefs = new Map<PDFObject, PDFRef>();
  /** Maps a source dictionary to entries that are set on its copy. */
  readonly overrides = new Map<PDFDict, PDFDict>();
  private readonly pending: { object: PDFObject; ref: PDFRef }[] = [];

  constructor(
    readonly selection: PageSelection,
    private readonly writer: PdfWriter,
    private readonly signal: AbortSignal,
  ) {}

  /** Queues the indirect objects in `value` for `writePendingObjects`. */
  copyValue(value: PDFObject): PDFObject {
    if (value instanceof PDFName) return repairName(value);
    if (value instanceof PDFDict) return this.copyDict(value);
    if (value instanceof PDFArray) {
      return this.writer.context.obj(
        value.asArray().map((element) => this.copyValue(element)),
      );
    }
    if (value instanceof PDFRef) {
      const object = this.selection.source.catalog.context.lookup(value);
      return object ? this.copyIndirectObject(object) : PDFNull;
    }
    return value;
  }

  /** Returns the output ref of `object`, or PDFNull when it is excluded. */
  copyIndirectObject(object: PDFObject): PDFObject {
    const existingRef = this.outputRefs.get(object);
    if (existingRef) return existingRef;
    if (isExcluded(this.selection, object)) return PDFNull;
    const ref = this.writer.context.nextRef();
    this.outputRefs.set(object, ref);
    this.pending.push({ object, ref });
    return ref;
  }

  /** Copies `dict` with only the resources that `contentStreams` use. */
  async copyContentDict(
    dict: PDFDict,
    contentStreams: PDFRawStream[],
  ): Promise<PDFDict> {
    const { hasAllPages, source } = this.selection;
    const resources = !hasAllPages && lookupResources(dict);
    if (!resources) return this.copyDict(dict);
    const prunedDict = dict.clone();
    try {
      prunedDict.set(
        PDFName.Resources,
        await pruneResources(resources, contentStreams, this.signal),
      );
    } catch (error) {
      throwIfCancelled(this.signal);
      throw createDamagedPdfError(source.name, error);
    }
    return this.copyDict(prunedDict);
  }

  async writePendingObjects(): Promise<void> {
    for (let item = this.pending.pop(); item; item = this.pending.pop()) {
      await yieldAndCheckCancellation(this.signal);
      await this.writer.writeObject(
        await this.copyObject(item.object),
        item.ref,
      );
    }
  }

  private async copyObject(object: PDFObject): Promise<PDFObject> {
    if (object instanceof PDFRawStream) {
      const dict = object.dict.clone();
      // The writer sets a direct Length, so an indirect one is not needed.
      dict.delete(PDFName.Length);
      const copy = await this.copyContentDict(dict, listOwnStreams(object));
      return PDFRawStream.of(copy, object.contents);
    }
    return object instanceof PDFDict
      ? this.copyContentDict(object, listOwnStreams(object))
      : this.copyValue(object);
  }

  private copyDict(dict: PDFDict): PDFDict {
    const copy = PDFDict.withContext(this.writer.context);
    for (const key of dict.keys()) {
      const value = rewriteEntry(this.selection, dict, key);
      const copiedValue = value ? this.copyValue(value) : PDFNull;
      if (copiedValue !== PDFNull) copy.set(repairName(key), copiedValue);
    }
    for (const [key, value] of this.overrides.get(dict)?.entries() ?? []) {
      copy.set(key, value);
    }
    return copy;
  }
}
