import { deflateSync } from 'node:zlib';

import {
  addJpegXmp,
  createExifBlock,
  createJpeg,
  createRawProfile,
  createXmp,
  EXIF_DATE,
  ISO_DATE,
  readMetadata,
} from './metadataFixtures';
import {
  appendPngChunk,
  appendWebpChunk,
  concatBytes,
  createImage,
  prependJpegSegment,
} from '../image-structure/imageFixtures';

const OTHER_DATE = '2001:01:01 01:01:01';
const DATED_EXIF = { IFD2: { DateTimeOriginal: EXIF_DATE } };
const DATED_XMP = createXmp(`exif:DateTimeOriginal="${ISO_DATE}+09:00"`);

const readDate = async (bytes) => (await readMetadata(bytes)).dateTaken;

test.each(['jpeg', 'png', 'webp'])('reads EXIF from a %s', async (format) => {
  const bytes = await createImage()
    .withExif({
      IFD0: { Model: 'Pixel 9  ' },
      IFD2: {
        DateTimeOriginal: EXIF_DATE,
        SubSecTimeOriginal: '042',
        OffsetTimeOriginal: '-08:00',
      },
    })
    .toFormat(format)
    .toBuffer();
  expect(await readMetadata(bytes)).toEqual({
    format,
    width: 48,
    height: 32,
    orientation: 1,
    dateTaken: ISO_DATE,
    subSeconds: 0.042,
    cameraModel: 'Pixel 9',
    location: 'absent',
  });
});

test('an image without metadata has empty fields', async () => {
  const bytes = await createImage().jpeg().toBuffer();
  expect(await readMetadata(bytes)).toMatchObject({
    dateTaken: null,
    subSeconds: 0,
    cameraModel: null,
    location: 'absent',
  });
});

test.each([
  [4, 48, 32],
  [5, 32, 48],
  [8, 32, 48],
])(
  'orientation %i is displayed at %i by %i',
  async (orientation, width, height) => {
    const bytes = await createImage()
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    expect(await readMetadata(bytes)).toMatchObject({
      orientation,
      width,
      height,
    });
  },
);

test.each([
  [{ DateTimeOriginal: EXIF_DATE, DateTimeDigitized: OTHER_DATE }, ''],
  [
    { DateTimeOriginal: '0000:00:00 00:00:00', DateTimeDigitized: EXIF_DATE },
    '',
  ],
  [{ DateTimeOriginal: EXIF_DATE }, `exif:DateTimeOriginal="${OTHER_DATE}"`],
  [{ DateTimeDigitized: OTHER_DATE }, `exif:DateTimeOriginal="${ISO_DATE}"`],
  [{ DateTimeDigitized: EXIF_DATE }, `xmp:CreateDate="${OTHER_DATE}"`],
  [{}, `xmp:CreateDate="${ISO_DATE}" xmp:ModifyDate="${OTHER_DATE}"`],
])(
  'selects the 2026 date from EXIF %j and XMP %j',
  async (exifTags, xmpAttributes) => {
    const jpeg = await createJpeg({ IFD2: exifTags });
    expect(await readDate(addJpegXmp(jpeg, createXmp(xmpAttributes)))).toBe(
      ISO_DATE,
    );
  },
);

test('the modification date is not a date taken', async () => {
  expect(
    await readDate(await createJpeg({ IFD0: { DateTime: EXIF_DATE } })),
  ).toBeNull();
});

test('reads XMP properties written as elements', async () => {
  const xmp = createXmp('', '<tiff:Model>R&amp;D 1</tiff:Model>');
  const metadata = await readMetadata(addJpegXmp(await createJpeg(), xmp));
  expect(metadata.cameraModel).toBe('R&D 1');
});

test('finds EXIF after large JPEG segments', async () => {
  let bytes = await createJpeg(DATED_EXIF);
  for (let index = 0; index < 5; index++) {
    bytes = prependJpegSegment(bytes, 0xe2, Buffer.alloc(65_000));
  }
  expect(await readDate(bytes)).toBe(ISO_DATE);
});

test('reads EXIF that is split across two JPEG segments', async () => {
  const exif = await createExifBlock(DATED_EXIF);
  const continuation = concatBytes('Exif\0\0', exif.subarray(40));
  let bytes = await createImage().jpeg().toBuffer();
  bytes = prependJpegSegment(bytes, 0xe1, continuation);
  bytes = prependJpegSegment(bytes, 0xe1, exif.subarray(0, 40));
  expect(await readDate(bytes)).toBe(ISO_DATE);
});

test('reads a second EXIF segment when the first has no date', async () => {
  const bytes = prependJpegSegment(
    await createJpeg(DATED_EXIF),
    0xe1,
    await createExifBlock({}),
  );
  expect(await readDate(bytes)).toBe(ISO_DATE);
});

test.each([
  ['with', 0],
  ['without', 6],
])('reads WebP EXIF %s the prefix', async (_name, offset) => {
  const exif = (await createExifBlock(DATED_EXIF)).subarray(offset);
  const webp = await createImage().webp().toBuffer();
  expect(await readDate(appendWebpChunk(webp, 'EXIF', exif))).toBe(ISO_DATE);
});

describe.each([
  ['tEXt', '\0', Buffer.from],
  ['zTXt', '\0\0', deflateSync],
  ['iTXt', '\0\0\0en\0\0', Buffer.from],
  ['iTXt', '\0\x01\0\0\0', deflateSync],
])('a PNG %s chunk with header %j', (chunkType, header, encodeText) => {
  async function createPng(keyword, text) {
    const payload = concatBytes(keyword, header, encodeText(text));
    return appendPngChunk(
      await createImage().png().toBuffer(),
      chunkType,
      payload,
    );
  }

  test.each([
    ['XML:com.adobe.xmp', DATED_XMP],
    ['Raw profile type xmp', createRawProfile('xmp', DATED_XMP)],
    ['create-date', `${ISO_DATE}+00:00`],
  ])('supplies the date under "%s"', async (keyword, text) => {
    expect(await readDate(await createPng(keyword, text))).toBe(ISO_DATE);
  });

  test.each(['exif', 'APP1'])(
    'supplies the date in a raw %s profile',
    async (name) => {
      const text = createRawProfile(name, await createExifBlock(DATED_EXIF));
      expect(
        await readDate(await createPng(`Raw profile type ${name}`, text)),
      ).toBe(ISO_DATE);
    },
  );

  test("does not supply the file system's date", async () => {
    expect(await readDate(await createPng('date:create', ISO_DATE))).toBeNull();
  });
});
