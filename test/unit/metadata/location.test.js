import {
  addJpegXmp,
  createExifBlock,
  createJpeg,
  createXmp,
  GPS_TAGS,
  readMetadata,
} from './metadataFixtures';
import {
  createImage,
  prependJpegSegment,
} from '../image-structure/imageFixtures';

const ENTRY_LENGTH = 12;
const RATIONAL_TYPE = 5;
const RATIONAL_LENGTH = 8;

const readLocation = async (bytes) => (await readMetadata(bytes)).location;

/** Zeroes every GPS value of a little-endian TIFF in place, as Android does. */
function redactGpsValues(tiff) {
  const pointerEntryOffset = tiff.indexOf('25880400', 'hex');
  const directory = tiff.subarray(tiff.readUInt32LE(pointerEntryOffset + 8));
  for (let index = 0; index < directory.readUInt16LE(0); index++) {
    const entry = directory.subarray(2 + index * ENTRY_LENGTH);
    if (entry.readUInt16LE(2) === RATIONAL_TYPE) {
      const offset = entry.readUInt32LE(8);
      tiff.fill(0, offset, offset + entry.readUInt32LE(4) * RATIONAL_LENGTH);
    } else {
      entry.fill(0, 8, ENTRY_LENGTH);
    }
  }
}

test.each([
  ['coordinates', 'present', GPS_TAGS],
  [
    'a point on the equator',
    'present',
    { ...GPS_TAGS, GPSLatitude: '0/1 0/1 0/1' },
  ],
  [
    'a void fix with stale coordinates',
    'present',
    { ...GPS_TAGS, GPSStatus: 'V' },
  ],
  ['only a version', 'absent', { GPSVersionID: '2 3 0 0' }],
  [
    'zero coordinates',
    'absent',
    { GPSLatitude: '0/1 0/1 0/1', GPSLongitude: '0/1 0/1 0/1' },
  ],
  ['a void fix', 'absent', { GPSStatus: 'V', GPSLatitude: '0/0 0/0 0/0' }],
])('with %s in EXIF, the location is %s', async (_name, expected, gpsTags) => {
  expect(await readLocation(await createJpeg({ IFD3: gpsTags }))).toBe(
    expected,
  );
});

test('GPS values zeroed in place are redacted', async () => {
  const exif = await createExifBlock({ IFD3: GPS_TAGS });
  redactGpsValues(exif.subarray(6));
  const jpeg = await createImage().jpeg().toBuffer();
  expect(await readLocation(prependJpegSegment(jpeg, 0xe1, exif))).toBe(
    'redacted',
  );
});

test.each([
  ['exif:GPSLatitude="51,30.5N" exif:GPSLongitude="0,7.7W"', 'present'],
  ['exif:GPSLatitude="0,0.0N" exif:GPSLongitude="0,0.0E"', 'absent'],
  ['exif:GPSVersionID="2.3.0.0"', 'absent'],
])('with %s in XMP, the location is %s', async (attributes, expected) => {
  const bytes = addJpegXmp(await createJpeg(), createXmp(attributes));
  expect(await readLocation(bytes)).toBe(expected);
});
