import type { Rotation } from '@/imaging/types';
import type { SourcePdf } from '@/pdf/domain/loadSourcePdf';
import type { Rejection, SelectedPdf } from '@/picking/types';

/** A PDF that is open for rendering and parsed for copying. */
export interface OpenDocument extends SelectedPdf {
  source: SourcePdf;
}

export interface OrganizedPage {
  id: string;
  pdf: OpenDocument;
  /** The page's number inside `pdf`. */
  pageNumber: number;
  rotation: Rotation;
  isIncluded: boolean;
}

export interface OrganizeSettings {
  isSplit: boolean;
  outputName: string;
}

export interface OrganizeJob extends OrganizeSettings {
  documents: OpenDocument[];
  rejections: Rejection[];
  pages: OrganizedPage[];
  /** The included pages, numbered by their position in `pages`. */
  rangeText: string;
}
