import { cpSync, readFileSync, truncateSync } from 'node:fs';
import { extname, join } from 'node:path';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

const FONT_PATH =
  require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');

function getImageFormat(name) {
  return extname(name).slice(1).toLowerCase().replace('jpg', 'jpeg');
}

/** The shape that Playwright's file chooser accepts. */
export function createFile(name, bytes) {
  const mimeType = name.endsWith('.pdf')
    ? 'application/pdf'
    : `image/${getImageFormat(name)}`;
  return { name, mimeType, buffer: Buffer.from(bytes) };
}

export function getSamplePath(name) {
  return join(__dirname, '../../../dev/samples', name);
}

export function readSample(name) {
  return createFile(name, readFileSync(getSamplePath(name)));
}

export const SAMPLE_PHOTOS = [
  'IMG_4813.jpg',
  'IMG_4819.png',
  'IMG_4822.webp',
].map(readSample);

/** 300 by 200 pixels of `color`, with a black top left quadrant. */
export async function createPhoto(name, { color = 'teal', exif = {} } = {}) {
  const marker = {
    create: { width: 150, height: 100, channels: 3, background: 'black' },
  };
  const bytes = await sharp({
    create: { width: 300, height: 200, channels: 3, background: color },
  })
    .composite([{ input: marker, left: 0, top: 0 }])
    .withExif(exif)
    .toFormat(getImageFormat(name))
    .toBuffer();
  return createFile(name, bytes);
}

/** Photos with distinct bytes, named from `IMG_<firstNumber>.jpg` upward. */
export function createPhotos(count, firstNumber = 1) {
  const numbers = Array.from(
    { length: count },
    (_, index) => firstNumber + index,
  );
  return Promise.all(
    numbers.map((number) =>
      createPhoto(`IMG_${number}.jpg`, {
        exif: { IFD0: { ImageDescription: `photo ${number}` } },
      }),
    ),
  );
}

/** A white page with a large first line. */
export async function createTextImage(name, [heading, ...lines]) {
  const text = `<span size="xx-large">${heading}</span>\n${lines.join('\n')}`;
  const glyphs = await sharp({
    text: {
      text,
      font: 'Noto Sans 12',
      fontfile: FONT_PATH,
      dpi: 220,
      spacing: 20,
      rgba: true,
    },
  })
    .png()
    .toBuffer();
  const bytes = await sharp(glyphs)
    .flatten({ background: 'white' })
    .extend({
      top: 100,
      bottom: 300,
      left: 100,
      right: 100,
      background: 'white',
    })
    .toFormat(getImageFormat(name))
    .toBuffer();
  return createFile(name, bytes);
}

/** Page n has the text "`label` n". */
export async function createPdf(
  name,
  pageCount,
  { label = 'Sheet', size = [595, 842] } = {},
) {
  const pdf = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    pdf
      .addPage(size)
      .drawText(`${label} ${pageNumber}`, { x: 60, y: 700, size: 64 });
  }
  return createFile(name, await pdf.save());
}

/** Writes a JPEG that zeros extend to `sizeBytes`, and returns `filePath`. */
export function writePaddedPhoto(filePath, sizeBytes) {
  cpSync(getSamplePath('IMG_4813.jpg'), filePath);
  truncateSync(filePath, sizeBytes);
  return filePath;
}
