import { expect, test } from './support/fixtures';
import {
  createPhoto,
  createPhotos,
  createTextImage,
} from './support/inputFiles';

const getRows = (app) => app.getButton(/→/);

async function startNextBatch(app, photos) {
  await app.tapButtons('Rename more');
  await app.pickFiles(photos);
  await app.tapButtons('Next', 'Preview all');
}

test('dragging a row changes which photo gets each number', async ({ app }) => {
  await app.openPreview(await createPhotos(3));
  await app.dragRow('IMG_1.jpg', 'IMG_3.jpg');

  await expect(getRows(app)).toHaveText([
    /IMG_2.*Image_001/,
    /IMG_3.*Image_002/,
    /IMG_1.*Image_003/,
  ]);
});

test('sorting by name renumbers in natural order', async ({ app }) => {
  await app.openPreview((await createPhotos(2, 9)).reverse());
  await app.tapButtons('Sort', /^Name/);

  await expect(getRows(app)).toHaveText([
    /IMG_9.*Image_001/,
    /IMG_10.*Image_002/,
  ]);
});

test('one tap continues after the highest number in the directory', async ({
  app,
}) => {
  await app.seedOutputDirectory(['image_001.JPG', 'Image_007.png']);
  await app.openPreview(await createPhotos(2));
  await app.tapButtons('Save copies', 'Continue from 008');

  await expect(app.getNewNames()).toHaveText([
    'Image_008.jpg',
    'Image_009.jpg',
  ]);
});

test("a seller's two lists name each product's photos across two batches", async ({
  app,
}) => {
  const photos = await createPhotos(5);
  await app.openRuleBuilder(photos.slice(0, 3));
  await app.selectOption('Advanced');
  await app.tapButtons(
    /^Text/,
    'Remove',
    /^Counter/,
    'Remove',
    'More',
    'Add List',
  );
  await app.getField('Values').fill('SKU123\r\nSKU124\r\n\r\nSKU125\r\n');
  await app.getField('Photos per value').fill('2');
  await app.tapButtons('Move up', 'Done', 'Add List');
  await app.getField('Values').fill('front, back');
  await app.getControl('switch', 'Repeat the list').click();
  await app.tapButtons('Done', 'Preview all', 'Save copies');
  await startNextBatch(app, photos.slice(3));
  await app.tapButtons('Save copies');
  await app.expectResult('2 files saved');

  const expectedNames = [
    'SKU123_front',
    'SKU123_back',
    'SKU124_front',
    'SKU124_back',
    'SKU125_front',
  ];
  expect(await app.readOutputFiles()).toEqual(
    Object.fromEntries(
      expectedNames.map((name, index) => [`${name}.jpg`, photos[index].buffer]),
    ),
  );
});

test('60 photos in three batches get unbroken numbers with nothing retyped', async ({
  app,
  page,
}) => {
  const photos = await createPhotos(60);
  await app.openRuleBuilder(photos.slice(0, 25));
  await app.getField('Prefix').fill('Shoot');
  await app.tapButtons('Preview all', 'Save copies');
  await app.expectResult('25 files saved');
  await page.evaluate(() => delete window.showDirectoryPicker);
  for (const batch of [photos.slice(25, 50), photos.slice(50)]) {
    await startNextBatch(app, batch);
    await app.tapButtons('Save copies');
  }
  await app.expectResult('10 files saved');

  const expectedFiles = photos.map((photo, index) => [
    `Shoot_${String(index + 1).padStart(3, '0')}.jpg`,
    photo.buffer,
  ]);
  expect(await app.readOutputFiles()).toEqual(
    Object.fromEntries(expectedFiles),
  );
});

test('Share warns about a location before anything leaves', async ({ app }) => {
  const gpsTags = {
    GPSLatitudeRef: 'N',
    GPSLatitude: '38/1 43/1 0/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '9/1 8/1 0/1',
  };
  await app.openPreview(
    await createPhoto('tram.jpg', { exif: { IFD3: gpsTags } }),
  );
  await expect(getRows(app)).toContainText('Has location');
  await app.tapButtons('Share');

  await expect(app.getText('1 photo has a location')).toBeVisible();
  expect(await app.readSharedFiles()).toEqual({});
  await app.tapButtons('Share anyway');
  await app.expectResult('1 file shared');
});

test('three receipts are named from their recognized text', async ({ app }) => {
  const receipts = await Promise.all([
    createTextImage('a.jpg', [
      'Corner Bakery',
      '12 Market Street',
      '14 March 2026',
      'Bread 23.80',
      'Total 23.80',
    ]),
    createTextImage('b.png', [
      'Hafen Apotheke',
      'Kaistrasse 4',
      'Datum: 27.02.2026',
      'Pflaster 8,45',
      'Summe 8,45 EUR',
    ]),
    createTextImage('c.jpg', [
      'Ridge Hardware',
      '80 Mill Road',
      'Jan 19, 2026',
      'Subtotal 1,150.00',
      'Tax 92.00',
      'Total 1,242.00',
    ]),
  ]);
  await app.openRuleBuilder(receipts);
  await app.tapButtons(
    'Load preset',
    /^Receipts/,
    'Preview all',
    'Save copies',
  );
  await app.expectResult('3 files saved');

  expect(await app.readOutputFiles()).toEqual({
    '2026-03-14_Corner Bakery_23.80.jpg': receipts[0].buffer,
    '2026-02-27_Hafen Apotheke_8.45.png': receipts[1].buffer,
    '2026-01-19_Ridge Hardware_1242.00.jpg': receipts[2].buffer,
  });
});

test.describe('a page with an ambiguous date and no total', () => {
  test.beforeEach(async ({ app }) => {
    await app.openRuleBuilder(
      await createTextImage('note.jpg', [
        'Corner Bakery',
        '12 Market Street',
        'Date: 03/04/2026',
      ]),
    );
    await app.tapButtons('Load preset', /^Receipts/, 'Preview all');
  });

  test('is marked in the preview', async ({ app }) => {
    await expect(getRows(app)).toContainText(
      /2026-04-03.*Check the date.*No total found/,
    );
  });

  test('takes another candidate date', async ({ app }) => {
    await getRows(app).click();
    await app.selectOption('2026-03-04');
    await app.tapButtons('Done');

    await expect(app.getNewNames()).toHaveText(/^2026-03-04_/);
  });

  test('takes a typed total', async ({ app }) => {
    await getRows(app).click();
    await app.getField('Type the total').fill('12,5 €');
    await app.tapButtons('Done');

    await expect(app.getNewNames()).toHaveText(/_12\.50\.jpg$/);
  });

  test('leaves none of its text in history', async ({ app, page }) => {
    await app.tapButtons('Save copies', 'Done');

    await expect(app.getButton(/^Renamed/)).toBeVisible();
    expect(
      await page.evaluate(() => JSON.stringify(localStorage)),
    ).not.toContain('Bakery');
  });
});

test('a new job does not inherit the numbers that Rename more carried on', async ({
  app,
}) => {
  const photos = await createPhotos(1);
  await app.openPreview(photos);
  await app.tapButtons('Save copies', 'Rename more', 'Back');
  await app.openRuleBuilder(photos);

  await expect(app.getNewNames()).toHaveText('Image_001.jpg');
});

test('a double tap on "Preview all" does not press "Save copies"', async ({
  app,
}) => {
  await app.openRuleBuilder(await createPhotos(1));
  await app.getButton('Preview all').dblclick();
  await app.tapButtons('Sort');

  expect(await app.listOutputNames()).toEqual([]);
});
