import { PDFDocument, PDFHexString } from 'pdf-lib';
import sharp from 'sharp';

import { readPdf } from '../support/readPdf';
import { expect, test } from './support/fixtures';
import {
  createFile,
  createPdf,
  createPhoto,
  createTextImage,
  SAMPLE_PHOTOS,
} from './support/inputFiles';
import { getColorName } from './support/pixels';

/** Its encryption dictionary matches no password, the empty one included. */
async function createLockedPdf() {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  const passwordHash = PDFHexString.of('ab'.repeat(32));
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    P: -4,
    O: passwordHash,
    U: passwordHash,
  });
  return createFile('Locked.pdf', await pdf.save({ useObjectStreams: false }));
}

test.describe('Image to PDF', () => {
  test('a taken name is caught before the job and can be changed in the sheet', async ({
    app,
  }) => {
    await app.seedOutputDirectory(['album.pdf']);
    await app.openTool('Image to PDF', SAMPLE_PHOTOS);
    await app.getField('File name').fill('Album.PDF');
    await app.tapButtons('Create', 'Save to folder');
    await expect(
      app.getText(/^Album.pdf already exists in Lisbon/),
    ).toBeVisible();

    await app.getField('File name').fill('Album 2');
    await app.tapButtons('Save to folder');

    await app.expectResult('1 file saved');
    expect(await app.listOutputNames()).toEqual(['Album 2.pdf', 'album.pdf']);
  });

  test('page size, orientation and margins reach the PDF', async ({ app }) => {
    await app.openTool('Image to PDF', SAMPLE_PHOTOS[0]);
    await app.selectOption('Letter');
    await app.selectOption('Portrait');
    await app.getField('Margins (mm)').fill('50');
    await app.tapButtons('Create', 'Share');
    await app.expectResult('1 file shared');

    const [page] = await readPdf(Object.values(await app.readSharedFiles())[0]);
    expect(page).toMatchObject({ width: 612, height: 792 });
    expect(page.getPixel(0.22, 0.5)).toEqual([255, 255, 255]);
    expect(page.getPixel(0.25, 0.5)).not.toEqual([255, 255, 255]);
  });

  for (const extension of ['jpg', 'png', 'webp']) {
    test(`all 8 EXIF orientations of a .${extension} file are applied`, async ({
      app,
    }) => {
      const { buffer } = await createPhoto(`plain.${extension}`, {
        color: 'red',
      });
      const createOrientedPhoto = async (orientation) =>
        createFile(
          `${orientation}.${extension}`,
          await sharp(buffer).withMetadata({ orientation }).toBuffer(),
        );
      await app.openTool(
        'Image to PDF',
        await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(createOrientedPhoto)),
      );
      await app.tapButtons('Create', 'Save to folder');
      await app.expectResult('1 file saved');

      const pages = await readPdf(
        Object.values(await app.readOutputFiles())[0],
      );
      const clockwiseQuadrants = [
        [0.3, 0.3],
        [0.7, 0.3],
        [0.7, 0.7],
        [0.3, 0.7],
      ];
      const findBlackQuadrant = ({ getPixel }) =>
        clockwiseQuadrants.findIndex(
          (point) => getColorName(getPixel(...point)) === 'black',
        );
      expect(pages.map(findBlackQuadrant)).toEqual([0, 1, 2, 3, 0, 1, 2, 3]);
      expect(pages.findIndex(({ width, height }) => height > width)).toBe(4);
    });
  }

  test('the searchable switch adds the recognized text', async ({ app }) => {
    await app.openTool(
      'Image to PDF',
      await createTextImage('notice.png', [
        'Harbor notice',
        'The ferry leaves at seven',
      ]),
    );
    await app.getControl('switch', 'Searchable text').click();
    await app.tapButtons('Create', 'Save to folder');
    await app.expectResult('1 file saved');

    const [page] = await readPdf(Object.values(await app.readOutputFiles())[0]);
    expect(page.text).toContain('The ferry leaves at seven');
  });
});

test.describe('PDF to Image', () => {
  test('unchecking a page updates the range', async ({ app }) => {
    await app.openTool('PDF to Image', await createPdf('Report.pdf', 5));
    await app.getControl('checkbox', 'Page 2').click();

    await expect(app.getField('Page range')).toHaveValue('1,3-5');
  });

  test('the selected pages are saved in the chosen format and resolution', async ({
    app,
  }) => {
    await app.openTool('PDF to Image', await createPdf('Report.pdf', 5));
    await app.selectOption('JPEG');
    await app.getField('Resolution (dpi)').fill('144');
    await app.getField('Page range').fill('4, 2 – 2,');
    await app.tapButtons('Convert');
    await app.expectResult('2 files saved');

    const files = await app.readOutputFiles();
    expect(Object.keys(files)).toEqual(['Report_002.jpg', 'Report_004.jpg']);
    expect(await sharp(files['Report_002.jpg']).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1190,
      height: 1684,
    });
  });

  test('a 1,000-page PDF renders only the thumbnails near the viewport', async ({
    app,
    page,
  }) => {
    await app.openTool('PDF to Image', await createPdf('Book.pdf', 1000));

    await expect(page.locator('img').nth(5)).toBeAttached();
    expect(await page.getByRole('checkbox').count()).toBeLessThan(40);
  });

  test('a page that is too large names the resolution that fits', async ({
    app,
  }) => {
    await app.openTool(
      'PDF to Image',
      await createPdf('Poster.pdf', 1, { size: [3600, 3600] }),
    );
    await app.tapButtons('Convert');

    await expect(
      app.getText(/too large to render at 150 dpi. It fits at 120 dpi/),
    ).toBeVisible();
  });

  test('a locked PDF is rejected', async ({ app }) => {
    await app.openTool('PDF to Image', await createLockedPdf());

    await expect(
      app.getText('This PDF is locked and cannot be opened'),
    ).toBeVisible();
  });

  test('after a truncated PDF is rejected, another can be opened', async ({
    app,
  }) => {
    const pdf = await createPdf('Report.pdf', 5);
    await app.openTool(
      'PDF to Image',
      createFile('Cut.pdf', pdf.buffer.subarray(0, 600)),
    );
    await expect(app.getText(/This PDF is damaged/)).toBeVisible();
    await app.pickFiles(pdf);

    await expect(app.getField('Page range')).toHaveValue('1-5');
  });
});

test.describe('Organize PDF', () => {
  async function createAndReadPdf(app) {
    await app.tapButtons('Create', 'Save to folder');
    await app.expectResult('1 file saved');
    return readPdf((await app.readOutputFiles())['A organized.pdf']);
  }

  test('two PDFs merge in the order of the list', async ({ app }) => {
    await app.openTool('Organize PDF', [
      await createPdf('A.pdf', 2, { label: 'A' }),
      await createPdf('B.pdf', 1, { label: 'B' }),
    ]);
    await app.tapButtons(/^Page 3/, 'Move up', 'Done');

    expect((await createAndReadPdf(app)).map((page) => page.text)).toEqual([
      'A 1',
      'B 1',
      'A 2',
    ]);
  });

  test('a rotated page is saved rotated', async ({ app }) => {
    await app.openTool('Organize PDF', await createPdf('A.pdf', 2));
    await app.tapButtons('Rotate page 1');

    expect((await createAndReadPdf(app)).map((page) => page.width)).toEqual([
      842, 595,
    ]);
  });

  test('an unchecked page is omitted', async ({ app }) => {
    await app.openTool('Organize PDF', await createPdf('A.pdf', 2));
    await app.getControl('checkbox', 'Keep page 1').click();

    expect(await createAndReadPdf(app)).toMatchObject([{ text: 'Sheet 2' }]);
  });

  test('splitting writes one PDF for each kept page', async ({ app }) => {
    await app.openTool('Organize PDF', await createPdf('Report.pdf', 3));
    await app.selectOption('One PDF per page');
    await app.getField('File name').fill('Part');
    await app.getField('Pages to keep').fill('1,3');
    await app.tapButtons('Create', 'Save to folder');
    await app.expectResult('2 files saved');

    const files = await app.readOutputFiles();
    expect(Object.keys(files)).toEqual(['Part_001.pdf', 'Part_003.pdf']);
    expect(await readPdf(files['Part_003.pdf'])).toMatchObject([
      { text: 'Sheet 3' },
    ]);
  });
});
