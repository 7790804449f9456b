import { createId } from '@/lib/createId';
import type { SharedFile } from '@/services/types';
import {
  CancellationError,
  raceWithCancellation,
  throwIfCancelled,
} from '@/tasks/domain/cancellation';

import type { DestinationWriter, SavingServices } from '../types';
import { getMimeType } from './mimeTypes';
import { verifyCopySize } from './writeErrors';

/** The copies stay in the cache, because the receiving app reads them later. */
export function openShareWriter({
  appFiles,
  sourceReader,
  shareSheet,
}: SavingServices): DestinationWriter {
  const shareId = createId();
  const files: SharedFile[] = [];
  return {
    existingNames: [],
    async writeFile(name, sourceUri) {
      const sizeBytes = await sourceReader.getSize(sourceUri);
      const uri = await appFiles.copyFile(sourceUri, [
        'cache',
        'shared',
        shareId,
        name,
      ]);
      verifyCopySize(await sourceReader.getSize(uri), sizeBytes);
      files.push({ uri, name, mimeType: getMimeType(name) });
    },
    async finishJob(signal) {
      if (files.length === 0) return;
      throwIfCancelled(signal);
      // Cancel must also end a job whose share sheet never reports back.
      const outcome = await raceWithCancellation(
        shareSheet.shareFiles(files),
        signal,
      );
      if (outcome === 'dismissed')
        throw new CancellationError('share sheet was dismissed');
    },
  };
}
