import { useMemo, useReducer, type ContextType, type ReactNode } from 'react';

import { createPhotoRequest } from '@/imaging';
import { useImageRelease } from '@/picking';
import { useRecognizer } from '@/reading';
import {
  createDraftSetting,
  usePageFields,
  useRuleEditor,
} from '@/rule-editor';

import { INITIAL_RENAME_STATE, reduceRenameState } from '../domain/renameState';
import { RenameRuleContext, RenameStateContext } from '../hooks/renameContexts';
import { useHistoryRule } from '../hooks/useHistoryRule';

const RULE_SETTING = createDraftSetting('renameRule');

interface Props {
  historyId?: string;
  children: ReactNode;
}

export function RenameProvider({ historyId, children }: Props) {
  const [state, dispatch] = useReducer(reduceRenameState, INITIAL_RENAME_STATE);
  const stateValue = useMemo<ContextType<typeof RenameStateContext>>(
    () => [state, dispatch],
    [state],
  );
  useImageRelease(state.images);

  const editor = useRuleEditor({
    setting: RULE_SETTING,
    defaultPrefix: 'Image',
    initialRule: useHistoryRule(historyId),
  });
  const sources = useMemo(
    () =>
      state.images.map((image) => ({
        ...image,
        image: createPhotoRequest(image.uri, image.metadata.format),
        hasLocation: image.metadata.location === 'present',
        isSaved: state.excludedIds.includes(image.id),
      })),
    [state.images, state.excludedIds],
  );
  const { recognizePhoto } = useRecognizer();
  const fieldRecognizer = usePageFields(sources, editor.rule.blocks, (source) =>
    recognizePhoto(source.uri),
  );

  return (
    <RenameStateContext value={stateValue}>
      <RenameRuleContext value={{ editor, fieldRecognizer }}>
        {children}
      </RenameRuleContext>
    </RenameStateContext>
  );
}
