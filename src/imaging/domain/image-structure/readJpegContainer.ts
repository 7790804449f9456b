import type { BufferedReader } from './bufferedReader';
import { createDataView, hasPrefix } from './bytes';
import { EXIF_IDENTIFIER } from './exifValues';
import { createDamagedError, createTruncatedError } from './imageErrors';
import { isScanTruncated } from './isScanTruncated';
import {
  MARKER_LENGTH,
  SEGMENT_HEADER_LENGTH,
  APP1,
  END_OF_IMAGE,
  isFrameMarker,
  isRestartMarker,
  MARKER_PREFIX,
  START_OF_IMAGE,
  START_OF_SCAN,
  STUFFED_ZERO,
} from './jpegMarkers';
import { readMetadataRange } from './readMetadataRange';
import type {
  JpegContainer,
  JpegFrame,
  JpegSegment,
  MetadataRange,
} from './types';

const FRAME_HEADER_LENGTH = 10;
const MAX_COMPONENT_COUNT = 4;
const XMP_IDENTIFIER = 'http://ns.adobe.com/xap/1.0/\0';

/** Bounds the time spent on a damaged file. A step is a segment or a byte. */
const MAX_STEP_COUNT = 10_000;

function isSegmentStart([prefix, marker]: Uint8Array): boolean {
  return (
    prefix === MARKER_PREFIX &&
    marker !== MARKER_PREFIX &&
    marker !== STUFFED_ZERO &&
    !isRestartMarker(marker)
  );
}

function parseSegmentHeader(header: Uint8Array, offset: number): JpegSegment {
  const marker = header[1];
  const length = MARKER_LENGTH + createDataView(header).getUint16(2);
  const isImageBoundary = marker === START_OF_IMAGE || marker === END_OF_IMAGE;
  if (isImageBoundary || length < SEGMENT_HEADER_LENGTH) {
    throw createDamagedError();
  }
  return { marker, offset, length };
}

async function readFrame(
  reader: BufferedReader,
  { marker, offset, length }: JpegSegment,
): Promise<JpegFrame> {
  if (length < FRAME_HEADER_LENGTH) throw createDamagedError();
  const view = createDataView(await reader.readBytes(offset, length));
  const componentCount = view.getUint8(9);
  if (componentCount === 0 || componentCount > MAX_COMPONENT_COUNT) {
    throw createDamagedError();
  }
  return {
    frameMarker: marker,
    precision: view.getUint8(4),
    height: view.getUint16(5),
    width: view.getUint16(7),
    componentCount,
  };
}

async function readApp1Metadata(
  reader: BufferedReader,
  segment: JpegSegment,
): Promise<MetadataRange | null> {
  const offset = segment.offset + SEGMENT_HEADER_LENGTH;
  const length = segment.length - SEGMENT_HEADER_LENGTH;
  const identifierLength = Math.min(length, XMP_IDENTIFIER.length);
  const identifier = await reader.readBytes(offset, identifierLength);
  if (hasPrefix(identifier, EXIF_IDENTIFIER)) {
    return readMetadataRange(reader, 'exif', { offset, length });
  }
  if (!hasPrefix(identifier, XMP_IDENTIFIER)) return null;
  return readMetadataRange(reader, 'xmp', {
    offset: offset + identifierLength,
    length: length - identifierLength,
  });
}

export async function readJpegContainer(
  reader: BufferedReader,
): Promise<JpegContainer> {
  const segments: JpegSegment[] = [];
  const metadataRanges: MetadataRange[] = [];
  let frame: JpegFrame | undefined;
  let offset = MARKER_LENGTH;

  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) {
    const header = await reader.readBytes(offset, SEGMENT_HEADER_LENGTH);
    if (!isSegmentStart(header)) {
      // Decoders skip fill bytes and stray bytes between segments.
      offset += 1;
      continue;
    }
    const segment = parseSegmentHeader(header, offset);
    segments.push(segment);
    offset += segment.length;
    if (offset > reader.sizeBytes) throw createTruncatedError();

    if (segment.marker === APP1) {
      const range = await readApp1Metadata(reader, segment);
      if (range) metadataRanges.push(range);
    } else if (isFrameMarker(segment.marker)) {
      if (frame) throw createDamagedError();
      frame = await readFrame(reader, segment);
    } else if (segment.marker === START_OF_SCAN) {
      if (!frame) throw createDamagedError();
      if (await isScanTruncated(reader, offset)) throw createTruncatedError();
      return {
        format: 'jpeg',
        hasAlpha: false,
        ...frame,
        segments,
        metadataRanges,
      };
    }
  }
  throw createDamagedError();
}
