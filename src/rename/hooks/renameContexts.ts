import { createContext, type Dispatch } from 'react';

import { useRequiredContext } from '@/lib/useRequiredContext';
import type { SelectedImage } from '@/picking';
import type { FieldRecognizer, PreviewSource, RuleEditor } from '@/rule-editor';

import type { RenameAction } from '../domain/renameState';
import type { RenameState } from '../types';

// Two contexts, so that a keystroke in the rule does not render the photo list.
export const RenameStateContext = createContext<
  [RenameState, Dispatch<RenameAction>] | null
>(null);

export const RenameRuleContext = createContext<{
  editor: RuleEditor;
  fieldRecognizer: FieldRecognizer<SelectedImage & PreviewSource>;
} | null>(null);

export function useRenameState() {
  return useRequiredContext(RenameStateContext, 'RenameProvider');
}

export function useRenameRule() {
  return useRequiredContext(RenameRuleContext, 'RenameProvider');
}
