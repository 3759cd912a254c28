import { test } from './camera';

test('500 apps', async ({ camera }) => {
  await camera.openScenario('many-apps');
  await camera.pressButtons(/^Firewall/);
  await camera.capturePhone('firewall--many-apps', /^Arcade/);
});

test('1,000 sites', async ({ camera }) => {
  await camera.openScenario('many-sites');
  await camera.pressButtons(/^URL filter/, /^Block list/);
  await camera.capturePhone('url-filter-list--full', '1,000 of 1,000 sites');
});

test('5,000 threats', async ({ camera }) => {
  await camera.openScenario('many-threats');
  await camera.pressButtons('Review threats');
  await camera.capturePhone('threats--many', /^5,000 need/);
});

test('50,000 log rows', async ({ camera, page }) => {
  await camera.openScenario('full-traffic-log');
  await camera.pressButtons(/^Firewall/, 'Traffic');
  await page.getByRole('radio', { name: 'History' }).click();
  await camera.capturePhone('firewall-traffic--full', 'cdn49999.example.test');
});
