import fc from 'fast-check';
import { deflateSync } from 'node:zlib';

import {
  createExifBlock,
  createRawProfile,
  createXmp,
  EXIF_DATE,
  GPS_TAGS,
  ISO_DATE,
  readMetadata,
} from './metadataFixtures';
import {
  appendPngChunk,
  concatBytes,
  createImage,
} from '../image-structure/imageFixtures';
import { mutateBytes } from '../image-structure/mutateBytes';

const XMP = createXmp(`xmp:CreateDate="${ISO_DATE}" tiff:Model="X100"`);
const XMP_KEYWORD = 'XML:com.adobe.xmp\0';

let png;
beforeAll(async () => {
  png = await createImage().png().toBuffer();
});

test.each([
  ['empty EXIF', 'eXIf', ''],
  ['an EXIF directory past the end', 'eXIf', 'II*\0\xff\xff\xff\x7f'],
  ['unclosed XML', 'tEXt', XMP_KEYWORD + XMP.replace('</rdf:Description>', '')],
  ['an invalid deflate stream', 'zTXt', `${XMP_KEYWORD}\0not deflate`],
  [
    'text that inflates past the limit',
    'zTXt',
    concatBytes(XMP_KEYWORD, '\0', deflateSync(XMP.padEnd(2_000_000))),
  ],
])('%s is missing metadata', async (_name, chunkType, payload) => {
  const metadata = await readMetadata(appendPngChunk(png, chunkType, payload));
  expect(metadata).toMatchObject({
    orientation: 1,
    dateTaken: null,
    cameraModel: null,
  });
});

test.each([
  ['EXIF', 'eXIf', (exif) => exif],
  ['XMP', 'iTXt', () => concatBytes(XMP_KEYWORD, '\0\0\0\0', XMP)],
  [
    'compressed XMP',
    'zTXt',
    () => concatBytes(XMP_KEYWORD, '\0', deflateSync(XMP)),
  ],
  [
    'raw profile text',
    'tEXt',
    (exif) =>
      concatBytes('Raw profile type exif\0', createRawProfile('exif', exif)),
  ],
])(
  'mutated %s yields well-formed fields',
  async (_name, chunkType, createPayload) => {
    const exif = await createExifBlock({
      IFD0: { Model: 'X100' },
      IFD2: { DateTimeOriginal: EXIF_DATE, SubSecTimeOriginal: '25' },
      IFD3: GPS_TAGS,
    });
    const property = fc.asyncProperty(
      mutateBytes(createPayload(exif)),
      async (payload) => {
        const metadata = await readMetadata(
          appendPngChunk(png, chunkType, payload),
        );
        expect(metadata.dateTaken ?? ISO_DATE).toMatch(
          /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/,
        );
        expect(metadata.cameraModel ?? 'X100').toMatch(/\S/);
        expect(Math.floor(metadata.subSeconds)).toBe(0);
        expect([1, 2, 3, 4, 5, 6, 7, 8]).toContain(metadata.orientation);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 300 });
  },
);
