import { test } from './camera';

test('statistics', async ({ camera, page }) => {
  await camera.openScenario('statistics');
  await camera.pressButtons(/^Statistics/);
  await camera.capturePhone('statistics--week', 'Scans by day');
  await camera.captureTablet('statistics--week');
  await page.getByRole('radio', { name: '30 days' }).click();
  await camera.capturePhone('statistics--month', 'Scans by day');
});

test('statistics without activity', async ({ camera }) => {
  await camera.openScenario('no-database');
  await camera.pressButtons(/^Statistics/);
  await camera.capturePhone('statistics--empty', 'Scans by day');
});
