import { isRestartMarker } from '@/imaging/domain/image-structure/jpegMarkers';

/**
 * Returns the offset of the first marker that ends JPEG scan data, or -1. The
 * native search skips to each 0xFF, which in scan data a zero usually follows.
 */
export function findMarkerInRange(range: Uint8Array, start: number): number {
  // Literals, because reading an imported constant calls a getter.
  let offset = range.indexOf(0xff, start);
  while (offset >= 0) {
    const marker = range[offset + 1];
    if (marker > 0x00 && marker < 0xff && !isRestartMarker(marker))
      return offset;
    offset = range.indexOf(0xff, offset + 1);
  }
  return -1;
}
