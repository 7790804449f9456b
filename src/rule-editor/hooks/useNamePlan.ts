import { useMemo } from 'react';

import { suggestConflictFix } from '@/naming/domain/conflictFixes';
import { markConflicts } from '@/naming/domain/markConflicts';
import type { DirectoryListing, RenameBlock } from '@/naming/types';
import { useNamingDefaults } from '@/preferences';

import { buildUnsavedNames } from '../domain/buildUnsavedNames';
import type { PreviewSource } from '../types';

export function useNamePlan<Source extends PreviewSource>(
  blocks: RenameBlock[],
  sources: Source[],
  listing: DirectoryListing | null,
) {
  const defaults = useNamingDefaults();
  return useMemo(() => {
    const planNames = (candidate: RenameBlock[]) =>
      markConflicts(buildUnsavedNames(candidate, sources), listing);
    return {
      items: planNames(blocks),
      conflictFix: suggestConflictFix(blocks, { planNames, listing, defaults }),
    };
  }, [blocks, sources, listing, defaults]);
}
