import { readImageStructure } from '@/imaging/domain/image-structure/readImageStructure';

import {
  appendPngChunk,
  appendWebpChunk,
  concatBytes,
  createImage,
  createNoise,
  createSourceReader,
  IMAGE_SIZE,
  insertBytes,
  overwriteBytes,
  prependJpegSegment,
  replacePngPixels,
} from './imageFixtures';

const readStructure = (bytes) =>
  readImageStructure(createSourceReader(bytes), 'image');

test.each([
  ['jpeg', {}, 3, false],
  ['png', {}, 3, false],
  ['png', {}, 4, true],
  ['png', { palette: true }, 4, true],
  ['webp', {}, 3, false],
  ['webp', {}, 4, true],
  ['webp', { lossless: true }, 3, false],
  ['webp', { lossless: true }, 4, true],
])(
  'reads %s %j with %i channels',
  async (format, options, channels, hasAlpha) => {
    const bytes = await createImage({ channels })
      .toFormat(format, options)
      .toBuffer();
    expect(await readStructure(bytes)).toMatchObject({
      ...IMAGE_SIZE,
      format,
      hasAlpha,
      orientation: 1,
      sizeBytes: bytes.length,
    });
  },
);

test.each(['jpeg', 'png', 'webp'])(
  'reads the orientation and stored size of a rotated %s',
  async (format) => {
    const bytes = await createImage()
      .withMetadata({ orientation: 6 })
      .toFormat(format)
      .toBuffer();
    expect(await readStructure(bytes)).toMatchObject({
      ...IMAGE_SIZE,
      orientation: 6,
    });
  },
);

test.each([
  ['srgb', false, { componentCount: 3, frameMarker: 0xc0 }],
  ['srgb', true, { componentCount: 3, frameMarker: 0xc2 }],
  ['b-w', false, { componentCount: 1 }],
  ['cmyk', false, { componentCount: 4 }],
])(
  'reads the frame of a %s JPEG (progressive: %s)',
  async (colorSpace, progressive, expected) => {
    const bytes = await createImage()
      .toColorspace(colorSpace)
      .jpeg({ progressive })
      .toBuffer();
    expect(await readStructure(bytes)).toMatchObject({
      ...expected,
      precision: 8,
    });
  },
);

test('JPEG segments cover the header through the first start-of-scan', async () => {
  const bytes = await createImage().jpeg({ progressive: true }).toBuffer();
  const { segments } = await readStructure(bytes);
  const endOffsets = segments.map(({ offset, length }) => offset + length);
  expect(segments.map(({ offset }) => offset)).toEqual([
    2,
    ...endOffsets.slice(0, -1),
  ]);
  expect(segments.at(-1)).toMatchObject({
    marker: 0xda,
    offset: bytes.indexOf('ffda', 'hex'),
  });
});

test('skips fill bytes and stray bytes between JPEG segments', async () => {
  const jpeg = await createImage().jpeg().toBuffer();
  const bytes = insertBytes(
    jpeg,
    jpeg.indexOf('ffc0', 'hex'),
    [0, 7, 0xff, 0xff],
  );
  expect(await readStructure(bytes)).toMatchObject(IMAGE_SIZE);
});

test('ignores the frame of an embedded thumbnail', async () => {
  const thumbnail = await createImage({ width: 8 }).jpeg().toBuffer();
  const jpeg = await createImage().jpeg().toBuffer();
  expect(
    await readStructure(prependJpegSegment(jpeg, 0xe2, thumbnail)),
  ).toMatchObject(IMAGE_SIZE);
});

test('accepts the size of a 200 MP photo', async () => {
  const jpeg = await createImage().jpeg().toBuffer();
  const sizeOffset = jpeg.indexOf('ffc0', 'hex') + 5;
  const bytes = overwriteBytes(jpeg, sizeOffset, [0x2f, 0xd0, 0x3f, 0xc0]);
  expect(await readStructure(bytes)).toMatchObject({
    width: 16320,
    height: 12240,
  });
});

describe.each(['jpeg', 'png', 'webp'])('a %s with a trailer', (format) => {
  test.each([
    ['video', concatBytes('\0\0\0\x18ftypmp42', createNoise(3_000_000))],
    ['Samsung fields', 'Image_UTC_Data1777644129000SEFH\x6b\0\0\0SEFT'],
    ['short zero padding', Buffer.alloc(200_000)],
    ['long zero padding', Buffer.alloc(3_000_000)],
    ['padding that splits the end marker between reads', Buffer.alloc(65_535)],
    ['0xFF padding', Buffer.alloc(200_000, 0xff)],
  ])('accepts %s', async (_name, trailer) => {
    const image = await createImage().toFormat(format).toBuffer();
    expect(await readStructure(concatBytes(image, trailer))).toMatchObject(
      IMAGE_SIZE,
    );
  });
});

test('reads a large JPEG with two ranged reads', async () => {
  const bytes = await createImage({ width: 1000, height: 1000 })
    .jpeg()
    .toBuffer();
  const sourceReader = createSourceReader(bytes);
  await readImageStructure(sourceReader, 'image');
  expect(sourceReader.readLengths).toEqual([65_536, 65_536]);
});

test.each([
  [0, 2],
  [500_000, 13],
])(
  'skips 2,000 IDAT chunks before a %i-byte trailer in at most %i reads',
  async (trailerLength, maxReadCount) => {
    const png = replacePngPixels(await createImage().png().toBuffer(), [
      ...Array(2000).fill(4096),
      100,
    ]);
    const sourceReader = createSourceReader(
      concatBytes(png, createNoise(trailerLength)),
    );
    await readImageStructure(sourceReader, 'image');
    expect(sourceReader.readLengths.length).toBeLessThanOrEqual(maxReadCount);
  },
);

test.each([
  ['equal', Array(100).fill(64)],
  ['unequal', [10, 10, 10, 500, 3, 3, 0, 70]],
])(
  'finds metadata after IDAT chunks of %s lengths',
  async (_name, chunkLengths) => {
    const png = replacePngPixels(
      await createImage().png().toBuffer(),
      chunkLengths,
    );
    const bytes = appendPngChunk(png, 'eXIf', createNoise(300));
    expect((await readStructure(bytes)).metadataRanges).toMatchObject([
      { kind: 'exif', offset: bytes.indexOf('eXIf') + 4, length: 300 },
    ]);
  },
);

test('finds WebP metadata after a chunk of odd length', async () => {
  const webp = appendWebpChunk(
    await createImage().webp().toBuffer(),
    'JUNK',
    'odd',
  );
  const bytes = appendWebpChunk(webp, 'XMP ', '<x/>');
  expect((await readStructure(bytes)).metadataRanges).toMatchObject([
    { kind: 'xmp', offset: bytes.length - 4, length: 4 },
  ]);
});
