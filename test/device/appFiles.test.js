import { appFiles } from '@/device/appFiles';

import {
  getSandboxUri,
  nativeFileSystem,
  readSandboxFile,
  writeSandboxFile,
} from './support/nativeFileSystem';
import { documentStorage } from './support/nativeModules';
import { SPECIAL_NAMES } from './support/specialNames';

test.each(SPECIAL_NAMES)('copies to a file named %s', async (name) => {
  const sourceUri = writeSandboxFile('source.jpg', 'pixels');
  await appFiles.copyFile(sourceUri, ['cache', 'shared', '[a]', name]);
  expect(readSandboxFile(`cache/shared/[a]/${name}`)).toBe('pixels');
});

test('copies a content URI through the document storage module', async () => {
  const uri = await appFiles.copyFile('content://files/1', ['cache', 'a.pdf']);
  expect(uri).toBe(getSandboxUri('cache/a.pdf'));
  expect(documentStorage.copyContent).toHaveBeenCalledWith(
    'content://files/1',
    uri,
  );
});

test('deletes the partial file of a failed copy', async () => {
  documentStorage.copyContent.mockImplementationOnce(async () => {
    writeSandboxFile('documents/a.jpg', 'pix');
    throw new Error('Connection lost');
  });
  await expect(
    appFiles.copyFile('content://files/1', ['documents', 'a.jpg']),
  ).rejects.toThrow('Connection lost');
  expect(readSandboxFile('documents/a.jpg')).toBeNull();
});

test('refuses to copy over an existing file', async () => {
  writeSandboxFile('documents/a.jpg', 'existing');
  await expect(
    appFiles.copyFile('content://files/1', ['documents', 'a.jpg']),
  ).rejects.toThrow('already exists');
  expect(readSandboxFile('documents/a.jpg')).toBe('existing');
});

test('a writer appends chunks in order and closes its handle', async () => {
  const writer = await appFiles.openWriter(['cache', 'temporary', 'a.txt']);
  await writer.append(Buffer.from('one '));
  await writer.append(Buffer.from('two'));
  expect(await writer.close()).toBe(getSandboxUri('cache/temporary/a.txt'));
  expect(readSandboxFile('cache/temporary/a.txt')).toBe('one two');
  expect(nativeFileSystem.openHandleCount).toBe(0);
});

test('lists decoded names', async () => {
  writeSandboxFile('documents/scan/Page [1].jpg', '');
  expect(await appFiles.listNames(['documents', 'scan'])).toEqual([
    'Page [1].jpg',
  ]);
});

test.each([
  ['a file', ['documents', 'scan', 'a.jpg']],
  ['a directory tree', ['documents', 'scan']],
])('deletes %s', async (_, path) => {
  writeSandboxFile('documents/scan/a.jpg', 'pixels');
  await appFiles.deletePath(path);
  expect(readSandboxFile('documents/scan/a.jpg')).toBeNull();
});

test.each([
  ['findFileUri', null],
  ['listNames', []],
  ['deletePath', undefined],
])('%s accepts a missing path', async (methodName, expected) => {
  expect(await appFiles[methodName](['documents', 'none'])).toEqual(expected);
});
