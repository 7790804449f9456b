import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.tapButtons('Utilities'));

test('the counter counts an emoji and an accented letter as one character each', async ({
  app,
}) => {
  await app.tapButtons(/^Word counter/);
  await app.getField('Text').fill('cafe\u0301 👩‍👩‍👧\nopen');

  await expect(app.getControl('group', 'Without spaces: 9')).toBeVisible();
});

test('the case converter copies its result', async ({ app }) => {
  await app.tapButtons(/^Case converter/);
  await app.selectOption('Title Case');
  await app.pasteText("it's crème brûlée");
  await app.tapButtons('Copy');

  await expect.poll(() => app.readClipboard()).toBe("It's Crème Brûlée");
});

test('the URL tool encodes as the user types', async ({ app }) => {
  await app.tapButtons(/^URL/);
  await app.getField('Text').fill('a b&é');

  await expect(app.getByTestId('selectable-text')).toHaveText('a%20b%26%C3%A9');
});

test('decoding "100%" names the cause', async ({ app, page }) => {
  await app.tapButtons(/^URL/);
  await app.selectOption('Decode');
  await app.getField('Text').fill('100%');

  await expect(page.getByRole('alert')).toContainText('%');
  await expect(app.getButton('Copy')).toBeDisabled();
});

test('Base64 converts and copies a megabyte whole', async ({ app }) => {
  const text = 'Grüße '.repeat(170_000);
  await app.tapButtons(/^Base64/);
  await app.pasteText(text);
  await app.tapButtons('Copy');
  await expect(app.getText('Copied')).toBeVisible();

  expect(
    Buffer.from(await app.readClipboard(), 'base64').equals(Buffer.from(text)),
  ).toBe(true);
});

test('text over the limit is rejected and the previous text is kept', async ({
  app,
}) => {
  await app.tapButtons(/^Base64/);
  await app.getField('Text').fill('kept');
  await app.pasteText('x'.repeat(2_000_001));

  await expect(
    app.getText(/over the limit of 2,000,000 characters/),
  ).toBeVisible();
  await expect(app.getField('Text')).toHaveValue('kept');
});

test.describe('web browser', () => {
  const server = createServer(({ url }, response) => {
    response.setHeader('Content-Type', 'text/html');
    response.end(`<h1>Path ${url}</h1><a href="/next">Next</a>`);
  });
  const getOrigin = () => `http://127.0.0.1:${server.address().port}`;
  const getHeading = (page) => page.frameLocator('iframe').getByRole('heading');

  async function openAddress(app, address) {
    await app.tapButtons(/^Web browser/);
    await app.getField('Web address').fill(address);
    await app.tapButtons('Go');
  }

  test.beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  test.afterAll(() => server.close());

  test('it returns to the previous page', async ({ app, page }) => {
    await openAddress(app, `${getOrigin()}/first`);
    await page.frameLocator('iframe').getByRole('link').click();
    await expect(getHeading(page)).toHaveText('Path /next');
    await app.tapButtons('Previous page');

    await expect(getHeading(page)).toHaveText('Path /first');
  });

  test('an address without a scheme means https, which this server fails', async ({
    app,
  }) => {
    await openAddress(app, getOrigin().replace('http://', ''));

    await expect(app.getField('Web address')).toHaveValue(/^https:/);
    await expect(app.getText("You're offline")).toBeVisible();
    await expect(app.getText(/could not be reached/)).toBeVisible();
  });

  test('offline, it says so and loads on retry', async ({
    app,
    context,
    page,
  }) => {
    await context.setOffline(true);
    await openAddress(app, `${getOrigin()}/first`);
    await expect(app.getText("You're offline")).toBeVisible();

    await context.setOffline(false);
    await app.tapButtons('Try again');

    await expect(getHeading(page)).toHaveText('Path /first');
  });

  test('another scheme is rejected', async ({ app, page }) => {
    await openAddress(app, 'tel:555');

    await expect(app.getText(/Only http and https/)).toBeVisible();
    await expect(page.locator('iframe')).toHaveCount(0);
  });
});
