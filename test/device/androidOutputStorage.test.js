import { androidOutputStorage as storage } from '@/device/androidOutputStorage';

import { getSandboxUri, nativeFileSystem } from './support/nativeFileSystem';
import { documentStorage } from './support/nativeModules';

const TREE_URI = 'content://files/tree/7';
const DOCUMENT_URI = `${TREE_URI}/document/8`;

function createFile() {
  documentStorage.createDocument.mockResolvedValueOnce(DOCUMENT_URI);
  return storage.createFile(TREE_URI, 'a.jpg', 'image/jpeg');
}

test('a cancelled picker resolves to null', async () => {
  nativeFileSystem.pickDirectoryAsync.mockRejectedValueOnce(
    new Error('The file picker was cancelled by the user'),
  );
  expect(await storage.pickDirectory()).toBeNull();
});

test('a failed picker rejects', async () => {
  nativeFileSystem.pickDirectoryAsync.mockRejectedValueOnce(
    new Error('No Activity found'),
  );
  await expect(storage.pickDirectory()).rejects.toThrow('No Activity found');
});

test("a picked directory has the provider's display name", async () => {
  const uri = getSandboxUri('opaque-id/');
  nativeFileSystem.pickDirectoryAsync.mockResolvedValueOnce({ uri });
  documentStorage.getDirectoryName.mockResolvedValueOnce('Lisbon');
  expect(await storage.pickDirectory()).toEqual({ uri, name: 'Lisbon' });
});

test("a failed listing rejects with the provider's message", async () => {
  documentStorage.listNames.mockRejectedValueOnce(
    new Error('java.lang.SecurityException: Access revoked'),
  );
  await expect(storage.listNames(TREE_URI)).rejects.toThrow(/^Access revoked$/);
});

test('copyFrom streams into the created document', async () => {
  const file = await createFile();
  await file.copyFrom('content://photos/1');
  expect(documentStorage.copyContent).toHaveBeenCalledWith(
    'content://photos/1',
    DOCUMENT_URI,
  );
});

test('readInfo reports the name that the provider assigned', async () => {
  documentStorage.getDocumentName.mockResolvedValueOnce('a (1).jpg');
  documentStorage.getSize.mockResolvedValueOnce(6);
  const file = await createFile();
  expect(await file.readInfo()).toEqual({ name: 'a (1).jpg', sizeBytes: 6 });
});

test('discard deletes only the created document', async () => {
  const file = await createFile();
  await file.discard();
  expect(documentStorage.deleteDocument.mock.calls).toEqual([[DOCUMENT_URI]]);
});
