import { writeTemporaryFile } from '@/lib/temporaryFiles';
import type { PlannedOutput } from '@/saving/types';
import type { AppFiles } from '@/services/types';

export function planTextFile(
  appFiles: AppFiles,
  name: string,
  text: string,
): PlannedOutput {
  return {
    id: name,
    name,
    produceFile: async () => ({
      uri: await writeTemporaryFile(
        appFiles,
        'txt',
        new TextEncoder().encode(text),
      ),
      isTemporary: true,
    }),
  };
}
