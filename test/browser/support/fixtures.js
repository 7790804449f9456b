import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { installHostStubs } from './installHostStubs';

/** `app` is a fresh install on Home. An uncaught error fails the test. */
export const test = baseTest.extend({
  async app({ page }, provideFixture) {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.addInitScript(installHostStubs);
    await page.goto('/');
    const app = new AppDriver(page);
    await expect(app.getButton('Batch Rename')).toBeVisible();
    await provideFixture(app);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
