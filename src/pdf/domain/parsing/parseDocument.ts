import {
  PDFContext,
  type PDFDict,
  PDFName,
  PDFObjectStreamParser,
  PDFRawStream,
} from 'pdf-lib/cjs';

import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import { decodeStream } from './decodeStream';
import { isStreamOfType, lookupDict, lookupNumber } from './dictEntries';
import { EncryptedPdfError } from './pdfErrors';
import { scanObjects } from './scanObjects';
import { skipWhitespace } from './syntax';

// Writers differ on whether Length counts the line ends around the data.
const LENGTH_TOLERANCE_BYTES = 4;
const OBJECTS_PER_TICK = 250;

async function expandObjectStream(
  stream: PDFRawStream,
  signal?: AbortSignal,
): Promise<void> {
  const dict = stream.dict.clone();
  dict.delete(PDFName.of('Filter'));
  let objectCount = 0;
  await PDFObjectStreamParser.forStream(
    PDFRawStream.of(dict, await decodeStream(stream, signal)),
    () => ++objectCount % OBJECTS_PER_TICK === 0,
  ).parseIntoContext();
}

/** A length mismatch means that part of the file was lost or overwritten. */
function trimStream({ dict, contents }: PDFRawStream): PDFRawStream {
  const length = lookupNumber(dict, 'Length');
  if (
    length === undefined ||
    Math.abs(contents.length - length) > LENGTH_TOLERANCE_BYTES
  ) {
    throw new Error(`stream has ${contents.length} bytes: Length=${length}`);
  }
  const isExcessWhitespace =
    skipWhitespace(contents, length) === contents.length;
  return PDFRawStream.of(
    dict,
    isExcessWhitespace ? contents.subarray(0, length) : contents,
  );
}

/** Resolves to the catalog, whose `context` holds every object of the file. */
export async function parseDocument(
  bytes: Uint8Array,
  signal?: AbortSignal,
): Promise<PDFDict> {
  const context = PDFContext.create();
  const { objects, trailers } = await scanObjects(bytes, context, signal);
  if (trailers.some((trailer) => trailer.has(PDFName.of('Encrypt')))) {
    throw new EncryptedPdfError('trailer has an Encrypt entry');
  }

  // An incremental update appends objects, so a later definition wins.
  for (const { ref, object } of objects) {
    if (isStreamOfType(object, 'ObjStm'))
      await expandObjectStream(object, signal);
    else context.assign(ref, object);
    await yieldAndCheckCancellation(signal);
  }
  for (const { ref, object } of objects) {
    if (object instanceof PDFRawStream && context.lookup(ref) === object) {
      context.assign(ref, trimStream(object));
      await yieldAndCheckCancellation(signal);
    }
  }

  const catalog = trailers
    .flatMap((trailer) => lookupDict(trailer, 'Root') ?? [])
    .pop();
  if (!catalog) throw new Error('no trailer has a Root dictionary');
  return catalog;
}
