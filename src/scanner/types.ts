import type { ScanPage, Size } from '@/imaging/types';
import type { RenameBlock } from '@/naming/types';
import type { PageSetup } from '@/pdf/types';

/** What rules can read about the photo that a page came from. */
export interface PageOrigin {
  /** Null for a capture. */
  originalName: string | null;
  dateTaken: string | null;
  cameraModel: string | null;
}

export interface DraftPage extends ScanPage, PageOrigin {
  imageSize: Size;
}

export interface ExportOptions {
  format: 'jpg' | 'pdf';
  isSplit: boolean;
  isSearchable: boolean;
  pageSize: PageSetup['pageSize'];
  naming: 'typed' | 'rule';
  typedName: string;
  /** The blocks after `typedName`, once a conflict fix has changed them. */
  typedSuffixBlocks: RenameBlock[] | null;
  /** The pages whose files an earlier attempt saved. A retry leaves them out. */
  savedPageIds: string[];
}
