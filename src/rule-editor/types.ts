import type { ImageRequest } from '@/imaging/types';
import type {
  BlockOfType,
  BlockType,
  NameSource,
  PageFieldName,
  RenameBlock,
  RenameRule,
  RuleMode,
} from '@/naming/types';

/** The builder keeps one rule per mode, so the toggle loses neither. */
export interface RuleDraft {
  mode: RuleMode;
  simpleBlocks: RenameBlock[];
  /** Null until edited, and until then it follows `simpleBlocks`. */
  advancedBlocks: RenameBlock[] | null;
}

export interface RuleEditor {
  rule: RenameRule;
  setMode(mode: RuleMode): void;
  setBlocks(blocks: RenameBlock[]): void;
  updateBlock(block: RenameBlock): void;
  loadRule(rule: RenameRule): void;
  resetRule(): void;
}

export interface PreviewSource extends NameSource {
  image: ImageRequest;
  hasLocation: boolean;
  /** Saved by an earlier attempt. It keeps its counter value and is not listed. */
  isSaved: boolean;
}

export interface FieldRecognizer<Source extends PreviewSource> {
  /** The sources, with `pageFields` where they have been read. */
  sources: Source[];
  /** How many sources the rule still needs to have read. */
  unrecognizedCount: number;
  /** Resolves to false when it was cancelled. */
  recognizePages(): Promise<boolean>;
  /** A null `value` restores what was recognized. */
  correctField(
    sourceId: string,
    fieldName: PageFieldName,
    value: string | null,
  ): void;
}

export interface BlockEditorProps<Type extends BlockType> {
  block: BlockOfType<Type>;
  onChange(block: BlockOfType<Type>): void;
}

export type BuilderSheet =
  | { kind: 'block'; blockId: string }
  | { kind: 'loadPreset' | 'savePreset' | 'reset' };
