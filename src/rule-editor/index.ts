export { RuleBuilderScreen } from './components/builder/RuleBuilderScreen';
export { NamePreviewScreen } from './components/preview/NamePreviewScreen';
export { createDraftSetting } from './domain/rememberedDraft';
export { usePageReader } from './hooks/usePageReader';
export { useRuleEditor } from './hooks/useRuleEditor';
export type { PageReader, PreviewSource, RuleEditor } from './types';
