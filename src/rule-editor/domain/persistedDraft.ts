import * as v from 'valibot';

import { resetBlockOffsets } from '@/naming/domain/rules';
import { blocksSchema, hasSimpleShape } from '@/naming/domain/ruleSchema';
import type { NamingDefaults, Setting } from '@/preferences/types';

import type { RuleDraft } from '../types';

export interface PersistedDraft extends RuleDraft {
  /** The defaults that applied when the draft was stored. */
  defaults: NamingDefaults;
}

const persistedDraftSchema = v.object({
  mode: v.picklist(['simple', 'advanced']),
  simpleBlocks: v.pipe(blocksSchema, v.check(hasSimpleShape)),
  advancedBlocks: v.nullable(blocksSchema),
  defaults: v.object({ separator: v.string(), padWidth: v.number() }),
});

export function createDraftSetting(
  key: string,
): Setting<PersistedDraft | null> {
  return { key, schema: persistedDraftSchema, defaultValue: null };
}

export function createPersistedDraft(
  { mode, simpleBlocks, advancedBlocks }: RuleDraft,
  defaults: NamingDefaults,
): PersistedDraft {
  return {
    mode,
    simpleBlocks: resetBlockOffsets(simpleBlocks),
    advancedBlocks: advancedBlocks && resetBlockOffsets(advancedBlocks),
    defaults,
  };
}

/** Simple fields that were left at their defaults follow the current defaults. */
export function restoreDraft(
  { defaults: previous, ...draft }: PersistedDraft,
  current: NamingDefaults,
): RuleDraft {
  const simpleBlocks = draft.simpleBlocks.map((block) => {
    if (block.type === 'separator' && block.value === previous.separator)
      return { ...block, value: current.separator };
    if (block.type === 'counter' && block.padWidth === previous.padWidth)
      return { ...block, padWidth: current.padWidth };
    return block;
  });
  return { ...draft, simpleBlocks };
}
