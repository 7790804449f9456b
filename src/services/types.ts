import type { Skia } from '@shopify/react-native-skia';
import type { ComponentType } from 'react';

import type { AppFiles } from './appFiles';
import type { FilePicker } from './filePicker';
import type { ImageCodec } from './imageCodec';
import type { KeyValueStore } from './keyValueStore';
import type { OperatingSystem } from './operatingSystem';
import type { OutputStorage } from './outputStorage';
import type { PdfRenderer } from './pdfRenderer';
import type { ShareSheet } from './shareSheet';
import type { SourceReader } from './sourceReader';
import type { TextRecognizer } from './textRecognizer';
import type { WebPageViewProps } from './webPageView';

export type * from './appFiles';
export type * from './filePicker';
export type * from './imageCodec';
export type * from './keyValueStore';
export type * from './operatingSystem';
export type * from './outputStorage';
export type * from './pdfRenderer';
export type * from './shareSheet';
export type * from './sourceReader';
export type * from './textRecognizer';
export type * from './webPageView';

export type SkiaApi = typeof Skia;

/** Everything the app needs from its host. An entry point passes it to `App`. */
export interface Services {
  store: KeyValueStore;
  filePicker: FilePicker;
  sourceReader: SourceReader;
  appFiles: AppFiles;
  outputStorage: OutputStorage;
  shareSheet: ShareSheet;
  imageCodec: ImageCodec;
  /** Injected so that image code also runs in Node, on CanvasKit. */
  skia: SkiaApi;
  textRecognizer: TextRecognizer;
  pdfRenderer: PdfRenderer;
  operatingSystem: OperatingSystem;
  WebPageView: ComponentType<WebPageViewProps>;
}
