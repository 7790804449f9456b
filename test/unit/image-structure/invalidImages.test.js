import fc from 'fast-check';

import {
  MAX_IMAGE_MEGAPIXELS,
  readImageStructure,
} from '@/imaging/domain/image-structure/readImageStructure';
import { UserFacingError } from '@/lib/errors';

import {
  concatBytes,
  createImage,
  createSourceReader,
  overwriteBytes,
  prependJpegSegment,
} from './imageFixtures';
import { mutateBytes } from './mutateBytes';

const LARGE_SIZE = { width: 600, height: 600 };

async function expectRejection(bytes, message) {
  const result = readImageStructure(createSourceReader(bytes), 'image');
  await expect(result).rejects.toThrow(UserFacingError);
  await expect(result).rejects.toThrow(message);
}

test.each([
  ['', 'This file is empty.'],
  ['x', 'This is not a JPEG, PNG or WebP image.'],
  ['<!doctype html><title>404</title>', 'This is not a JPEG'],
  ['RIFF\x24\0\0\0WAVEfmt ', 'This is not a JPEG'],
  ['GIF89a\x01\0\x01\0', 'This is a GIF'],
  ['%PDF-1.7\n', 'This is a PDF'],
  ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'This is a HEIC photo'],
  ['\0\0\0\x18ftypmif1\0\0\0\0mif1avif', 'This is an AVIF image'],
  ['\0\0\0\x18ftypmp42\0\0\0\0isommp42', 'This is a video'],
  ['II*\0\x08\0\0\0', 'This is a TIFF'],
])('rejects %j with "%s"', async (content, message) => {
  await expectRejection(concatBytes(content), message);
});

describe.each([
  ['jpeg', {}],
  ['jpeg', { progressive: true }],
  ['png', {}],
  ['webp', { effort: 0 }],
])('a truncated %s %j', (format, options) => {
  let bytes;
  beforeAll(async () => {
    bytes = await createImage(LARGE_SIZE).toFormat(format, options).toBuffer();
  });

  test.each([14, 100, 1000, 150_000, -2, -1])(
    'is rejected when cut at offset %i',
    async (endOffset) => {
      await expectRejection(bytes.subarray(0, endOffset), 'incomplete');
    },
  );
});

test("rejects a truncated JPEG despite its thumbnail's end marker", async () => {
  const jpeg = await createImage().jpeg().toBuffer();
  await expectRejection(
    prependJpegSegment(jpeg, 0xe2, jpeg).subarray(0, -50),
    'incomplete',
  );
});

test('rejects a preallocated JPEG whose end was never written', async () => {
  const jpeg = await createImage(LARGE_SIZE).jpeg().toBuffer();
  await expectRejection(jpeg.fill(0, 50_000), 'incomplete');
});

test('rejects a file that is shorter than its reported size', async () => {
  const jpeg = await createImage().jpeg().toBuffer();
  const sourceReader = {
    ...createSourceReader(jpeg.subarray(0, 100)),
    getSize: async () => jpeg.length,
  };
  await expect(readImageStructure(sourceReader, 'image')).rejects.toThrow(
    'incomplete',
  );
});

test.each([
  ['jpeg', 'no frame', '\xff\xc0', 1, [0xfe], 'damaged'],
  ['jpeg', 'a zero height', '\xff\xc0', 5, [0, 0], 'damaged'],
  ['jpeg', 'no components', '\xff\xc0', 9, [0], 'damaged'],
  ['jpeg', 'a zero segment length', '\xff\xdb', 2, [0, 0], 'damaged'],
  [
    'jpeg',
    'a huge size',
    '\xff\xc0',
    5,
    [255, 255, 255, 255],
    '65,535 × 65,535',
  ],
  ['png', 'no header chunk', 'IHDR', 0, 'teXt', 'damaged'],
  ['png', 'an invalid color type', 'IHDR', 13, [5], 'damaged'],
  ['png', 'an invalid chunk type', 'IDAT', 0, [0], 'damaged'],
  ['png', 'no pixels', 'IDAT', 0, 'teXt', 'damaged'],
  ['png', 'a huge size', 'IHDR', 4, [0x7f], 'too large'],
  ['webp', 'an invalid start code', 'VP8 ', 11, [0], 'damaged'],
  ['webp', 'an oversized chunk', 'VP8 ', 7, [1], 'damaged'],
  ['webp', 'a huge size', 'VP8 ', 14, [255, 63, 255, 63], 'too large'],
])(
  'rejects a %s with %s',
  async (format, _defect, anchor, relativeOffset, replacement, message) => {
    const bytes = await createImage().toFormat(format).toBuffer();
    const offset = bytes.indexOf(anchor, 'latin1') + relativeOffset;
    await expectRejection(overwriteBytes(bytes, offset, replacement), message);
  },
);

test.each([
  ['jpeg', {}],
  ['png', {}],
  ['webp', { lossless: true }],
])(
  'a mutated %s has a valid size or a user-facing error',
  async (format, options) => {
    const image = await createImage({ width: 4, height: 4 })
      .withExif({})
      .toFormat(format, options)
      .toBuffer();
    const property = fc.asyncProperty(mutateBytes(image), (bytes) =>
      readImageStructure(createSourceReader(bytes), 'image').then(
        ({ width, height }) => {
          expect(width * height).toBeGreaterThan(0);
          expect(width * height).toBeLessThanOrEqual(
            MAX_IMAGE_MEGAPIXELS * 1e6,
          );
        },
        (error) => expect(error).toBeInstanceOf(UserFacingError),
      ),
    );
    await fc.assert(property, { seed: 1, numRuns: 500 });
  },
);
