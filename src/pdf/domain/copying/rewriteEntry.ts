import { PDFArray, PDFDict, PDFName, type PDFObject } from 'pdf-lib/cjs';

import { isExcluded, type PageSelection } from './pageSelection';
import { lookupDict, lookupName, lookupValue } from '../parsing/dictEntries';
import { resolveDestination } from '../parsing/namedDestinations';

/** Names could clash in a merged file, so destinations become explicit. */
function rewriteDestination(
  { source, members }: PageSelection,
  destination: PDFObject | undefined,
): PDFArray | undefined {
  const array = resolveDestination(destination, source.namedDestinations);
  const page = array?.lookup(0);
  return page instanceof PDFDict && members.has(page) ? array : undefined;
}

function isGoToAction(object: PDFObject | undefined): object is PDFDict {
  return object instanceof PDFDict && lookupName(object, 'S') === 'GoTo';
}

function removeExcluded(selection: PageSelection, array: PDFArray): PDFArray {
  const { context } = selection.source.catalog;
  return context.obj(
    array.asArray().filter((element) => {
      const object = context.lookup(element);
      return object && !isExcluded(selection, object);
    }),
  );
}

/** Returns the value to copy for an entry of `dict`, or undefined to drop it. */
export function rewriteEntry(
  selection: PageSelection,
  dict: PDFDict,
  key: PDFName,
): PDFObject | undefined {
  const value = dict.get(key);
  switch (key.asString()) {
    // PieceInfo is an editor's private data and can hold the whole document.
    case '/PieceInfo':
    case '/StructParent':
    case '/StructParents':
      return undefined;
    // A signature covers the bytes of its source file and is invalid in any other.
    case '/V':
      return lookupValue(lookupDict(dict, 'V'), 'ByteRange')
        ? undefined
        : value;
    case '/Dest':
      return rewriteDestination(selection, dict.lookup(key));
    case '/D':
      return isGoToAction(dict)
        ? rewriteDestination(selection, dict.lookup(key))
        : value;
    case '/A': {
      const action = dict.lookup(key);
      const isBrokenLink =
        isGoToAction(action) &&
        !rewriteDestination(selection, lookupValue(action, 'D'));
      return isBrokenLink ? undefined : value;
    }
    case '/Fields':
    case '/Kids': {
      const array = dict.lookup(key);
      return array instanceof PDFArray
        ? removeExcluded(selection, array)
        : value;
    }
    // A field's default resources may be the dictionary that all pages share.
    case '/DR': {
      const resources = dict.lookup(key);
      return resources instanceof PDFDict && selection.members.has(dict)
        ? dict.context.obj({ Font: resources.get(PDFName.Font) })
        : value;
    }
    default:
      return value;
  }
}
