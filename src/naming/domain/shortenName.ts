import { splitGraphemes } from '@/lib/graphemes';

import type { NamePart } from '../types';

const MAX_STEM_CODE_POINTS = 200;
const MAX_NAME_BYTES = 255;
const MAX_BYTES_PER_CODE_UNIT = 3;

export function joinParts(parts: NamePart[]): string {
  return parts.map((part) => part.text).join('');
}

/** Every escape of `encodeURI` is one byte of UTF-8. */
function countUtf8Bytes(text: string): number {
  return encodeURI(text).replace(/%../g, '_').length;
}

export function isWithinLengthLimits(stem: string, extension: string): boolean {
  const name = `${stem}.${extension}`;
  if (name.length * MAX_BYTES_PER_CODE_UNIT <= MAX_NAME_BYTES) return true;
  return (
    countUtf8Bytes(name) <= MAX_NAME_BYTES &&
    Array.from(stem).length <= MAX_STEM_CODE_POINTS
  );
}

/**
 * Cuts the longest parts to a common number of graphemes, so that short parts
 * such as dates survive. Counters are never cut. Returns `parts` when it fits.
 */
export function shortenParts(parts: NamePart[], extension: string): NamePart[] {
  if (isWithinLengthLimits(joinParts(parts), extension)) return parts;
  const graphemesByPart = parts.map((part) => splitGraphemes(part.text));

  function limitParts(graphemeCount: number): NamePart[] {
    return parts.map((part, index) =>
      part.blockType === 'counter'
        ? part
        : {
            ...part,
            text: graphemesByPart[index].slice(0, graphemeCount).join(''),
          },
    );
  }

  let low = 0;
  let high = MAX_STEM_CODE_POINTS;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isWithinLengthLimits(joinParts(limitParts(middle)), extension))
      low = middle;
    else high = middle - 1;
  }
  return limitParts(low);
}
