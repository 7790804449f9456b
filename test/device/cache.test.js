import { Image } from 'expo-image';

import { clearCache, deleteTemporaryFile, getCacheSize } from '@/device/cache';

import {
  getSandboxUri,
  readSandboxFile,
  writeSandboxFile,
} from './support/nativeFileSystem';

const FONT_PATH = 'cache/ExponentAsset-1.ttf';

beforeEach(() => {
  writeSandboxFile('cache/shared/job/a.jpg', '12345');
  writeSandboxFile('cache/ImagePicker/b.jpg', '123');
  writeSandboxFile(FONT_PATH, 'glyphs');
  writeSandboxFile('documents/page.jpg', 'scan');
});

test('the cache size counts copies and thumbnails, but no fonts', () => {
  writeSandboxFile('cache/image_manager_disk_cache/entry', '12');
  expect(getCacheSize()).toBe(10);
});

test('clearing deletes shared copies and picker copies', async () => {
  await clearCache();
  expect(readSandboxFile('cache/shared/job/a.jpg')).toBeNull();
  expect(readSandboxFile('cache/ImagePicker/b.jpg')).toBeNull();
});

test('clearing keeps fonts and documents', async () => {
  await clearCache();
  expect(readSandboxFile(FONT_PATH)).toBe('glyphs');
  expect(readSandboxFile('documents/page.jpg')).toBe('scan');
});

test('clearing empties the thumbnail cache through expo-image', async () => {
  await clearCache();
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

test('deleteTemporaryFile deletes a file in the cache', () => {
  deleteTemporaryFile(getSandboxUri('cache/ImagePicker/b.jpg'));
  expect(readSandboxFile('cache/ImagePicker/b.jpg')).toBeNull();
});

test.each([
  ['a document', getSandboxUri('documents/page.jpg')],
  ['a parent segment', `${getSandboxUri('cache')}/../documents/page.jpg`],
  ['a content URI', 'content://files/page.jpg'],
  ['a missing file', getSandboxUri('cache/page.jpg')],
])('deleteTemporaryFile ignores %s', (_, uri) => {
  deleteTemporaryFile(uri);
  expect(readSandboxFile('documents/page.jpg')).toBe('scan');
});
