import { PDFArray, PDFDict, PDFName, PDFNull, PDFRawStream } from 'pdf-lib/cjs';

import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import { getKeyName, lookupElements, lookupName } from './dictEntries';

const INHERITED_KEYS = ['Resources', 'MediaBox', 'CropBox', 'Rotate'].map(
  getKeyName,
);

/** Throws when the file lacks one of the page's content streams. */
export function listContentStreams(page: PDFDict): PDFRawStream[] {
  if (!page.has(PDFName.Contents)) return [];
  const contents = page.lookup(PDFName.Contents);
  const elements =
    contents instanceof PDFArray
      ? contents.asArray()
      : [page.get(PDFName.Contents)];
  return elements.flatMap((element) => {
    const stream = page.context.lookup(element);
    if (stream instanceof PDFRawStream) return [stream];
    if (stream === PDFNull) return [];
    throw new Error(`Contents is not a stream: element=${element}`);
  });
}

function inheritAttributes(child: PDFDict, parent: PDFDict): void {
  for (const key of INHERITED_KEYS) {
    const value = parent.get(key);
    if (value && !child.has(key)) child.set(key, value);
  }
}

/** Lists the pages in order and sets their inherited attributes on them. */
export async function listPages(
  catalog: PDFDict,
  signal?: AbortSignal,
): Promise<PDFDict[]> {
  const { context } = catalog;
  const pages: PDFDict[] = [];
  const visitedNodes = new Set<PDFDict>();
  const stack = [catalog.lookup(getKeyName('Pages'), PDFDict)];
  for (let node = stack.pop(); node; node = stack.pop()) {
    await yieldAndCheckCancellation(signal);
    const defaultType = node.has(getKeyName('Kids')) ? 'Pages' : 'Page';
    const type = lookupName(node, 'Type') ?? defaultType;
    if (type === 'Page') {
      pages.push(node);
      continue;
    }
    if (type !== 'Pages') throw new Error(`invalid page node: Type=${type}`);
    if (visitedNodes.has(node)) throw new Error('page tree has a cycle');
    visitedNodes.add(node);

    // As an indirect object, an inherited dictionary is written only once.
    const resources = node.get(PDFName.Resources);
    if (resources instanceof PDFDict) {
      node.set(PDFName.Resources, context.register(resources));
    }
    for (const element of lookupElements(node, 'Kids').reverse()) {
      const child = context.lookup(element, PDFDict);
      inheritAttributes(child, node);
      stack.push(child);
    }
  }
  if (pages.length === 0) throw new Error('page tree is empty');
  return pages;
}
