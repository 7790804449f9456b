import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { replaceBlock } from '@/naming/domain/rules';
import type { RenameBlock, RenameRule } from '@/naming/types';
import {
  useNamingDefaults,
  useSaveSetting,
  useSetting,
  type Setting,
} from '@/preferences';

import {
  createPersistedDraft,
  restoreDraft,
  type PersistedDraft,
} from '../domain/persistedDraft';
import { applyRule, createDraft, getActiveRule } from '../domain/ruleDraft';
import type { RuleEditor } from '../types';

const SAVE_DEBOUNCE_MS = 400;

interface Options {
  /** Where the rule is remembered between jobs. */
  setting: Setting<PersistedDraft | null>;
  defaultPrefix: string;
  initialRule?: RenameRule;
}

export function useRuleEditor({
  setting,
  defaultPrefix,
  initialRule,
}: Options): RuleEditor {
  const defaults = useNamingDefaults();
  const persistedDraft = useSetting(setting);
  const saveSetting = useSaveSetting(setting);
  const [draft, setDraft] = useState(() => {
    const baseDraft = persistedDraft
      ? restoreDraft(persistedDraft, defaults)
      : createDraft(defaultPrefix, defaults);
    return initialRule ? applyRule(baseDraft, initialRule) : baseDraft;
  });
  const [savedDraft, setSavedDraft] = useState(draft);

  const saveDraft = useEffectEvent(() => {
    if (draft === savedDraft) return;
    setSavedDraft(draft);
    saveSetting(createPersistedDraft(draft, defaults));
  });
  useEffect(() => {
    const timer = setTimeout(() => saveDraft(), SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => () => saveDraft(), []);

  // Stable between keystrokes, so that only the edited field renders again.
  const actions = useMemo((): Omit<RuleEditor, 'rule'> => {
    const editBlocks = (transform: (blocks: RenameBlock[]) => RenameBlock[]) =>
      setDraft((current) =>
        applyRule(current, {
          mode: current.mode,
          blocks: transform(getActiveRule(current).blocks),
        }),
      );
    return {
      setMode: (mode) => setDraft((current) => ({ ...current, mode })),
      setBlocks: (blocks) => editBlocks(() => blocks),
      updateBlock: (block) =>
        editBlocks((blocks) => replaceBlock(blocks, block)),
      loadRule: (rule) => setDraft((current) => applyRule(current, rule)),
      resetRule: () => setDraft(createDraft(defaultPrefix, defaults)),
    };
  }, [defaultPrefix, defaults]);
  return { rule: getActiveRule(draft), ...actions };
}
