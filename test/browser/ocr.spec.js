import { expect, test } from './support/fixtures';
import { createFile, createPhoto, createTextImage } from './support/inputFiles';

const LINES = [
  'Harbor notice',
  'The ferry leaves the island at seven in the morning',
  'and returns before dark, if the weather allows it.',
  'Passengers should bring their tickets with them',
  'and wait behind the yellow line until they are called.',
];

test('the result shows its line count and language', async ({ app }) => {
  await app.openTool('OCR', await createTextImage('notice.png', LINES));

  await expect(app.getText('5 lines · Language: English')).toBeVisible();
});

test('the text is saved as a .txt file', async ({ app }) => {
  await app.openTool('OCR', await createTextImage('notice.png', LINES));
  await app.tapButtons('Save as .txt', 'Save to folder');
  await app.expectResult('1 file saved');

  expect(String((await app.readOutputFiles())['notice.txt'])).toBe(
    LINES.join('\n'),
  );
});

test('history records the job without its text', async ({ app, page }) => {
  await app.openTool('OCR', await createTextImage('notice.png', LINES));
  await app.tapButtons('Copy all', 'Back');

  await expect(app.getButton(/^Read text from notice.png/)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /ferry|Harbor/,
  );
});

test('a picture without text gives "No text found"', async ({ app }) => {
  await app.openTool('OCR', await createPhoto('plain.jpg'));

  await expect(app.getText('No text found')).toBeVisible();
});

test('an unreadable file gives "No text found" and the cause', async ({
  app,
}) => {
  await app.openTool('OCR', createFile('blank.png', ''));

  await expect(app.getText('No text found')).toBeVisible();
  await expect(app.getText(/^blank.png: .*empty/)).toBeVisible();
});

test('an engine failure can be retried', async ({ app, context }) => {
  await context.route('**/vendor/worker.min.js', (route) => route.abort(), {
    times: 1,
  });
  await app.openTool('OCR', await createTextImage('notice.png', LINES));
  await expect(app.getText('No text found')).toBeVisible();
  await app.tapButtons('Try again');

  await expect(app.getByTestId('selectable-text')).toContainText(LINES[0]);
});
