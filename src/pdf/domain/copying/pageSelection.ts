import { PDFDict, type PDFObject } from 'pdf-lib/cjs';

import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import type { SourcePdf } from '../loadSourcePdf';
import {
  isString,
  lookupDict,
  lookupDicts,
  lookupName,
  lookupValue,
} from '../parsing/dictEntries';

/** The part of one source that goes into an output. */
export interface PageSelection {
  source: SourcePdf;
  hasAllPages: boolean;
  /** The selected pages, their annotations, and the fields above those. */
  members: Set<PDFDict>;
  rootFields: Set<PDFDict>;
}

// Each of these leads to other pages or to their content.
const DOCUMENT_STRUCTURE_TYPES = new Set([
  'Catalog',
  'Pages',
  'Page',
  'Template',
  'Annot',
  'Outlines',
  'Thread',
  'Bead',
  'StructTreeRoot',
  'StructElem',
]);

/** Lists `widget` first and its root field last. */
function listFieldChain(widget: PDFDict): PDFDict[] {
  const chain = new Set([widget]);
  for (const field of chain) {
    const parent = lookupDict(field, 'Parent');
    if (parent && !isPageTreeNode(parent)) chain.add(parent);
  }
  return [...chain];
}

function isPageTreeNode(dict: PDFDict): boolean {
  const type = lookupName(dict, 'Type');
  return type === 'Page' || type === 'Pages';
}

export async function selectPages(
  source: SourcePdf,
  pages: PDFDict[],
  signal: AbortSignal,
): Promise<PageSelection> {
  const members = new Set(pages);
  const hasAllPages = source.pages.every((page) => members.has(page));
  const rootFields = new Set<PDFDict>();
  for (const page of pages) {
    await yieldAndCheckCancellation(signal);
    for (const annotation of lookupDicts(page, 'Annots')) {
      members.add(annotation);
      if (lookupName(annotation, 'Subtype') !== 'Widget') continue;
      const chain = listFieldChain(annotation);
      for (const field of chain) members.add(field);
      rootFields.add(chain[chain.length - 1]);
    }
  }
  return { source, hasAllPages, members, rootFields };
}

/** Type is optional for most of these, so their required entries identify them. */
function isDocumentStructure(dict: PDFDict): boolean {
  const type = lookupName(dict, 'Type');
  if (type && DOCUMENT_STRUCTURE_TYPES.has(type)) return true;
  const isTreeNode = lookupDict(dict, 'Parent');
  const isAnnotation = lookupValue(dict, 'Rect') && lookupName(dict, 'Subtype');
  const isField =
    lookupName(dict, 'FT') ||
    (lookupValue(dict, 'Kids') && isString(lookupValue(dict, 'T')));
  const isStructureElement =
    !type && lookupName(dict, 'S') && lookupDict(dict, 'P');
  return Boolean(isTreeNode || isAnnotation || isField || isStructureElement);
}

/** Whether a reference to `object` must be dropped instead of followed. */
export function isExcluded(
  selection: PageSelection,
  object: PDFObject,
): boolean {
  return (
    object instanceof PDFDict &&
    !selection.members.has(object) &&
    isDocumentStructure(object)
  );
}
