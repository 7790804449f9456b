import { Image } from 'expo-image';

import { imageCodec } from '@/device/imageCodec';
import { reencodeImage } from '@/device/reencodeImage';

import { readSandboxFile, writeSandboxFile } from './support/nativeFileSystem';

jest.mock('@/device/reencodeImage', () => ({
  reencodeImage: jest.fn(),
}));

const SOURCE_URI = 'content://photos/1';
const ENCODING = { format: 'jpeg', quality: 80 };
const OUTPUT = { uri: 'file:///output.jpg', width: 640, height: 480 };

function mockDecodedImage({ isAnimated }) {
  const image = { isAnimated, release: jest.fn() };
  Image.loadAsync.mockResolvedValueOnce(image);
  return image;
}

function downscaleImage() {
  return imageCodec.downscaleImage(SOURCE_URI, 640, ENCODING);
}

test('encodes an image that was decoded within maxSide', async () => {
  const image = mockDecodedImage({ isAnimated: false });
  reencodeImage.mockResolvedValueOnce(OUTPUT);
  expect(await downscaleImage()).toBe(OUTPUT);
  expect(Image.loadAsync).toHaveBeenCalledWith(
    { uri: SOURCE_URI },
    { maxWidth: 640, maxHeight: 640 },
  );
  expect(reencodeImage).toHaveBeenCalledWith(image, ENCODING);
});

test('releases the decoded image when encoding fails', async () => {
  const image = mockDecodedImage({ isAnimated: false });
  reencodeImage.mockRejectedValueOnce(new Error('Disk full'));
  await expect(downscaleImage()).rejects.toThrow('Disk full');
  expect(image.release).toHaveBeenCalledTimes(1);
});

test('downscales an animation through a temporary first frame', async () => {
  mockDecodedImage({ isAnimated: true });
  const frameImage = mockDecodedImage({ isAnimated: false });
  reencodeImage
    .mockResolvedValueOnce({ uri: writeSandboxFile('cache/frame.png', '') })
    .mockResolvedValueOnce(OUTPUT);
  expect(await downscaleImage()).toBe(OUTPUT);
  expect(reencodeImage.mock.calls.map(([source]) => source)).toEqual([
    SOURCE_URI,
    frameImage,
  ]);
  expect(readSandboxFile('cache/frame.png')).toBeNull();
});
