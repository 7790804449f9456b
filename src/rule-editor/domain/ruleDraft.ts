import { createSimpleBlocks, renumberBlocks } from '@/naming/domain/rules';
import { hasSimpleShape } from '@/naming/domain/ruleSchema';
import type { RenameRule } from '@/naming/types';
import type { NamingDefaults } from '@/preferences/types';

import type { RuleDraft } from '../types';

export function createDraft(
  prefix: string,
  defaults: NamingDefaults,
): RuleDraft {
  return {
    mode: 'simple',
    simpleBlocks: createSimpleBlocks(prefix, defaults),
    advancedBlocks: null,
  };
}

export function getActiveRule({
  mode,
  simpleBlocks,
  advancedBlocks,
}: RuleDraft): RenameRule {
  return {
    mode,
    blocks:
      mode === 'advanced' ? (advancedBlocks ?? simpleBlocks) : simpleBlocks,
  };
}

/** Activates `rule` and keeps the other mode's rule. */
export function applyRule(draft: RuleDraft, rule: RenameRule): RuleDraft {
  const blocks = renumberBlocks(rule.blocks);
  return rule.mode === 'simple' && hasSimpleShape(blocks)
    ? { ...draft, mode: 'simple', simpleBlocks: blocks }
    : { ...draft, mode: 'advanced', advancedBlocks: blocks };
}
