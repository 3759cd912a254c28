import type { FrameLocator } from '@playwright/test';

import type { AppScreens } from './support/app-screens';
import type { DevicePanel } from './support/device-panel';
import { expect, test } from './support/fixtures';

async function addSite(app: FrameLocator, screens: AppScreens, list: RegExp, host: string) {
  await screens.pressButton(list);
  await app.getByLabel('Site or link').fill(host);
  await screens.pressButton('Add');
  await expect(screens.getButton(`Remove ${host}`)).toBeVisible();
}

async function openApp(panel: DevicePanel, label: string) {
  await panel.selectOption('App', label);
  await panel.pressButton('Open app');
}

async function visitAddress(app: FrameLocator, address: string) {
  await app.getByLabel('Address bar').fill(address);
  await app.getByLabel('Address bar').press('Enter');
}

test.beforeEach(async ({ page, screens, email }) => {
  await page.goto('/');
  await screens.setUpDevice(email);
  await screens.pressButton(/^URL filter/);
});

test(
  'a site on the block list shows the Block Page, and Back leaves it',
  { tag: '@acceptance-05' },
  async ({ app, screens, panel }) => {
    await expect(app.getByRole('switch', { name: /Filter websites/ })).toBeChecked();
    await addSite(app, screens, /^Block list/, 'example-bad.test');
    await screens.pressButton('Back');

    await openApp(panel, 'Chrome');
    await visitAddress(app, 'news.test');
    await visitAddress(app, 'https://example-bad.test/page');

    await expect(screens.getText('Reason')).toBeVisible();
    await expect(screens.getText('example-bad.test')).toBeVisible();
    await expect(screens.getText('Block list')).toBeVisible();
    await expect(app.getByRole('region', { name: 'Native cover' })).toBeHidden();
    await screens.pressButton('Back');
    await expect(screens.getText('Welcome to news.test')).toBeVisible();

    await openApp(panel, 'Parapet');
    await screens.pressButton(/^Blocked visits/);
    await expect(screens.getText('example-bad.test')).toHaveCount(1);
  },
);

test(
  '"Allow list only" blocks shop.test and loads news.test',
  { tag: '@acceptance-06' },
  async ({ app, screens, panel }) => {
    await app.getByRole('switch', { name: /Allow list only/ }).click();
    await addSite(app, screens, /^Allow list/, 'news.test');
    await screens.pressButton('Back');

    await openApp(panel, 'Chrome');
    await visitAddress(app, 'shop.test');
    await expect(screens.getText('Not on the allow list')).toBeVisible();
    await panel.pressButton('Back');
    await visitAddress(app, 'news.test');
    await expect(screens.getText('Welcome to news.test')).toBeVisible();

    await openApp(panel, 'Parapet');
    await screens.pressButton(/^Blocked visits/);
    await expect(screens.getText(/^Not on the allow list/)).toHaveCount(1);
    await expect(screens.getText('shop.test')).toBeVisible();
  },
);

test('a swipe removes an entry, and Undo restores it', async ({ page, app, screens }) => {
  await addSite(app, screens, /^Block list/, 'example-bad.test');
  const row = await screens.getText('example-bad.test').boundingBox();
  const { x = 0, y = 0, width = 0 } = row ?? {};

  await page.mouse.move(x + width - 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + 10, { steps: 12 });
  await page.mouse.up();

  await expect(screens.getText('No blocked sites')).toBeVisible();
  await screens.pressButton('Undo');
  await expect(screens.getButton('Remove example-bad.test')).toBeVisible();
});
