import { useEffect } from 'react';

import { Chip, Notice } from '@/components';
import { formatCount } from '@/lib/format';
import { playWarningFeedback } from '@/lib/haptics';
import type { ConflictFix } from '@/naming/domain/conflictFixes';
import type { PlannedName, RenameBlock } from '@/naming/types';

interface Props {
  items: PlannedName[];
  conflictFix: ConflictFix | null;
  onChangeBlocks(blocks: RenameBlock[]): void;
}

function describeProblem(items: PlannedName[]): string | null {
  const duplicateCount = items.filter(
    (item) => item.conflictScope === 'batch',
  ).length;
  if (duplicateCount > 0)
    return `${duplicateCount} files would get the same name`;
  const existingCount = items.filter(
    (item) => item.conflictScope === 'directory',
  ).length;
  if (existingCount > 0)
    return `${formatCount(existingCount, 'name is', 'names are')} already in this folder`;
  const invalidCount = items.filter((item) => item.status === 'invalid').length;
  return invalidCount > 0
    ? `${formatCount(invalidCount, 'name')} cannot be used`
    : null;
}

export function NameProblemNotice({
  items,
  conflictFix,
  onChangeBlocks,
}: Props) {
  const problem = describeProblem(items);
  const hasProblem = problem !== null;
  useEffect(() => {
    if (hasProblem) playWarningFeedback();
  }, [hasProblem]);

  if (!hasProblem) return null;
  return (
    <Notice
      title={problem}
      message="Nothing is overwritten. Change the rule to save."
      actions={
        conflictFix && (
          <Chip
            label={conflictFix.label}
            onPress={() => onChangeBlocks(conflictFix.blocks)}
          />
        )
      }
    />
  );
}
