import {
  PDFBool,
  type PDFContext,
  type PDFDict,
  PDFHexString,
  type PDFObject,
} from 'pdf-lib/cjs';

import type { ObjectCopier } from './ObjectCopier';
import {
  isString,
  lookupDict,
  lookupNumber,
  lookupValue,
} from '../parsing/dictEntries';

/** Fields with the same name share one value, so a later source's are renamed. */
function getUniqueName(name: string, existingNames: Set<string>): string {
  let uniqueName = name;
  for (let suffix = 2; existingNames.has(uniqueName); suffix++) {
    uniqueName = `${name}_${suffix}`;
  }
  return uniqueName;
}

function copyRootFields(
  copier: ObjectCopier,
  form: PDFDict | undefined,
  existingNames: Set<string>,
): PDFObject[] {
  const earlierNames = new Set(existingNames);
  return [...copier.selection.rootFields].map((field) => {
    const title = lookupValue(field, 'T');
    const name = isString(title) ? title.decodeText() : '';
    const uniqueName = getUniqueName(name, earlierNames);
    if (name) existingNames.add(uniqueName);
    // The merged form cannot hold each source's defaults, so its fields do.
    const appearance = lookupValue(field, 'DA') ?? lookupValue(form, 'DA');
    const overrides = field.context.obj({
      T: uniqueName === name ? undefined : PDFHexString.fromText(uniqueName),
      DA: isString(appearance) ? appearance : undefined,
      Q: lookupNumber(field, 'Q') ?? lookupNumber(form, 'Q'),
    });
    copier.overrides.set(field, overrides);
    return copier.copyIndirectObject(field);
  });
}

/**
 * Returns the AcroForm dictionary for the fields on the selected pages, if any.
 * Call it before the pages are copied, because it edits their fields.
 */
export function mergeForms(
  context: PDFContext,
  copiers: ObjectCopier[],
): PDFDict | undefined {
  const fields: PDFObject[][] = [];
  const fonts = context.obj({});
  const existingNames = new Set<string>();
  let needsAppearances = false;
  for (const copier of copiers) {
    if (copier.selection.rootFields.size === 0) continue;
    const form = lookupDict(copier.selection.source.catalog, 'AcroForm');
    fields.push(copyRootFields(copier, form, existingNames));
    needsAppearances ||= lookupValue(form, 'NeedAppearances') === PDFBool.True;
    const sourceFonts = lookupDict(lookupDict(form, 'DR'), 'Font');
    for (const [name, font] of sourceFonts?.entries() ?? []) {
      if (!fonts.has(name)) fonts.set(name, copier.copyValue(font));
    }
  }
  if (fields.length === 0) return undefined;
  return context.obj({
    Fields: fields.flat(),
    DR: { Font: fonts },
    NeedAppearances: needsAppearances,
  });
}
