import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';

import { asyncStorageStore } from '@/services/asyncStorageStore';
import type { Services } from '@/services/types';

import { androidOutputStorage } from './androidOutputStorage';
import { appFiles } from './appFiles';
import { createFilePicker } from './filePicker';
import { imageCodec } from './imageCodec';
import { iosOutputStorage } from './iosOutputStorage';
import { operatingSystem } from './operatingSystem';
import { pdfRenderer } from './pdfRenderer';
import { shareSheet } from './shareSheet';
import { sourceReader } from './sourceReader';
import { textRecognizer } from './textRecognizer';
import { WebPageView } from './WebPageView';

export function createDeviceServices(): Services {
  return {
    store: asyncStorageStore,
    filePicker: createFilePicker(),
    sourceReader,
    appFiles,
    outputStorage:
      Platform.OS === 'android' ? androidOutputStorage : iosOutputStorage,
    shareSheet,
    imageCodec,
    skia: Skia,
    textRecognizer,
    pdfRenderer,
    operatingSystem,
    WebPageView,
  };
}
