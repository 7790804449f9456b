import type { BlockType, RenameBlock } from './domain/blockDefinitions';
import type { PageFields } from './pageFieldTypes';

export type { BlockType, RenameBlock };
export type * from './pageFieldTypes';

export type BlockOfType<Type extends BlockType> = RenameBlock & { type: Type };

export type RuleMode = 'simple' | 'advanced';

/** In simple mode, `blocks` is always a text, a separator and a counter. */
export interface RenameRule {
  mode: RuleMode;
  blocks: RenameBlock[];
}

export interface RenamePreset extends RenameRule {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
}

/** What the blocks can read about one file. */
export interface NameSource {
  id: string;
  originalName: string;
  /** The output's extension, in lowercase. */
  extension: string;
  /** True when `originalName` is a placeholder from the picker. */
  isNameHidden: boolean;
  metadata: {
    width: number;
    height: number;
    dateTaken: string | null;
    cameraModel: string | null;
  };
  /** Undefined until text recognition has run. */
  pageFields?: PageFields;
}

export interface NamePart {
  blockId: string;
  blockType: BlockType;
  text: string;
}

export interface PlannedName {
  position: number;
  parts: NamePart[];
  /** The concatenated `parts` and the extension. */
  newName: string;
  /** Equal for names that differ only in their counters. */
  groupKey: string;
  status: 'ok' | 'conflict' | 'invalid';
  conflictScope: 'batch' | 'directory' | null;
  error: string | null;
  warnings: string[];
}

export type NamedItem<Source extends NameSource = NameSource> = Source &
  PlannedName;

export interface DirectoryListing {
  directoryName: string;
  /** `getComparisonKey` of every file and subdirectory. */
  nameKeys: ReadonlySet<string>;
}
