import { asyncStorageStore } from '@/services/asyncStorageStore';
import type { Services, SkiaApi } from '@/services/types';

import { browserAppFiles } from './appFiles';
import { browserFilePicker } from './filePicker';
import { IframePageView } from './IframePageView';
import { browserImageCodec } from './imageCodec';
import { browserOperatingSystem } from './operatingSystem';
import { browserOutputStorage } from './outputStorage';
import { browserPdfRenderer } from './pdfRenderer';
import { browserShareSheet } from './shareSheet';
import { browserSourceReader } from './sourceReader';
import { browserTextRecognizer } from './textRecognizer';

export function createBrowserServices(skia: SkiaApi): Services {
  return {
    store: asyncStorageStore,
    filePicker: browserFilePicker,
    sourceReader: browserSourceReader,
    appFiles: browserAppFiles,
    outputStorage: browserOutputStorage,
    shareSheet: browserShareSheet,
    imageCodec: browserImageCodec,
    skia,
    textRecognizer: browserTextRecognizer,
    pdfRenderer: browserPdfRenderer,
    operatingSystem: browserOperatingSystem,
    WebPageView: IframePageView,
  };
}
