import { splitFileName } from '@/naming/domain/fileNames';

const MIME_TYPES = new Map([
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['webp', 'image/webp'],
  ['pdf', 'application/pdf'],
  ['txt', 'text/plain'],
]);

/** Android providers append an extension when it does not match the type. */
export function getMimeType(fileName: string): string {
  const mimeType = MIME_TYPES.get(splitFileName(fileName).extension);
  if (!mimeType) throw new Error(`no MIME type for fileName "${fileName}"`);
  return mimeType;
}
