// Each scenario uses one tool from Home to its result, and calls `inspectScreen`
// with a name at every distinct screen and sheet on the way.
import { expect } from '@playwright/test';

import { createFile, readSample, SAMPLE_PHOTOS } from './inputFiles';

const LONG_NAME = 'A_very_long_name_without_any_spaces_'.repeat(5);
const SCENARIO_PHOTOS = [
  ...SAMPLE_PHOTOS,
  createFile(`${LONG_NAME}.jpg`, readSample('IMG_4816.jpg').buffer),
  createFile('animation.gif', 'GIF89a'),
];

async function visitSheet(app, inspectScreen, buttonName, screenName) {
  await app.getButton(buttonName).first().click();
  await expect(app.getButton('Close')).toBeInViewport();
  await inspectScreen(screenName);
  await app.tapButtons('Close');
}

async function visitRenameScreens(app, inspectScreen) {
  await app.tapButtons('Batch Rename');
  await inspectScreen('select-empty');
  await app.pickFiles(SCENARIO_PHOTOS);
  await expect(app.getButton('Next')).toBeEnabled();
  await inspectScreen('select');
  await app.tapButtons('Next');
  await inspectScreen('rule-simple');
  await app.getField('Prefix').fill(LONG_NAME);
  await app.seedOutputDirectory([`${LONG_NAME}_001.jpg`]);
  await app.tapButtons('Preview all', 'Choose folder');
  await expect(app.getButton('Continue from 002')).toBeVisible();
  await inspectScreen('preview');
  await visitSheet(app, inspectScreen, 'Sort', 'sort');
  await visitSheet(app, inspectScreen, /^IMG_4813/, 'preview-item');
  await app.tapButtons('Continue from 002', 'Save copies');
  await app.expectResult('4 files saved');
  await inspectScreen('result');
  await app.tapButtons('Done');
  await inspectScreen('home');
}

async function visitBlockEditors(app, inspectScreen) {
  await app.openRuleBuilder(SAMPLE_PHOTOS);
  await visitSheet(app, inspectScreen, 'Save as preset', 'save-preset');
  await visitSheet(app, inspectScreen, 'Load preset', 'load-preset');
  await app.selectOption('Advanced');
  await app.tapButtons('Add Date taken', 'Add Original name', 'More');
  await visitSheet(app, inspectScreen, 'Add List', 'list-editor');
  await visitSheet(app, inspectScreen, /^Counter/, 'counter-editor');
  await visitSheet(app, inspectScreen, /^Date taken/, 'date-editor');
  await visitSheet(app, inspectScreen, /^Original name/, 'original-editor');
  await inspectScreen('rule-advanced');
}

async function visitScannerScreens(app, inspectScreen) {
  await app.tapButtons('Scanner');
  await expect(app.getButton('Capture')).toBeEnabled();
  await inspectScreen('camera');
  await app.pickFiles([readSample('receipt.jpg')]);
  await app.selectOption('High contrast');
  await inspectScreen('crop');
  await app.tapButtons('Finish');
  await inspectScreen('scan-pages');
  await visitSheet(app, inspectScreen, 'Discard scan', 'discard');
  await app.tapButtons('Make PDF');
  await inspectScreen('scan-export');
  await app.selectOption('Use a rule');
  await app.tapButtons('Edit rule', 'Load preset', /^Receipts/, 'Preview all');
  await visitSheet(app, inspectScreen, /^receipt\.jpg/, 'page-fields');
  await app.tapButtons('Save to folder', 'Done');
}

async function visitOcrScreens(app, inspectScreen) {
  await app.tapButtons('OCR');
  await inspectScreen('ocr-empty');
  await app.pickFiles([createFile('broken.jpg', 'not an image')]);
  await expect(app.getText('No text found')).toBeVisible();
  await inspectScreen('ocr-error');
  await app.pickFiles([readSample('receipt.jpg')]);
  await expect(app.getButton('Copy all')).toBeVisible();
  await inspectScreen('ocr');
  await app.tapButtons('Save as .txt', 'Share', 'Done');
}

async function visitImageToPdfScreens(app, inspectScreen) {
  await app.openTool('Image to PDF', SCENARIO_PHOTOS);
  await app.tapButtons('Rotate IMG_4819.png');
  await inspectScreen('image-to-pdf');
  await visitSheet(app, inspectScreen, /^IMG_4819/, 'page-sheet');
  await app.getControl('switch', 'Searchable text').scrollIntoViewIfNeeded();
  await inspectScreen('image-to-pdf-settings');
  await visitSheet(app, inspectScreen, 'Create', 'destination');
  await app.tapButtons('Create', 'Save to folder', 'Done');
}

async function visitPdfToImageScreens(app, inspectScreen) {
  await app.tapButtons('PDF to Image');
  await inspectScreen('pdf-to-image-empty');
  await app.pickFiles([readSample('Trail notes.pdf')]);
  await app.getField('Page range').fill('1,3-4');
  await inspectScreen('pdf-to-image');
  await app.tapButtons('Convert', 'Done');
}

async function visitOrganizePdfScreens(app, inspectScreen) {
  await app.tapButtons('Organize PDF');
  await inspectScreen('organize-empty');
  await app.pickFiles([readSample('Trail notes.pdf')]);
  await app.tapButtons('Rotate page 1');
  await app.getControl('checkbox', 'Keep page 2').click();
  await inspectScreen('organize');
  await app.tapButtons('Create', 'Save to folder', 'Done');
}

async function visitUtilitiesScreens(app, inspectScreen) {
  await app.tapButtons('Utilities');
  await inspectScreen('utilities');
  for (const name of ['Word', 'Case', 'URL', 'Base64']) {
    await app.tapButtons(new RegExp(`^${name}`));
    await app.getField('Text').fill(`Crème brûlée for two ${LONG_NAME}`);
    await inspectScreen(`utility-${name.toLowerCase()}`);
    await app.tapButtons('Back');
  }
  await app.tapButtons(/^Web browser/);
  await inspectScreen('browser');
  await app.tapButtons('Back', 'Back', 'Settings');
  await inspectScreen('settings');
  await app.tapButtons('Back');
}

export const SCREEN_SCENARIOS = {
  'Batch Rename': visitRenameScreens,
  'block editors': visitBlockEditors,
  Scanner: visitScannerScreens,
  OCR: visitOcrScreens,
  'Image to PDF': visitImageToPdfScreens,
  'PDF to Image': visitPdfToImageScreens,
  'Organize PDF': visitOrganizePdfScreens,
  'Utilities and Settings': visitUtilitiesScreens,
};
