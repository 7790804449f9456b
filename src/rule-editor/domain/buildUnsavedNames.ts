import { buildNames } from '@/naming/domain/buildNames';
import type { NamedItem, RenameBlock } from '@/naming/types';

import type { PreviewSource } from '../types';

/** Names the first `maxCount` unsaved sources. */
export function buildUnsavedNames<Source extends PreviewSource>(
  blocks: RenameBlock[],
  sources: Source[],
  maxCount = Infinity,
): NamedItem<Source>[] {
  const savedCount = sources.filter((source) => source.isSaved).length;
  return buildNames(blocks, sources.slice(0, savedCount + maxCount))
    .filter((item) => !item.isSaved)
    .slice(0, maxCount);
}
