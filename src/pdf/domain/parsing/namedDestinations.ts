import { PDFArray, PDFDict, PDFName, type PDFObject } from 'pdf-lib/cjs';

import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import {
  isString,
  lookupDict,
  lookupDicts,
  lookupElements,
  lookupValue,
} from './dictEntries';

export type NamedDestinations = Map<string, PDFObject | undefined>;

/** Reads both the catalog's Dests dictionary and its Dests name tree. */
export async function readNamedDestinations(
  catalog: PDFDict,
  signal?: AbortSignal,
): Promise<NamedDestinations> {
  const { context } = catalog;
  const destinations: NamedDestinations = new Map();
  for (const [name, value] of lookupDict(catalog, 'Dests')?.entries() ?? []) {
    destinations.set(name.decodeText(), context.lookup(value));
    await yieldAndCheckCancellation(signal);
  }
  // Iterating a Set visits the nodes added on the way, each of them once.
  const nodes = new Set([lookupDict(lookupDict(catalog, 'Names'), 'Dests')]);
  for (const node of nodes) {
    for (const child of lookupDicts(node, 'Kids')) nodes.add(child);
    const pairs = lookupElements(node, 'Names');
    for (let index = 0; index < pairs.length; index += 2) {
      const name = context.lookup(pairs[index]);
      if (isString(name)) {
        destinations.set(name.decodeText(), context.lookup(pairs[index + 1]));
      }
      await yieldAndCheckCancellation(signal);
    }
  }
  return destinations;
}

/** Returns the explicit form of `destination`, which begins with a page ref. */
export function resolveDestination(
  destination: PDFObject | undefined,
  namedDestinations: NamedDestinations,
): PDFArray | undefined {
  const target =
    isString(destination) || destination instanceof PDFName
      ? namedDestinations.get(destination.decodeText())
      : destination;
  const array = target instanceof PDFDict ? lookupValue(target, 'D') : target;
  return array instanceof PDFArray ? array : undefined;
}
