import { useMemo } from 'react';
import * as v from 'valibot';

import { useHistory } from '@/history';
import { ruleSchema } from '@/naming/domain/ruleSchema';
import type { RenameRule } from '@/naming/types';

/** The rule that the history entry `historyId` was made with. */
export function useHistoryRule(
  historyId: string | undefined,
): RenameRule | undefined {
  const details = useHistory()?.find(
    (entry) => entry.id === historyId,
  )?.details;
  return useMemo(() => {
    const parsed = v.safeParse(ruleSchema, details);
    return parsed.success ? parsed.output : undefined;
  }, [details]);
}
