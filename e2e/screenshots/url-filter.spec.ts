import { test } from './camera';

test('overview, link check and history', async ({ camera, page }) => {
  await camera.openScenario('url-filter');
  await camera.pressButtons(/^URL filter/);
  await camera.capturePhone('url-filter--on', '1 site');
  await camera.captureTablet('url-filter--on');
  await page.getByText(/^Parapet filters/).scrollIntoViewIfNeeded();
  await camera.capturePhone('url-filter--categories', 'Not filtered');
  await camera.pressButtons(/^Blocked visits/);
  await camera.capturePhone('url-filter-history--items', 'example-bad.test');
  await camera.pressButtons('Back', /^Check a link/);
  await page.getByLabel('Site or link').fill('https://news.test@play.gambling.test/login');
  await camera.pressButtons('Check');
  await camera.capturePhone('url-filter-check--blocked', /is blocked$/);
});

test('list and import', async ({ camera, page }) => {
  await camera.openScenario('url-filter');
  await camera.pressButtons(/^URL filter/, /^Block list/);
  await camera.capturePhone('url-filter-list--items', 'example-bad.test');
  await page.getByLabel('Site or link').fill('school.test');
  await camera.pressButtons('Add');
  await camera.capturePhone('url-filter-list--move', 'Move to block list');
  await camera.pressButtons('Add many');
  await page
    .getByLabel('Sites, one on each line')
    .fill('0.0.0.0 ads.test\nco.uk\nschool.test\ncats');
  await camera.capturePhone('url-filter-import--text', 'Add sites');
  await camera.pressButtons('Add sites');
  await camera.capturePhone('url-filter-import--report', '1 site added');
});

test('missing permission and empty states', async ({ camera }) => {
  await camera.openScenario('no-permission');
  await camera.pressButtons(/^URL filter/);
  await camera.capturePhone('url-filter--no-permission', /cannot see or block/);
  await camera.pressButtons(/^Allow list/);
  await camera.capturePhone('url-filter-list--empty', 'No allowed sites');
  await camera.pressButtons('Back', /^Blocked visits/);
  await camera.capturePhone('url-filter-history--empty', 'No blocked visits');
});

test('no database', async ({ camera, page }) => {
  await camera.openScenario('no-database');
  await camera.pressButtons(/^URL filter/);
  await page.getByText('Gambling').scrollIntoViewIfNeeded();
  await camera.capturePhone('url-filter--no-database', 'Categories are not working');
});

test('Block Page', async ({ camera }) => {
  await camera.openScenario('blocked-site');
  await camera.capturePhone('block-page--malware', 'Reason');
  await camera.captureTablet('block-page--malware');
  await camera.openScenario('locked-browser');
  await camera.capturePhone('block-page--browser', 'This browser is locked');
});
