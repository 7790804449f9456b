// The twelve acceptance checks of the product specification, in order.
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readPdf } from '../support/readPdf';
import { expect, test } from './support/fixtures';
import {
  createPdf,
  createPhoto,
  createPhotos,
  createTextImage,
  getSamplePath,
  SAMPLE_PHOTOS,
  writePaddedPhoto,
} from './support/inputFiles';
import { getColorName } from './support/pixels';

test('acceptance 1: of 26 images, 25 are accepted and the limit is named', async ({
  app,
}) => {
  await app.tapButtons('Batch Rename');
  await app.pickFiles(await createPhotos(26), 'Choose photos');

  await expect(app.getText(/^25 photos/)).toBeVisible();
  await expect(app.page.getByRole('alert')).toContainText(
    'IMG_26.jpgThe 25-image limit was reached',
  );
});

test('acceptance 2: a 60 MB image is rejected with the per-image limit', async ({
  app,
}, testInfo) => {
  await app.openTool(
    'Batch Rename',
    writePaddedPhoto(testInfo.outputPath('large.jpg'), 60 * 1024 * 1024),
  );

  await expect(app.getText('Over the 50 MB per-image limit')).toBeVisible();
  await expect(app.getButton('Next')).toBeDisabled();
});

test('acceptance 3: Simple Mode numbers three images and keeps each extension', async ({
  app,
}) => {
  await app.openPreview(SAMPLE_PHOTOS);

  await expect(app.getButton('Save copies')).toBeEnabled();
  await expect(app.getNewNames()).toHaveText([
    'Image_001.jpg',
    'Image_002.png',
    'Image_003.webp',
  ]);
});

test('acceptance 4: a lone Text block marks both images as conflicts and disables Save', async ({
  app,
}) => {
  await app.openRuleBuilder(await createPhotos(2));
  await app.selectOption('Advanced');
  await app.tapButtons(
    /^Counter/,
    'Remove',
    /^Separator/,
    'Remove',
    'Preview all',
  );

  await expect(app.getButton(/Conflict/)).toHaveCount(2);
  await expect(app.getButton('Save copies')).toBeDisabled();
  await expect(app.getButton('Share')).toBeDisabled();
});

test('acceptance 5: a name that exists in the chosen directory is a conflict', async ({
  app,
}) => {
  await app.seedOutputDirectory(['Image_001.jpg']);
  await app.openPreview(SAMPLE_PHOTOS);
  await app.tapButtons('Choose folder');

  await expect(app.getButton(/Conflict/)).toContainText([
    'Image_001.jpgAlready in Lisbon',
  ]);
  await expect(app.getButton('Save copies')).toBeDisabled();
  await expect(app.getButton('Share')).toBeEnabled();
});

test('acceptance 6: saving writes identical copies and leaves the originals unchanged', async ({
  app,
}, testInfo) => {
  const albumDirectory = testInfo.outputPath('album');
  const names = SAMPLE_PHOTOS.map((photo) => photo.name);
  const [jpeg, png, webp] = SAMPLE_PHOTOS.map((photo) => photo.buffer);
  for (const name of names)
    cpSync(getSamplePath(name), join(albumDirectory, name));
  const paths = names.map((name) => join(albumDirectory, name));

  await app.openPreview(paths);
  await app.tapButtons('Save copies');
  await app.expectResult('3 files saved');

  expect(await app.readOutputFiles()).toEqual({
    'Image_001.jpg': jpeg,
    'Image_002.png': png,
    'Image_003.webp': webp,
  });
  expect(readdirSync(albumDirectory)).toEqual(names);
  expect(paths.map((path) => readFileSync(path))).toEqual([jpeg, png, webp]);
});

test('acceptance 7: Share offers the renamed copies, and a restart empties the cache', async ({
  app,
  page,
}) => {
  const [jpeg, png, webp] = SAMPLE_PHOTOS.map((photo) => photo.buffer);
  await app.openPreview(SAMPLE_PHOTOS);
  await app.tapButtons('Share');
  await app.expectResult('3 files shared');
  expect(await app.readSharedFiles()).toEqual({
    'Image_001.jpg': jpeg,
    'Image_002.png': png,
    'Image_003.webp': webp,
  });
  expect(await app.countAppFiles('cache')).toBe(3);

  await page.reload();

  await expect(app.getButton('Batch Rename')).toBeVisible();
  expect(await app.countAppFiles('cache')).toBe(0);
});

test('acceptance 8: without camera permission, the scanner explains and offers settings', async ({
  app,
  context,
}) => {
  await context.clearPermissions();
  await app.tapButtons('Scanner');

  await expect(
    app.getText(/uses the camera only to photograph your pages/),
  ).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
});

test('acceptance 9: Copy all puts the recognized text on the clipboard', async ({
  app,
}) => {
  const lines = [
    'Harbor notice',
    'The ferry leaves at seven',
    'and returns before dark.',
  ];
  await app.openTool('OCR', await createTextImage('notice.jpg', lines));
  await app.tapButtons('Copy all');

  await expect.poll(() => app.readClipboard()).toBe(lines.join('\n'));
});

test('acceptance 10: the PDF has the changed order and the rotation', async ({
  app,
}) => {
  const colors = ['red', 'lime', 'blue'];
  await app.openTool(
    'Image to PDF',
    await Promise.all(
      colors.map((color) => createPhoto(`${color}.jpg`, { color })),
    ),
  );
  await app.tapButtons('Rotate lime.jpg');
  await app.dragRow('blue.jpg', 'red.jpg');
  await expect(app.getButton('blue.jpg Page 1')).toBeVisible();
  await app.tapButtons('Create', 'Save to folder');
  await app.expectResult('1 file saved');

  const pages = await readPdf(Object.values(await app.readOutputFiles())[0]);
  const getTopColors = ({ getPixel }) =>
    [getPixel(0.3, 0.3), getPixel(0.7, 0.3)].map(getColorName);
  expect(pages.map(getTopColors)).toEqual([
    ['black', 'blue'],
    ['black', 'red'],
    ['lime', 'black'],
  ]);
  expect(pages.map(({ width, height }) => width > height)).toEqual([
    true,
    true,
    false,
  ]);
});

test('acceptance 11: "2-7" of five pages is an error, and "1,3-4" checks those pages', async ({
  app,
  page,
}) => {
  await app.openTool('PDF to Image', await createPdf('Report.pdf', 5));

  await app.getField('Page range').fill('2-7');
  await expect(
    app.getText('There is no page 7. This PDF has 5 pages'),
  ).toBeVisible();
  await expect(app.getButton('Convert')).toBeDisabled();

  await app.getField('Page range').fill('1,3-4');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([
    /1$/,
    /3$/,
    /4$/,
  ]);
  await expect(app.getButton('Convert')).toBeEnabled();
});

test('acceptance 12: Image to PDF works offline', async ({ app, context }) => {
  await context.setOffline(true);
  await app.openTool('Image to PDF', SAMPLE_PHOTOS);
  await app.tapButtons('Create', 'Save to folder');
  await app.expectResult('1 file saved');

  expect(
    await readPdf(Object.values(await app.readOutputFiles())[0]),
  ).toHaveLength(3);
});
