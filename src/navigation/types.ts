import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ScanPage } from '@/imaging/types';
import type { UtilityId } from '@/utilities/types';

/** A tool's route has the name of its `ToolId`. */
export type RootRoutes = {
  home: undefined;
  settings: undefined;
  rename: { historyId?: string } | undefined;
  scanner: undefined;
  ocr: { scanPages: ScanPage[] } | undefined;
  imageToPdf: undefined;
  pdfToImage: undefined;
  organizePdf: undefined;
  utilities: undefined;
  utility: { utilityId: UtilityId };
};

export type RootRouteProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

export type RenameRoutes = {
  select: undefined;
  rule: undefined;
  preview: undefined;
  result: undefined;
};

export type ScannerRoutes = {
  camera: { replacedPageId?: string } | undefined;
  crop: { pageId: string };
  pages: undefined;
  export: undefined;
  rule: undefined;
  result: undefined;
};

export type ToolRoutes = {
  tool: undefined;
  result: undefined;
};
