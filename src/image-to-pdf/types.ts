import type { Rotation } from '@/imaging/types';
import type { PageSetup } from '@/pdf/types';
import type { Rejection, SelectedImage } from '@/picking/types';

export interface PageImage extends SelectedImage {
  rotation: Rotation;
}

export interface PdfBuildSettings extends PageSetup {
  quality: number;
  outputName: string;
  isSearchable: boolean;
}

export interface PdfBuildJob extends PdfBuildSettings {
  id: string;
  images: PageImage[];
  rejections: Rejection[];
  state: 'draft' | 'building' | 'done' | 'failed';
}
