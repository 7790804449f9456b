import { splitFileName } from '@/naming/domain/fileNames';
import type { SelectedImage } from '@/picking/types';

import type { SortOrder } from '../types';

/** Photos without a date sort last. */
function getCaptureTime({ metadata }: SelectedImage): number {
  if (metadata.dateTaken === null) return Number.MAX_SAFE_INTEGER;
  return Date.parse(`${metadata.dateTaken}Z`) + metadata.subSeconds * 1000;
}

/** The sort is stable, so equal images keep their current order. */
export function sortImages(
  images: SelectedImage[],
  order: SortOrder,
): SelectedImage[] {
  const sorted = [...images];
  switch (order) {
    case 'dateTaken':
      return sorted.sort(
        (first, second) => getCaptureTime(first) - getCaptureTime(second),
      );
    case 'name': {
      const collator = new Intl.Collator(undefined, {
        numeric: true,
        sensitivity: 'accent',
      });
      const getStem = (image: SelectedImage) =>
        splitFileName(image.originalName).stem;
      return sorted.sort((first, second) =>
        collator.compare(getStem(first), getStem(second)),
      );
    }
    case 'size':
      return sorted.sort((first, second) => first.sizeBytes - second.sizeBytes);
    case 'reverse':
      return sorted.reverse();
  }
}
