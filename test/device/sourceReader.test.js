import { sourceReader } from '@/device/sourceReader';

import {
  getSandboxUri,
  nativeFileSystem,
  writeSandboxFile,
} from './support/nativeFileSystem';
import { documentStorage } from './support/nativeModules';

test.each([
  [2, 3, '234'],
  [8, 5, '89'],
  [20, 5, ''],
])('reads offset %i, length %i', async (offset, length, expected) => {
  const uri = writeSandboxFile('digits.txt', '0123456789');
  const bytes = await sourceReader.readRange(uri, offset, length);
  expect(Buffer.from(bytes).toString()).toBe(expected);
});

test('closes the handle when a read fails', async () => {
  const uri = writeSandboxFile('digits.txt', '0123456789');
  await expect(sourceReader.readRange(uri, 0, -1)).rejects.toThrow();
  expect(nativeFileSystem.openHandleCount).toBe(0);
});

test('rejects the size of a missing file', async () => {
  await expect(sourceReader.getSize(getSandboxUri('a.jpg'))).rejects.toThrow(
    'File does not exist: a.jpg',
  );
});

test('reads a content URI through the document storage module', async () => {
  const uri = 'content://files/document/primary%3Aa%20b.jpg';
  const bytes = Uint8Array.of(1, 2);
  documentStorage.readRange.mockResolvedValueOnce(bytes);
  expect(await sourceReader.readRange(uri, 4, 2)).toBe(bytes);
  expect(documentStorage.readRange).toHaveBeenCalledWith(uri, 4, 2);
});
