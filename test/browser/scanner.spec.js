import sharp from 'sharp';

import { readPdf } from '../support/readPdf';
import { expect, test } from './support/fixtures';
import { createTextImage, readSample } from './support/inputFiles';

// The top left corner of the sheet in receipt.jpg, in percent of the picture.
const SHEET_CORNER = [21, 17];

async function getTopLeftHandlePercent(app) {
  const picture = await app.getByTestId('crop-picture').boundingBox();
  const handle = await app.getButton('Top left corner').boundingBox();
  return [
    (handle.x + handle.width / 2 - picture.x) / picture.width,
    (handle.y + handle.height / 2 - picture.y) / picture.height,
  ].map((fraction) => Math.abs(Math.round(fraction * 100)));
}

async function importReceipt(app) {
  await app.openTool('Scanner', readSample('receipt.jpg'));
  await expect.poll(() => getTopLeftHandlePercent(app)).toEqual(SHEET_CORNER);
}

async function capturePage(app) {
  // In a browser, the camera reports that it is ready before its first frame.
  await expect(app.page.locator('video')).toHaveJSProperty('readyState', 4);
  await app.tapButtons('Capture');
}

async function importTwoPages(app) {
  await app.openTool('Scanner', [
    await createTextImage('first.png', [
      'Corner Bakery',
      '14 March 2026',
      'Total 23.80',
    ]),
    await createTextImage('second.jpg', [
      'Ridge Hardware',
      '19 January 2026',
      'Total 92.00',
    ]),
  ]);
  await expect(app.getButton(/^Page \d/)).toHaveCount(2);
}

test('a capture becomes a PDF with extractable text', async ({ app }) => {
  await app.tapButtons('Scanner');
  await capturePage(app);
  await app.selectOption('High contrast');
  await app.tapButtons('Finish', 'Make PDF', 'Save to folder');
  await app.expectResult('1 file saved');

  const [page] = await readPdf(Object.values(await app.readOutputFiles())[0]);
  expect(page.text).toContain('Almond croissant');
});

test("the saved image has the detected sheet's proportions, rotated", async ({
  app,
}) => {
  await importReceipt(app);
  await app.tapButtons('Rotate', 'Finish', 'Save as images', 'Save to folder');
  await app.expectResult('1 file saved');

  const { width, height } = await sharp(
    Object.values(await app.readOutputFiles())[0],
  ).metadata();
  expect(height / width).toBeCloseTo(760 / 1040, 1);
});

test('a dragged handle shows the magnifier', async ({ app }) => {
  await importReceipt(app);
  await app.startDrag(app.getButton('Top left corner'), 20, 20);

  await expect(app.getByTestId('magnifier')).toHaveCSS('opacity', '1');
});

test('a handle stays inside the picture', async ({ app }) => {
  await importReceipt(app);
  await app.dragElement(app.getButton('Top left corner'), -100, -120);

  await expect.poll(() => getTopLeftHandlePercent(app)).toEqual([0, 0]);
});

test('Retake replaces the page', async ({ app }) => {
  await importReceipt(app);
  await app.tapButtons('Retake');
  await capturePage(app);
  await expect(app.getText('Page 1 · drag the corners')).toBeVisible();

  expect(await app.countAppFiles('documents')).toBe(1);
});

test('a draft keeps its edits through a reload in the middle of a scan', async ({
  app,
  page,
}) => {
  await importReceipt(app);
  await app.selectOption('Grayscale');
  await expect(app.getControl('radio', 'Grayscale')).toBeChecked();
  await page.reload();
  await app.tapButtons('Scanner');
  await expect(app.getText('Your unfinished scan is still here')).toBeVisible();
  await app.tapButtons('Crop page 1');

  await expect(app.getControl('radio', 'Grayscale')).toBeChecked();
  await expect.poll(() => getTopLeftHandlePercent(app)).toEqual(SHEET_CORNER);
});

test('the pages remain for a second export', async ({ app }) => {
  await importTwoPages(app);
  await app.tapButtons('Save as images');
  await app.getField('File name').fill('Bills');
  await app.tapButtons(
    'Save to folder',
    'Back to pages',
    'Make PDF',
    'Save to folder',
    'Done',
  );
  await expect(app.getButton(/^Scanned/)).toHaveCount(2);

  expect(await app.listOutputNames()).toEqual([
    'Bills.pdf',
    'Bills_001.jpg',
    'Bills_002.jpg',
  ]);
});

test('Done after a save deletes the draft', async ({ app }) => {
  await importTwoPages(app);
  await app.tapButtons('Save as images', 'Save to folder', 'Done');

  await expect.poll(() => app.countAppFiles('documents')).toBe(0);
});

test('a draft survives Clear cache', async ({ app }) => {
  await importTwoPages(app);
  await app.tapButtons('Back', 'Settings', /^Clear cache/, 'Back', 'Scanner');

  await expect(app.getButton(/^Page \d/)).toHaveCount(2);
});

test('Retry the rest offers only the page that failed', async ({ app }) => {
  await importTwoPages(app);
  await app.tapButtons('Save as images');
  await app.getField('File name').fill('Bills');
  await app.suspendWrite('Bills_002.jpg');
  await app.resumeWrite('The card is full');
  await app.tapButtons('Save to folder', 'Retry the rest');

  await expect(app.getNewNames()).toHaveText(['Bills_002.jpg']);
});

test('discarding a scan leaves no files', async ({ app }) => {
  await importTwoPages(app);
  await app.tapButtons('Discard scan', 'Discard');

  await expect(app.getText('No pages')).toBeVisible();
  expect(await app.countAppFiles('documents')).toBe(0);
});

test('Run OCR reads every page in the order of the list', async ({ app }) => {
  await importTwoPages(app);
  await app.tapButtons(/^Page 2/, 'Move up', 'Done', 'Run OCR');

  await expect(app.getByTestId('selectable-text')).toHaveText(
    /^Ridge Hardware.*Corner Bakery/s,
  );
});

test('a rule names one PDF per page from its text', async ({ app }) => {
  await importTwoPages(app);
  await app.tapButtons('Make PDF');
  await app.selectOption('One PDF per page');
  await app.selectOption('Use a rule');
  await app.tapButtons(
    'Edit rule',
    'Load preset',
    /^Receipts/,
    'Preview all',
    'Save to folder',
  );
  await app.expectResult('2 files saved');

  expect(await app.listOutputNames()).toEqual([
    '2026-01-19_Ridge Hardware_92.00.pdf',
    '2026-03-14_Corner Bakery_23.80.pdf',
  ]);
});

test('when recognition fails, the PDF is saved and says that it is not searchable', async ({
  app,
  context,
}) => {
  await context.route('**/vendor/worker.min.js', (route) => route.abort());
  await importReceipt(app);
  await app.tapButtons('Finish', 'Make PDF', 'Save to folder');

  await app.expectResult('1 file saved');
  await expect(app.getText(/not searchable/)).toBeVisible();
});

test('the camera starts when the app returns with the permission granted', async ({
  app,
  context,
  page,
}) => {
  await context.clearPermissions();
  await app.tapButtons('Scanner');
  await expect(app.getButton('Open settings')).toBeVisible();

  await context.grantPermissions(['camera']);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );

  await expect(app.getButton('Capture')).toBeEnabled();
});
