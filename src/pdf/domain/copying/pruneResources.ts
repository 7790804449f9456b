import { PDFDict, PDFName, type PDFObject, PDFRawStream } from 'pdf-lib/cjs';

import { findContentNames } from './contentNames';
import { decodeStream } from '../parsing/decodeStream';
import {
  getKeyName,
  lookupDict,
  lookupName,
  lookupValue,
} from '../parsing/dictEntries';

// ColorSpace is kept whole because its Default entries apply without a mention.
const PRUNED_CATEGORIES = [
  'XObject',
  'Font',
  'Pattern',
  'Shading',
  'ExtGState',
  'Properties',
];

export function lookupResources(owner: PDFObject | undefined) {
  const dict = owner instanceof PDFRawStream ? owner.dict : owner;
  return dict instanceof PDFDict ? lookupDict(dict, 'Resources') : undefined;
}

/** The content streams of a form XObject, tiling pattern or Type 3 font. */
export function listOwnStreams(owner: PDFObject | undefined): PDFRawStream[] {
  if (owner instanceof PDFRawStream) {
    const isContent =
      lookupName(owner.dict, 'Subtype') !== 'Image' &&
      !lookupValue(owner.dict, 'ShadingType');
    return isContent ? [owner] : [];
  }
  if (!(owner instanceof PDFDict)) return [];
  return (lookupDict(owner, 'CharProcs')?.values() ?? [])
    .map((value) => owner.context.lookup(value))
    .filter((value) => value instanceof PDFRawStream);
}

/** A resource without a Resources entry draws with those of its user. */
function listInheritingStreams(resource: PDFObject | undefined) {
  const softMask = resource instanceof PDFDict && lookupDict(resource, 'SMask');
  const owner = softMask ? lookupValue(softMask, 'G') : resource;
  return lookupResources(owner) ? [] : listOwnStreams(owner);
}

/**
 * Returns a copy of `resources` with only the entries that `contentStreams`
 * name. Many writers share one dictionary between all pages of a document.
 */
export async function pruneResources(
  resources: PDFDict,
  contentStreams: PDFRawStream[],
  signal: AbortSignal,
): Promise<PDFDict> {
  const { context } = resources;
  const categories = PRUNED_CATEGORIES.flatMap((key) => {
    const available = lookupDict(resources, key);
    return available ? [{ key, available, used: context.obj({}) }] : [];
  });
  const streams = new Set(contentStreams);
  for (const stream of streams) {
    const content = await decodeStream(stream, signal);
    for (const [text, mayBeXObject] of await findContentNames(
      content,
      signal,
    )) {
      const name = PDFName.of(text);
      for (const { key, available, used } of categories) {
        const value = available.get(name);
        if (!value || (key === 'XObject' && !mayBeXObject)) continue;
        used.set(name, value);
        for (const nestedStream of listInheritingStreams(
          context.lookup(value),
        )) {
          streams.add(nestedStream);
        }
      }
    }
  }
  const pruned = resources.clone();
  for (const { key, used } of categories) pruned.set(getKeyName(key), used);
  return pruned;
}
