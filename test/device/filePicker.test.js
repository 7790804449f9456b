import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';

import { createFilePicker } from '@/device/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const MULTIPLE = { allowsMultiple: true };

function createPicker(os, version = 35) {
  Platform.OS = os;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createFilePicker();
}

function pickGalleryAsset(os, asset) {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [asset],
  });
  return createPicker(os).pickGalleryImages(MULTIPLE);
}

beforeEach(() => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
});

test('cancelled pickers resolve to no files', async () => {
  const picker = createPicker('ios');
  expect(await picker.pickGalleryImages(MULTIPLE)).toEqual([]);
  expect(await picker.pickDocuments('pdf', MULTIPLE)).toEqual([]);
});

test('requests unmodified gallery files in tap order, with no limit', async () => {
  await createPicker('ios').pickGalleryImages(MULTIPLE);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    quality: 1,
    preferredAssetRepresentationMode: 'compatible',
  });
});

test.each([
  ['ios', 'IMG_1.jpeg', 'IMG_1.jpg'],
  ['ios', 'IMG_1.png', 'IMG_1.png'],
  ['android', 'IMG_1.jpeg', 'IMG_1.jpeg'],
])('on %s, the gallery name %s is %s', async (os, fileName, expected) => {
  const [file] = await pickGalleryAsset(os, { uri: 'file:///a', fileName });
  expect(file.name).toBe(expected);
});

test('missing gallery metadata is null', async () => {
  expect(await pickGalleryAsset('ios', { uri: 'file:///a' })).toEqual([
    { uri: 'file:///a', name: null, mimeType: null, sizeBytes: null },
  ]);
});

test('a picked document keeps its name, type and size', async () => {
  const asset = { uri: 'content://1', name: 'a.png', mimeType: 'image/png' };
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ ...asset, size: 0 }],
  });
  const files = await createPicker('android').pickDocuments('image', MULTIPLE);
  expect(files).toEqual([{ ...asset, sizeBytes: 0 }]);
});

test.each([
  ['android', false],
  ['ios', true],
])('on %s, copyToCacheDirectory is %s', async (os, copyToCacheDirectory) => {
  await createPicker(os).pickDocuments('pdf', MULTIPLE);
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: 'application/pdf',
    multiple: true,
    copyToCacheDirectory,
  });
});

test.each([
  ['android', 29, 'granted', true],
  ['android', 29, 'never_ask_again', false],
  ['android', 28, 'denied', true],
  ['ios', '26.0', 'denied', true],
])(
  'on %s %s, location access with status %s is %s',
  async (os, version, status, expected) => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(status);
    const picker = createPicker(os, version);
    expect(await picker.requestMediaLocationPermission()).toBe(expected);
  },
);
