import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { RenameRule } from '@/naming/types';
import {
  useNamingDefaults,
  useSaveSetting,
  useSetting,
  type Setting,
} from '@/preferences';

import { restoreDraft, type RememberedDraft } from '../domain/rememberedDraft';
import { applyRule, createDraft, getActiveRule } from '../domain/ruleDraft';
import type { RuleEditor } from '../types';

const SAVE_DEBOUNCE_MS = 400;

interface Options {
  /** Where the rule is remembered between jobs. */
  setting: Setting<RememberedDraft | null>;
  defaultPrefix: string;
  initialRule?: RenameRule;
}

export function useRuleEditor({
  setting,
  defaultPrefix,
  initialRule,
}: Options): RuleEditor {
  const defaults = useNamingDefaults();
  const rememberedDraft = useSetting(setting);
  const saveSetting = useSaveSetting(setting);
  const [draft, setDraft] = useState(() => {
    const baseDraft = rememberedDraft
      ? restoreDraft(rememberedDraft, defaults)
      : createDraft(defaultPrefix, defaults);
    return initialRule ? applyRule(baseDraft, initialRule) : baseDraft;
  });
  const [savedDraft, setSavedDraft] = useState(draft);

  const saveDraft = useEffectEvent(() => {
    if (draft === savedDraft) return;
    setSavedDraft(draft);
    saveSetting({ ...draft, defaults });
  });
  useEffect(() => {
    const timer = setTimeout(() => saveDraft(), SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => () => saveDraft(), []);

  return useMemo(
    () => ({
      rule: getActiveRule(draft),
      setMode: (mode) => setDraft({ ...draft, mode }),
      setBlocks: (blocks) =>
        setDraft(applyRule(draft, { mode: draft.mode, blocks })),
      loadRule: (rule) => setDraft(applyRule(draft, rule)),
      resetRule: () => setDraft(createDraft(defaultPrefix, defaults)),
    }),
    [draft, defaultPrefix, defaults],
  );
}
