import * as v from 'valibot';

import { rewindBlocks } from '@/naming/domain/rules';
import { blocksSchema, hasSimpleShape } from '@/naming/domain/ruleSchema';
import type { NamingDefaults, Setting } from '@/preferences/types';

import type { RuleDraft } from '../types';

export interface RememberedDraft extends RuleDraft {
  /** The defaults that applied when the draft was stored. */
  defaults: NamingDefaults;
}

const rememberedDraftSchema = v.object({
  mode: v.picklist(['simple', 'advanced']),
  simpleBlocks: v.pipe(blocksSchema, v.check(hasSimpleShape)),
  advancedBlocks: v.nullable(blocksSchema),
  defaults: v.object({ separator: v.string(), padWidth: v.number() }),
});

export function createDraftSetting(
  key: string,
): Setting<RememberedDraft | null> {
  return { key, schema: rememberedDraftSchema, defaultValue: null };
}

export function createRememberedDraft(
  { mode, simpleBlocks, advancedBlocks }: RuleDraft,
  defaults: NamingDefaults,
): RememberedDraft {
  return {
    mode,
    simpleBlocks: rewindBlocks(simpleBlocks),
    advancedBlocks: advancedBlocks && rewindBlocks(advancedBlocks),
    defaults,
  };
}

/** Simple fields that were left at their defaults follow the current defaults. */
export function restoreDraft(
  { defaults: previous, ...draft }: RememberedDraft,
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
