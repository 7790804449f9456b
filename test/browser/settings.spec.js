import { expect, test } from './support/fixtures';
import { SAMPLE_PHOTOS } from './support/inputFiles';

const [PHOTO] = SAMPLE_PHOTOS;

async function sharePhotos(app, photos, prefix) {
  await app.openRuleBuilder(photos);
  await app.getField('Prefix').fill(prefix);
  await app.tapButtons('Preview all', 'Share', 'Done');
}

test('new rules use the default separator and pad width after a restart', async ({
  app,
  page,
}) => {
  await app.tapButtons('Settings');
  await app.selectOption('Hyphen');
  await app.selectOption('5');
  await expect(
    app.getText('A new rule starts as Image-00001.jpg'),
  ).toBeVisible();
  await page.reload();
  await app.openRuleBuilder(PHOTO);

  await expect(app.getNewNames()).toHaveText('Image-00001.jpg');
});

test('Clear cache takes the displayed size of the shared copies to zero', async ({
  app,
}) => {
  await sharePhotos(app, PHOTO, 'Harbor');
  await app.tapButtons('Settings');
  await expect(app.getButton(/^Clear cache/)).toContainText(
    `${Math.round(PHOTO.buffer.length / 1024)} KB`,
  );
  await app.tapButtons(/^Clear cache/);

  await expect(app.getButton(/^Clear cache/)).toContainText('0 B');
  expect(await app.countAppFiles('cache')).toBe(0);
});

test('recent jobs are listed newest first with their file counts', async ({
  app,
}) => {
  await sharePhotos(app, SAMPLE_PHOTOS, 'First');
  await sharePhotos(app, PHOTO, 'Second');

  await expect(app.getButton(/^Renamed to/)).toHaveText([
    /Second.*1 file$/,
    /First.*3 files$/,
  ]);
});

test('tapping a rename job restores its rule', async ({ app }) => {
  await sharePhotos(app, PHOTO, 'First');
  await sharePhotos(app, PHOTO, 'Second');
  await app.openTool(/^Renamed to First/, PHOTO);
  await app.tapButtons('Next');

  await expect(app.getField('Prefix')).toHaveValue('First');
});

test('with history off, no job is recorded', async ({ app }) => {
  await app.tapButtons('Settings');
  await app.getControl('switch', 'Keep history').click();
  await app.tapButtons('Back');
  await sharePhotos(app, PHOTO, 'Harbor');

  await expect(app.getText('No recent jobs')).toBeVisible();
});

test('Clear history empties the list', async ({ app }) => {
  await sharePhotos(app, PHOTO, 'Harbor');
  await app.tapButtons('Settings', /^Clear history 1 job/, 'Clear', 'Back');

  await expect(app.getText('No recent jobs')).toBeVisible();
});
