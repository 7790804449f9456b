import { expect, test } from './support/fixtures';
import {
  createFile,
  createPhoto,
  SAMPLE_PHOTOS,
  writePaddedPhoto,
} from './support/inputFiles';

const [JPEG, PNG] = SAMPLE_PHOTOS;

for (const [file, expectedReason] of [
  [createFile('empty.jpg', ''), /empty/],
  [createFile('cut.jpg', JPEG.buffer.subarray(0, 9000)), /incomplete|cut/],
  [createFile('mislabeled.jpg', PNG.buffer), /named \.jpg but contains a PNG/],
  [createFile('phone.HEIC', 'content'), /arrives as a JPEG/],
]) {
  test(`${file.name} is rejected by name, and the valid file is kept`, async ({
    app,
    page,
  }) => {
    await app.openTool('Batch Rename', [file, JPEG]);

    await expect(page.getByRole('alert').getByText(file.name)).toBeVisible();
    await expect(
      page.getByRole('alert').getByText(expectedReason).last(),
    ).not.toHaveText(file.name);
    await expect(app.getText(/^1 photo/)).toBeVisible();
  });
}

test('five files of exactly 50 MB fill the batch, and a sixth exceeds the total', async ({
  app,
}, testInfo) => {
  const paths = [...'abcdef'].map((stem) =>
    writePaddedPhoto(testInfo.outputPath(`${stem}.jpg`), 52_428_800),
  );
  await app.openTool('Batch Rename', paths);

  await expect(app.getText('5 photos · 250 MB')).toBeVisible();
  await expect(app.getText('Over the 250 MB total limit')).toBeVisible();
});

test('a second pick extends the selection', async ({ app }) => {
  await app.openTool('Batch Rename', JPEG);
  await app.pickFiles(await createPhoto('UPPER.JPG'));

  await expect(app.getText(/^2 photos/)).toBeVisible();
});

test('a removed photo is not named', async ({ app }) => {
  await app.openTool('Batch Rename', [JPEG, PNG]);
  await app.tapButtons(`Remove ${JPEG.name}`, 'Next');

  await expect(app.getNewNames()).toHaveText(['Image_001.png']);
});

test('a row displays a small thumbnail instead of the photo', async ({
  app,
  page,
}) => {
  await app.openTool('Batch Rename', JPEG);

  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 192);
});
