import { BUFFER_LENGTH, type BufferedReader } from './bufferedReader';
import {
  HUFFMAN_TABLE,
  isRestartMarker,
  MARKER_PREFIX,
  RESTART_INTERVAL,
  START_OF_SCAN,
  STUFFED_ZERO,
} from './jpegMarkers';

const CONCLUSIVE_MARKER_COUNT = 128;
const MAX_READ_COUNT = 32;

function isScanMarker(marker: number): boolean {
  return (
    marker === STUFFED_ZERO ||
    isRestartMarker(marker) ||
    [HUFFMAN_TABLE, START_OF_SCAN, RESTART_INTERVAL].includes(marker)
  );
}

/**
 * Whether the file ends inside the JPEG scan data that starts at `scanOffset`.
 *
 * A trailer can put end-of-image megabytes before the end of the file, so this
 * does not search for it. In scan data only a few values follow 0xFF. Reading
 * backward, any other value is end-of-image or belongs to a trailer.
 */
export async function isScanTruncated(
  reader: BufferedReader,
  scanOffset: number,
): Promise<boolean> {
  let endOffset = reader.sizeBytes;
  let markerCount = 0;
  for (let readCount = 0; readCount < MAX_READ_COUNT; readCount++) {
    const offset = Math.max(scanOffset, endOffset - BUFFER_LENGTH);
    const bytes = await reader.readBytes(offset, endOffset - offset);
    let index = bytes.length - 1;
    while (index > 0) {
      index = bytes.lastIndexOf(MARKER_PREFIX, index - 1);
      if (index === -1) break;
      if (!isScanMarker(bytes[index + 1])) return false;
      markerCount += 1;
      if (markerCount === CONCLUSIVE_MARKER_COUNT) return true;
    }
    if (offset === scanOffset) return true;
    // Reads overlap by one byte, since a marker can span two of them.
    endOffset = offset + 1;
  }
  return false;
}
