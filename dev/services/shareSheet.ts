import type { SharedFile, ShareSheet } from '@/services/types';

import { getBlob } from './blobUris';

// Chromium drops downloads beyond ten a second.
const DOWNLOAD_INTERVAL_MS = 120;

async function downloadFiles(files: SharedFile[]): Promise<'shared'> {
  for (const { uri, name } of files) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: name,
    }).click();
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
  }
  return 'shared';
}

export const browserShareSheet: ShareSheet = {
  async shareFiles(sharedFiles) {
    const files = await Promise.all(
      sharedFiles.map(
        async ({ uri, name, mimeType }) =>
          new File([await getBlob(uri)], name, { type: mimeType }),
      ),
    );
    if (!navigator.canShare?.({ files })) return downloadFiles(sharedFiles);
    // Web Share also rejects large batches, and any share long after the tap.
    return navigator.share({ files }).then(
      () => 'shared',
      (error) =>
        error.name === 'AbortError' ? 'dismissed' : downloadFiles(sharedFiles),
    );
  },
};
