import { parseExifValues } from '@/imaging/domain/image-structure/exifValues';
import { readImageStructure } from '@/imaging/domain/image-structure/readImageStructure';
import type {
  ImageStructure,
  MetadataRange,
} from '@/imaging/domain/image-structure/types';
import { getDisplayedSize } from '@/imaging/domain/rotation';
import type { PhotoMetadata } from '@/reading/types';
import type { SourceReader } from '@/services/types';

import { mergeFields, type CaptureFields } from './captureFields';
import { getExifFields } from './getExifFields';
import { parsePngTextFields } from './parsePngTextFields';
import { parseXmpFields } from './parseXmpFields';

const FIELD_PARSERS = {
  exif: (bytes: Uint8Array) => getExifFields(parseExifValues([bytes])),
  xmp: parseXmpFields,
  pngText: parsePngTextFields,
};

function addMissingFields(
  fields: CaptureFields,
  { kind, bytes }: MetadataRange,
): CaptureFields {
  try {
    return mergeFields(fields, FIELD_PARSERS[kind](bytes, fields));
  } catch {
    // Malformed metadata in a valid image is missing metadata.
    return fields;
  }
}

function collectFields({
  exif,
  metadataRanges,
}: ImageStructure): CaptureFields {
  const parsedRange = metadataRanges.find(({ kind }) => kind === 'exif');
  return metadataRanges
    .filter((range) => range !== parsedRange)
    .reduce(addMissingFields, getExifFields(exif));
}

/** Rejects for the same files as `readImageStructure`. */
export async function readPhotoMetadata(
  sourceReader: SourceReader,
  uri: string,
): Promise<PhotoMetadata> {
  const structure = await readImageStructure(sourceReader, uri);
  const { format, orientation } = structure;
  const fields = collectFields(structure);
  const timestamp = fields.dateTimeOriginal ?? fields.createDate;
  return {
    format,
    ...getDisplayedSize(structure, orientation),
    orientation,
    dateTaken: timestamp?.dateTime ?? null,
    subSeconds: timestamp?.subSeconds ?? 0,
    cameraModel: fields.cameraModel,
    location: fields.location,
  };
}
