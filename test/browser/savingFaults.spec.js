import { expect, test } from './support/fixtures';
import { createPhotos } from './support/inputFiles';

const ALL_NAMES = ['Image_001.jpg', 'Image_002.jpg', 'Image_003.jpg'];

test.beforeEach(async ({ app }) => app.openPreview(await createPhotos(3)));

async function startSuspendedJob(app) {
  await app.suspendWrite('Image_002.jpg');
  await app.tapButtons('Save copies');
  await expect(async () =>
    expect(await app.listOutputNames()).toContain('Image_002.jpg'),
  ).toPass();
}

test('a cancelled directory picker returns to the preview', async ({
  app,
  page,
}) => {
  await page.evaluate(() => {
    window.showDirectoryPicker = () =>
      Promise.reject(new DOMException('', 'AbortError'));
  });
  await app.tapButtons('Save copies');

  await expect(app.getText('No folder yet')).toBeVisible();
  await expect(app.getButton('Save copies')).toBeEnabled();
});

test("a failed write is removed and reported with the provider's message", async ({
  app,
}) => {
  await startSuspendedJob(app);
  await app.resumeWrite('The card is full');

  await app.expectResult('2 files saved');
  await expect(app.getText('The card is full')).toBeVisible();
  expect(await app.listOutputNames()).toEqual([
    'Image_001.jpg',
    'Image_003.jpg',
  ]);
});

test('Retry the rest saves the failed file under its own number', async ({
  app,
}) => {
  await startSuspendedJob(app);
  await app.resumeWrite('The card is full');
  await app.tapButtons('Retry the rest');
  await expect(app.getNewNames()).toHaveText(['Image_002.jpg']);
  await app.tapButtons('Save copies');

  await app.expectResult('1 file saved');
  expect(await app.listOutputNames()).toEqual(ALL_NAMES);
});

test('a file that appears during the job is not overwritten', async ({
  app,
}) => {
  await startSuspendedJob(app);
  await app.seedOutputDirectory(['Image_003.jpg']);
  await app.resumeWrite();

  await expect(app.getText(/already exists/)).toBeVisible();
  expect(String((await app.readOutputFiles())['Image_003.jpg'])).toBe(
    'existing',
  );
});

test('Cancel stops further writes and keeps the written files', async ({
  app,
}) => {
  await startSuspendedJob(app);
  await app.tapButtons('Cancel');
  await app.resumeWrite();

  await app.expectResult('2 files saved');
  expect(await app.listOutputNames()).toEqual(ALL_NAMES.slice(0, 2));
});

test('the system back action does not interrupt a job', async ({
  app,
  page,
}) => {
  await startSuspendedJob(app);
  await page.keyboard.press('Escape');
  await app.resumeWrite();

  await app.expectResult('3 files saved');
});

test('a double tap runs one job', async ({ app }) => {
  await app
    .getButton('Share')
    .evaluate((button) => [button.click(), button.click()]);
  await app.tapButtons('Done');

  await expect(app.getButton(/^Renamed to/)).toHaveCount(1);
  expect(await app.countAppFiles('cache')).toBe(3);
});

test('a write that a restart interrupted is reported on Home', async ({
  app,
  page,
}) => {
  await startSuspendedJob(app);
  await page.reload();

  await expect(app.getText(/“Image_002.jpg” may be incomplete/)).toBeVisible();
});

test('a store failure shows "Could not save" and the job continues', async ({
  app,
  page,
}) => {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('quota exceeded');
    };
  });
  await app.tapButtons('Save copies');

  await expect(app.getText('Could not save')).toBeVisible();
  await app.expectResult('3 files saved');
});

test('the directory is remembered after a restart', async ({ app, page }) => {
  await app.tapButtons('Save copies', 'Done');
  await page.reload();
  await app.openPreview(await createPhotos(1));

  await expect(app.getText('Already in Lisbon')).toBeVisible();
});

test('a remembered directory that is gone must be chosen again', async ({
  app,
  page,
}) => {
  await app.tapButtons('Save copies', 'Done');
  await page.evaluate(async () =>
    (await window.openOutputDirectory()).remove({ recursive: true }),
  );
  await app.openPreview(await createPhotos(1));

  await expect(app.getText('Choose the folder again')).toBeVisible();
});
