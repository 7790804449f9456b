import { createObjectLookup } from './pdfFixtures';
import { setUpPdfJob } from './pdfJob';
import {
  concatBytes,
  createImage,
  insertBytes,
  prependJpegSegment,
} from '../image-structure/imageFixtures';

const SECRET = 'PRIVATE-LOCATION';
const COMMENT_SEGMENT = concatBytes([0xff, 0xfe, 0, SECRET.length + 2], SECRET);
const EXIF = { IFD0: { Model: SECRET } };
// Large enough that its header is far from the end of the file.
const LARGE_SIZE = { width: 640, height: 480 };

const job = setUpPdfJob();

async function embedJpeg(input) {
  const { bytes } = await job.writeImages([job.saveImage('photo.jpg', input)]);
  const lookupObject = await createObjectLookup(bytes);
  const image = lookupObject(
    'Pages',
    'Kids',
    0,
    'Resources',
    'XObject',
    'Image',
  );
  return Buffer.from(image.contents);
}

const METADATA_INSERTERS = {
  EXIF: (jpeg) => prependJpegSegment(jpeg, 0xe1, `Exif\0\0${SECRET}`),
  XMP: (jpeg) =>
    prependJpegSegment(jpeg, 0xe1, `http://ns.adobe.com/xap/1.0/\0${SECRET}`),
  IPTC: (jpeg) => prependJpegSegment(jpeg, 0xed, `Photoshop 3.0\0${SECRET}`),
  'an MPF index': (jpeg) => prependJpegSegment(jpeg, 0xe2, `MPF\0${SECRET}`),
  'a comment before the last scan': (jpeg) =>
    insertBytes(jpeg, jpeg.lastIndexOf(Buffer.of(0xff, 0xda)), COMMENT_SEGMENT),
  'a comment after the last scan': (jpeg) =>
    insertBytes(jpeg, jpeg.length - 2, COMMENT_SEGMENT),
  'a motion-photo video': (jpeg) =>
    concatBytes(jpeg, '\0\0\0\x18ftypmp42', SECRET),
  'a small second image': async (jpeg) =>
    concatBytes(jpeg, await createImage().withExif(EXIF).jpeg().toBuffer()),
  'a large second image': (jpeg) => concatBytes(jpeg, jpeg),
  'a large second image after a padding byte': (jpeg) =>
    concatBytes(jpeg, [1], jpeg),
};

describe.each(['baseline', 'progressive'])('a %s JPEG', (kind) => {
  let jpeg;
  beforeAll(async () => {
    jpeg = await createImage(LARGE_SIZE)
      .jpeg({ progressive: kind === 'progressive' })
      .toBuffer();
  });

  test.each(Object.keys(METADATA_INSERTERS))(
    'loses %s and nothing else',
    async (name) => {
      const embedded = await embedJpeg(await METADATA_INSERTERS[name](jpeg));
      expect(embedded.equals(jpeg)).toBe(true);
    },
  );
});

test('removes the thumbnail of a JFIF segment', async () => {
  const payload = `JFIF\0\x01\x01\0\0\x01\0\x01\x02\x02${SECRET}`;
  const jpeg = await createImage().jpeg().toBuffer();
  const embedded = await embedJpeg(prependJpegSegment(jpeg, 0xe0, payload));
  expect(embedded.includes('JFIF')).toBe(true);
  expect(embedded.includes(SECRET)).toBe(false);
});

test.each(['jpeg', 'png', 'webp'])(
  'removes the EXIF of a re-encoded %s',
  async (format) => {
    const input = await createImage()
      .withExif(EXIF)
      .toFormat(format)
      .toBuffer();
    const { bytes } = await job.writeImages([job.saveImage(format, input)], {
      quality: 20,
    });
    expect(input.includes(SECRET)).toBe(true);
    expect(bytes.includes(SECRET)).toBe(false);
  },
);
