import {
  type PDFContext,
  type PDFDict,
  PDFName,
  type PDFRef,
} from 'pdf-lib/cjs';

import type { ObjectCopier } from './ObjectCopier';
import {
  lookupDict,
  lookupDicts,
  lookupElements,
  lookupName,
} from '../parsing/dictEntries';

function readLayers(copier: ObjectCopier) {
  const listCopiedRefs = (dict: PDFDict | undefined, key: string): PDFRef[] =>
    lookupDicts(dict, key).flatMap(
      (group) => copier.outputRefs.get(group) ?? [],
    );
  const properties = lookupDict(
    copier.selection.source.catalog,
    'OCProperties',
  );
  const configuration = lookupDict(properties, 'D');
  const groups = listCopiedRefs(properties, 'OCGs');
  const visibleGroups = new Set(listCopiedRefs(configuration, 'ON'));
  return {
    groups,
    hiddenGroups:
      lookupName(configuration, 'BaseState') === 'OFF'
        ? groups.filter((group) => !visibleGroups.has(group))
        : listCopiedRefs(configuration, 'OFF'),
    lockedGroups: listCopiedRefs(configuration, 'Locked'),
    // These switch layers by use, such as a watermark that only prints.
    usageRules: lookupDicts(configuration, 'AS').map((rule) => ({
      Event: lookupName(rule, 'Event'),
      Category: lookupElements(rule, 'Category').filter(
        (category) => category instanceof PDFName,
      ),
      OCGs: listCopiedRefs(rule, 'OCGs'),
    })),
  };
}

/**
 * Returns the OCProperties dictionary for the layers that the copied pages use,
 * if any. Without it, a reader would show hidden layers.
 */
export function mergeLayers(
  context: PDFContext,
  copiers: ObjectCopier[],
): PDFDict | undefined {
  const sourceLayers = copiers.map(readLayers);
  const groups = sourceLayers.flatMap((layers) => layers.groups);
  if (groups.length === 0) return undefined;
  return context.obj({
    OCGs: groups,
    D: {
      Order: groups,
      OFF: sourceLayers.flatMap((layers) => layers.hiddenGroups),
      Locked: sourceLayers.flatMap((layers) => layers.lockedGroups),
      AS: sourceLayers.flatMap((layers) => layers.usageRules),
    },
  });
}
