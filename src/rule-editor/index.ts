export { RuleBuilderScreen } from './components/builder/RuleBuilderScreen';
export { NamePreviewScreen } from './components/preview/NamePreviewScreen';
export { getHistoryLabel } from './domain/getHistoryLabel';
export { createDraftSetting } from './domain/persistedDraft';
export { usePageFields } from './hooks/usePageFields';
export { useRuleEditor } from './hooks/useRuleEditor';
export type { FieldRecognizer, PreviewSource, RuleEditor } from './types';
