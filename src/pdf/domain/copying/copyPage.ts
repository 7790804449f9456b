import { type PDFDict, PDFName } from 'pdf-lib/cjs';

import type { Rotation } from '@/imaging/types';

import type { ObjectCopier } from './ObjectCopier';
import { getKeyName, lookupDicts, lookupNumber } from '../parsing/dictEntries';
import { listContentStreams } from '../parsing/listPages';

// Other entries, such as article beads, tie a page to its source document.
const COPIED_KEYS = [
  'MediaBox',
  'CropBox',
  'BleedBox',
  'TrimBox',
  'ArtBox',
  'UserUnit',
  'Resources',
  'Contents',
  'Group',
  'OutputIntents',
  'Tabs',
  'Trans',
  'Dur',
  'VP',
].map(getKeyName);

// PDF readers show a page without a MediaBox as US Letter.
const DEFAULT_MEDIA_BOX = [0, 0, 612, 792];

/** `rotation` is added to the page's own. */
export async function copyPage(
  copier: ObjectCopier,
  page: PDFDict,
  rotation: Rotation,
): Promise<PDFDict> {
  const quarterTurns = Math.trunc((lookupNumber(page, 'Rotate') ?? 0) / 90) % 4;
  const entries = page.context.obj({
    MediaBox: DEFAULT_MEDIA_BOX,
    Resources: {},
    Rotate: (quarterTurns * 90 + rotation + 360) % 360,
  });
  for (const key of COPIED_KEYS) {
    const value = page.get(key);
    if (value) entries.set(key, value);
  }
  const copy = await copier.copyContentDict(entries, listContentStreams(page));
  const annotationRefs = lookupDicts(page, 'Annots').map((annotation) =>
    copier.copyIndirectObject(annotation),
  );
  if (annotationRefs.length > 0) {
    copy.set(PDFName.Annots, copy.context.obj(annotationRefs));
  }
  return copy;
}
