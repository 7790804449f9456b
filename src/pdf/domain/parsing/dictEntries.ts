// Lenient lookups: pdf-lib's typed lookups throw on an entry of the wrong type,
// which real files contain and PDF readers ignore.
import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  type PDFObject,
  PDFRawStream,
  PDFString,
} from 'pdf-lib/cjs';

type OptionalDict = PDFDict | undefined;

// PDFName.of runs a regular expression on every call.
const keyNames = new Map<string, PDFName>();

export function getKeyName(key: string): PDFName {
  const name = keyNames.get(key) ?? PDFName.of(key);
  keyNames.set(key, name);
  return name;
}

export function isString(
  object: PDFObject | undefined,
): object is PDFString | PDFHexString {
  return object instanceof PDFString || object instanceof PDFHexString;
}

export function lookupValue(dict: OptionalDict, key: string) {
  return dict?.lookup(getKeyName(key));
}

export function lookupDict(dict: OptionalDict, key: string): OptionalDict {
  const value = lookupValue(dict, key);
  return value instanceof PDFDict ? value : undefined;
}

export function lookupNumber(dict: OptionalDict, key: string) {
  const value = lookupValue(dict, key);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

/** Returns the name without its leading slash. */
export function lookupName(dict: OptionalDict, key: string) {
  const value = lookupValue(dict, key);
  return value instanceof PDFName ? value.asString().slice(1) : undefined;
}

/** Returns an array entry's elements with their refs unresolved. */
export function lookupElements(dict: OptionalDict, key: string): PDFObject[] {
  const value = lookupValue(dict, key);
  return value instanceof PDFArray ? value.asArray() : [];
}

/** Returns the dictionaries among an array entry's elements. */
export function lookupDicts(dict: OptionalDict, key: string): PDFDict[] {
  return lookupElements(dict, key)
    .map((element) => dict?.context.lookup(element))
    .filter((element) => element instanceof PDFDict);
}

export function isStreamOfType(
  object: PDFObject,
  type: string,
): object is PDFRawStream {
  return (
    object instanceof PDFRawStream && lookupName(object.dict, 'Type') === type
  );
}
