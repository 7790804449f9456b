import type { NamedItem, PlannedName, RenamePreset } from '@/naming/types';
import type { ImageSelection, SelectedImage } from '@/picking/types';
import type { JobResult } from '@/saving/types';

export interface BatchItem extends Omit<NamedItem<SelectedImage>, 'status'> {
  status: PlannedName['status'] | 'saved' | 'failed';
}

/** Names are derived until a run starts, which snapshots them and the rule. */
export interface RenameJob {
  id: string;
  items: BatchItem[];
  presetSnapshot: RenamePreset | null;
  /** Null when the copies are shared. */
  destinationUri: string | null;
  state: 'draft' | 'previewed' | 'saving' | JobResult['state'];
  totalBytes: number;
}

export interface RenameState extends ImageSelection {
  /** Images that a retry leaves out: saved earlier, or removed since. */
  excludedIds: string[];
  job: RenameJob;
  result: JobResult | null;
}

export type SortOrder = 'dateTaken' | 'name' | 'size' | 'reverse';
