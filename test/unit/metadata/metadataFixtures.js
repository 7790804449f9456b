import sharp from 'sharp';

import { readPhotoMetadata } from '@/reading/domain/metadata/readPhotoMetadata';

import {
  createImage,
  createSourceReader,
  prependJpegSegment,
} from '../image-structure/imageFixtures';

export const EXIF_DATE = '2026:05:01 14:02:09';
export const ISO_DATE = '2026-05-01T14:02:09';

export const GPS_TAGS = {
  GPSVersionID: '2 3 0 0',
  GPSLatitudeRef: 'N',
  GPSLatitude: '51/1 30/1 3230/100',
  GPSLongitudeRef: 'W',
  GPSLongitude: '0/1 7/1 4366/100',
};

export function readMetadata(bytes) {
  return readPhotoMetadata(createSourceReader(bytes), 'photo');
}

/** In sharp, IFD2 is the Exif directory and IFD3 is the GPS directory. */
export function createJpeg(exifDirectories = {}) {
  return createImage().withExif(exifDirectories).jpeg().toBuffer();
}

/** The block starts with the six-byte `Exif` prefix. */
export async function createExifBlock(exifDirectories) {
  const { exif } = await sharp(await createJpeg(exifDirectories)).metadata();
  return exif;
}

export function createXmp(attributes, elements = '') {
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/"
        xmlns:tiff="http://ns.adobe.com/tiff/1.0/"
        xmlns:xmp="http://ns.adobe.com/xap/1.0/"
        ${attributes}>${elements}</rdf:Description>
    </rdf:RDF>
  </x:xmpmeta>`;
}

export function addJpegXmp(jpeg, xmp) {
  return prependJpegSegment(jpeg, 0xe1, `http://ns.adobe.com/xap/1.0/\0${xmp}`);
}

export function createRawProfile(name, content) {
  const hexLines = Buffer.from(content)
    .toString('hex')
    .replace(/.{72}/g, '$&\n');
  return `\n${name}\n${String(content.length).padStart(8)}\n${hexLines}\n`;
}
