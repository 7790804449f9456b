import { Directory } from 'expo-file-system';

import { iosOutputStorage as storage } from '@/device/iosOutputStorage';

import {
  getSandboxUri,
  nativeFileSystem,
  readSandboxFile,
  writeSandboxFile,
} from './support/nativeFileSystem';
import { SPECIAL_NAMES } from './support/specialNames';

const DIRECTORY_URI = getSandboxUri('output/');
const SOURCE_URI = getSandboxUri('source.jpg');

function createFile(name) {
  return storage.createFile(DIRECTORY_URI, name, 'image/jpeg');
}

beforeEach(() => {
  writeSandboxFile('source.jpg', 'pixels');
});

test('a cancelled picker resolves to null', async () => {
  nativeFileSystem.pickDirectoryAsync.mockRejectedValueOnce(
    new Error('File picking was cancelled by the user'),
  );
  expect(await storage.pickDirectory()).toBeNull();
});

test.each([
  ['My Trip', 'My Trip'],
  ['com~apple~CloudDocs', 'iCloud Drive'],
])('names the picked directory %s as %s', async (storedName, name) => {
  const uri = getSandboxUri(`${storedName}/`);
  nativeFileSystem.pickDirectoryAsync.mockResolvedValueOnce({ uri });
  expect(await storage.pickDirectory()).toEqual({ uri, name });
});

test.each(SPECIAL_NAMES)('writes a file named %s', async (name) => {
  const file = await createFile(name);
  await file.copyFrom(SOURCE_URI);
  expect(await file.readInfo()).toEqual({ name, sizeBytes: 6 });
  expect(readSandboxFile(`output/${name}`)).toBe('pixels');
});

test.each([
  ['a file', 'output/a.jpg'],
  ['a subdirectory', 'output/a.jpg/child'],
  ['an iCloud placeholder', 'output/.a.jpg.icloud'],
])('%s occupies its name', async (_, existingPath) => {
  writeSandboxFile(existingPath, 'existing');
  expect(await storage.listNames(DIRECTORY_URI)).toEqual(['a.jpg']);
  expect(await storage.hasEntry(DIRECTORY_URI, 'a.jpg')).toBe(true);
  const file = await createFile('a.jpg');
  await expect(file.copyFrom(SOURCE_URI)).rejects.toThrow('already exists');
});

test('a failed listing rejects', async () => {
  await expect(storage.listNames(getSandboxUri('none/'))).rejects.toThrow();
});

test('discard deletes the copy', async () => {
  const file = await createFile('a.jpg');
  await file.copyFrom(SOURCE_URI);
  await file.discard();
  expect(readSandboxFile('output/a.jpg')).toBeNull();
});

test('discard reports and keeps a file that exists after a failed copy', async () => {
  const file = await createFile('a.jpg');
  const pendingCopy = file.copyFrom(SOURCE_URI);
  writeSandboxFile('output/a.jpg', 'existing');
  await expect(pendingCopy).rejects.toThrow();
  await expect(file.discard()).rejects.toThrow('exists after a failed copy');
  expect(readSandboxFile('output/a.jpg')).toBe('existing');
});

test('discard resolves when a failed copy left no file', async () => {
  const file = await createFile('a.jpg');
  await expect(file.copyFrom(getSandboxUri('missing.jpg'))).rejects.toThrow();
  await expect(file.discard()).resolves.toBeUndefined();
});

test('discard rejects when the directory is unreachable after a copy', async () => {
  const file = await createFile('a.jpg');
  await file.copyFrom(SOURCE_URI);
  new Directory(DIRECTORY_URI).delete();
  await expect(file.discard()).rejects.toThrow('no longer available');
});

test('discard resolves when the directory was unreachable before the copy', async () => {
  const file = await createFile('a.jpg');
  new Directory(DIRECTORY_URI).delete();
  await expect(file.copyFrom(SOURCE_URI)).rejects.toThrow(
    'no longer available',
  );
  await expect(file.discard()).resolves.toBeUndefined();
});

test('a second discard keeps a file that reused the name', async () => {
  const file = await createFile('a.jpg');
  await file.copyFrom(SOURCE_URI);
  await file.discard();
  writeSandboxFile('output/a.jpg', 'existing');
  await file.discard();
  expect(readSandboxFile('output/a.jpg')).toBe('existing');
});
