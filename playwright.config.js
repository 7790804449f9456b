const { defineConfig } = require('@playwright/test');

const {
  CHROMIUM_OPTIONS,
  PHONE_CONTEXT,
} = require('./test/browser/support/chromium');

const port = process.env.PREVIEW_PORT ?? 4173;

module.exports = defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/writeCameraFeed.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 45_000 },
  use: {
    ...PHONE_CONTEXT,
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: CHROMIUM_OPTIONS,
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx sirv dev/dist --quiet --host 127.0.0.1 --port ${port}`,
    url: `http://127.0.0.1:${port}`,
  },
});
