import { useMemo } from 'react';

import { buildNames } from '@/naming/domain/buildNames';
import { suggestConflictFix } from '@/naming/domain/conflictFixes';
import { markConflicts } from '@/naming/domain/markConflicts';
import type { DirectoryListing, NameSource, RenameBlock } from '@/naming/types';
import { useNamingDefaults } from '@/preferences';

/** Sources in `savedIds` keep their counter values and are left out. */
export function useNamePlan<Source extends NameSource>(
  blocks: RenameBlock[],
  sources: Source[],
  savedIds: string[] | undefined,
  listing: DirectoryListing | null,
) {
  const defaults = useNamingDefaults();
  return useMemo(() => {
    const planNames = (candidate: RenameBlock[]) =>
      markConflicts(
        buildNames(candidate, sources).filter(
          (item) => !savedIds?.includes(item.id),
        ),
        listing,
      );
    return {
      items: planNames(blocks),
      conflictFix: suggestConflictFix(blocks, { planNames, listing, defaults }),
    };
  }, [blocks, sources, savedIds, listing, defaults]);
}
