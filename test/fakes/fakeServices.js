import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { writeTemporaryFile } from '@/lib/temporaryFiles';

import { createMemoryDirectory } from './memoryDirectory';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryStore } from './memoryStore';

/** A JPEG of 24 by 32 pixels. */
export const FIXED_BITMAP = readFileSync(
  join(__dirname, '../fixtures/page.jpg'),
);

export const FIXED_TEXT = 'Corner Bakery\n14 March 2026\nTotal 23.80';

export function createTaskContext(controller = new AbortController()) {
  return { signal: controller.signal, reportProgress() {} };
}

/** In-memory `Services`, together with the `files` and `entries` behind them. */
export function createFakeServices({ storeEntries, getFault } = {}) {
  const memoryFiles = createMemoryFiles();
  const sharedBatches = [];
  const writeFixedBitmap = async () => ({
    uri: await writeTemporaryFile(memoryFiles.appFiles, 'jpg', FIXED_BITMAP),
    width: 24,
    height: 32,
  });

  return {
    ...memoryFiles,
    ...createMemoryDirectory(memoryFiles.readFile, getFault),
    store: createMemoryStore(storeEntries),
    sharedBatches,
    /** Stores an original and returns it as a picker would. */
    addSourceFile(name, bytes = FIXED_BITMAP, overrides = {}) {
      const uri = `source/${memoryFiles.files.size}`;
      memoryFiles.files.set(uri, Buffer.from(bytes));
      return { uri, name, mimeType: null, sizeBytes: null, ...overrides };
    },
    filePicker: {
      behavior: {
        hidesGalleryNames: false,
        redactsLocation: false,
        convertsHeicToJpeg: false,
      },
      pickGalleryImages: async () => [],
      pickDocuments: async () => [],
      requestMediaLocationPermission: async () => true,
    },
    shareSheet: {
      async shareFiles(files) {
        sharedBatches.push(files);
        return 'shared';
      },
    },
    imageCodec: {
      reencodeImage: writeFixedBitmap,
      downscaleImage: writeFixedBitmap,
    },
    textRecognizer: {
      recognize: async () => ({
        text: FIXED_TEXT,
        blocks: FIXED_TEXT.split('\n').map((text, index) => ({
          text,
          box: [2, 2 + 8 * index, 20, 6],
        })),
      }),
    },
    pdfRenderer: {
      openDocument: async () => ({ status: 'open', pageCount: 5 }),
      getPageSize: async () => ({ width: 595, height: 842 }),
      renderPage: writeFixedBitmap,
      closeDocument: async () => {},
    },
    operatingSystem: {
      openSettings: async () => {},
      isOnline: async () => true,
      interceptBackPress: () => () => {},
    },
    WebPageView: () => null,
  };
}
