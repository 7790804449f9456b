import axe from 'axe-core';

import { expect, test } from './support/fixtures';
import { doubleTextSize, findLayoutFaults } from './support/layoutChecks';
import { SCREEN_SCENARIOS } from './support/screenScenarios';

const DISPLAYS = [
  { viewport: { width: 320, height: 568 }, hasLargeText: false },
  { viewport: { width: 1024, height: 1366 }, hasLargeText: false },
  { viewport: { width: 390, height: 844 }, hasLargeText: true },
];

async function findAxeViolations() {
  const { violations } = await window.axe.run();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}`),
  );
}

for (const [toolName, visitScreens] of Object.entries(SCREEN_SCENARIOS)) {
  test(`${toolName}: axe finds no violation`, async ({ app, page }) => {
    await page.evaluate(axe.source);
    await visitScreens(app, async (screenName) => {
      expect
        .soft(await page.evaluate(findAxeViolations), screenName)
        .toEqual([]);
    });
  });

  test(`${toolName}: the layout holds at 320 points, on a tablet and with 200% text`, async ({
    app,
    page,
  }) => {
    await visitScreens(app, async (screenName) => {
      for (const { viewport, hasLargeText } of DISPLAYS) {
        await page.setViewportSize(viewport);
        const styleTag = hasLargeText ? await doubleTextSize(page) : null;
        await expect
          .poll(
            () => page.evaluate(findLayoutFaults),
            `${screenName} at ${viewport.width}`,
          )
          .toEqual([]);
        await styleTag?.evaluate((element) => element.remove());
      }
    });
  });

  test(`${toolName}: no request leaves the app's origin`, async ({
    app,
    context,
    baseURL,
    page,
  }) => {
    const origins = new Set();
    context.on('request', (request) => {
      if (!request.url().startsWith('data:'))
        origins.add(new URL(request.url()).origin);
    });
    await page.reload();
    await visitScreens(app, () => {});

    expect([...origins]).toEqual([baseURL]);
  });
}
