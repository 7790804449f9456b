import { createTemporaryPath } from '@/lib/temporaryFiles';
import type { AppFiles } from '@/services/types';

import { BufferedOutput } from './BufferedOutput';
import { PdfWriter } from './PdfWriter';

/** Resolves to the URI of a new cache file. A rejection leaves no file. */
export async function writeTemporaryPdf(
  appFiles: AppFiles,
  signal: AbortSignal,
  writePages: (writer: PdfWriter) => Promise<void>,
): Promise<string> {
  const path = createTemporaryPath('pdf');
  const file = await appFiles.openWriter(path);
  try {
    let uri: string;
    try {
      const writer = new PdfWriter(new BufferedOutput(file, signal));
      await writer.writeHeader();
      await writePages(writer);
      await writer.writeTrailer();
    } finally {
      uri = await file.close();
    }
    return uri;
  } catch (error) {
    await appFiles.deletePath(path);
    throw error;
  }
}
