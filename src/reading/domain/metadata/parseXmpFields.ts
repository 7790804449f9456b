import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { load, type XmpTags } from 'exifreader';

import { EMPTY_FIELDS, type CaptureFields } from './captureFields';
import { parseTimestamp } from './parseTimestamp';

const PACKET_HEADER = '<?xpacket begin=""?>';
const RDF_START_TAG = '<rdf:RDF';
const RDF_END_TAG = '</rdf:RDF>';

function mentionsMissingField(xml: string, fields: CaptureFields): boolean {
  return (
    (!fields.dateTimeOriginal && /:(DateTimeOriginal|CreateDate)/.test(xml)) ||
    (!fields.cameraModel && xml.includes(':Model')) ||
    (fields.location !== 'present' && xml.includes(':GPSLatitude'))
  );
}

function parseXmpTags(xml: string): Partial<XmpTags> {
  const rdf = xml.slice(
    xml.indexOf(RDF_START_TAG),
    xml.lastIndexOf(RDF_END_TAG),
  );
  // exifreader recognizes XMP by the packet header, which images may omit.
  const packet = new TextEncoder().encode(PACKET_HEADER + rdf + RDF_END_TAG);
  const domParser = new DOMParser({ onError: onErrorStopParsing });
  return load(packet, { expanded: true, domParser }).xmp ?? {};
}

/** Parsing XML is slow, so it is skipped unless it can add to `knownFields`. */
export function parseXmpFields(
  bytes: Uint8Array,
  knownFields: CaptureFields,
): CaptureFields {
  const xml = new TextDecoder().decode(bytes);
  if (!mentionsMissingField(xml, knownFields)) return EMPTY_FIELDS;

  const tags = parseXmpTags(xml);
  function getText(name: string): string {
    const value = tags[name]?.value;
    return typeof value === 'string' ? value.trim() : '';
  }

  const coordinates = getText('GPSLatitude') + getText('GPSLongitude');
  return {
    dateTimeOriginal: parseTimestamp(getText('DateTimeOriginal')),
    createDate: parseTimestamp(getText('CreateDate')),
    cameraModel: getText('Model') || null,
    location: /[1-9]/.test(coordinates) ? 'present' : 'absent',
  };
}
