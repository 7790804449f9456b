import { expect, test } from './support/fixtures';
import { SAMPLE_PHOTOS } from './support/inputFiles';

const [PHOTO] = SAMPLE_PHOTOS;

test.beforeEach(({ app }) => app.openRuleBuilder(PHOTO));

async function savePreset(app, name) {
  await app.tapButtons('Save as preset');
  await app.getField('Preset name').fill(name);
  await app.tapButtons('Save');
}

test('the live preview follows every Simple field', async ({ app }) => {
  await app.getField('Prefix').fill('Lisbon/2026');
  await app.selectOption('Hyphen');
  await app.getField('Start').fill(' 40 ');
  await app.getField('Pad width').fill('5');

  await expect(app.getNewNames()).toHaveText('Lisbon_2026-00040.jpg');
});

test('a number out of range shows its error and disables the preview', async ({
  app,
}) => {
  await app.getField('Pad width').fill('7');

  await expect(app.getText('Use a whole number from 1 to 6')).toBeVisible();
  await expect(app.getButton('Preview all')).toBeDisabled();
});

test('the toggle carries the rule to Advanced and loses neither mode', async ({
  app,
}) => {
  await app.getField('Prefix').fill('Trip');
  await app.selectOption('Advanced');
  await app.tapButtons('Add Separator', 'Add Original name');

  await app.selectOption('Simple');
  await expect(app.getNewNames()).toHaveText('Trip_001.jpg');
  await app.selectOption('Advanced');
  await expect(app.getNewNames()).toHaveText('Trip_001_IMG_4813.jpg');
});

test('dragging a block reorders the name', async ({ app }) => {
  await app.selectOption('Advanced');
  await app.dragRow('Counter', 'Text');

  await expect(app.getNewNames()).toHaveText('001Image_.jpg');
});

test('swiping a block removes it', async ({ app }) => {
  await app.selectOption('Advanced');
  await app.dragElement(app.getButton(/^Separator/), -150, 0);

  await expect(app.getNewNames()).toHaveText('Image001.jpg');
});

test('a block moves without a gesture', async ({ app }) => {
  await app.selectOption('Advanced');
  await app.tapButtons(/^Counter/, 'Move up', 'Done');

  await expect(app.getNewNames()).toHaveText('Image001_.jpg');
});

test('a block editor changes the name', async ({ app }) => {
  await app.tapButtons(
    'Load preset',
    /^Date and original name/,
    /^Original name/,
  );
  await app.getField('Find').fill('img_');
  await app.getField('Replace with').fill('No ');
  await app.tapButtons('Done', /^Date taken/);
  await app.selectOption('20260521_140209');
  await app.selectOption('Shift earlier');
  await app.getField('Hours').fill('10');
  await app.tapButtons('Done');

  await expect(app.getNewNames()).toHaveText('20260430_231240_No 4813.jpg');
});

test('a preset loads after a restart', async ({ app, page }) => {
  await app.getField('Prefix').fill('Harbor');
  await savePreset(app, 'Boats');
  await expect(app.getText('Preset saved')).toBeVisible();
  await page.reload();
  await app.openRuleBuilder(PHOTO);
  await app.getField('Prefix').fill('Other');
  await app.tapButtons('Load preset', /^Boats/);

  await expect(app.getField('Prefix')).toHaveValue('Harbor');
});

test('a preset can be deleted', async ({ app }) => {
  await savePreset(app, 'Boats');
  await app.tapButtons('Load preset', 'Delete Boats', 'Delete');

  await expect(app.getText(/^None yet/)).toBeVisible();
});

test('the last rule is remembered after a restart', async ({ app, page }) => {
  await app.getField('Prefix').fill('Harbor');
  await app.tapButtons('Back', 'Back', 'Settings');
  await page.reload();
  await app.openRuleBuilder(PHOTO);

  await expect(app.getNewNames()).toHaveText('Harbor_001.jpg');
});

test('New rule restores the defaults', async ({ app }) => {
  await app.getField('Start').fill('26');
  await app.tapButtons('New rule', 'Start new rule');

  await expect(app.getField('Start')).toHaveValue('1');
});
