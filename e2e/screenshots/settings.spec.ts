import { test } from './camera';

test('settings and exclusions', async ({ camera }) => {
  await camera.openScenario('excluded');
  await camera.pressButtons('Settings');
  await camera.capturePhone('settings--signed-in', 'Update now');
  await camera.captureTablet('settings--signed-in');
  await camera.pressButtons(/^Exclusions/);
  await camera.capturePhone('exclusions--items', 'it is checked again');
});

test('missing permissions and no exclusions', async ({ camera }) => {
  await camera.openScenario('no-permission');
  await camera.pressButtons('Settings');
  await camera.capturePhone('settings--no-permission', 'Turn on');
  await camera.pressButtons(/^Exclusions/);
  await camera.capturePhone('exclusions--empty', 'No exclusions');
});

test('the lower sections and Clear logs', async ({ camera, page }) => {
  await camera.openScenario('protected');
  await camera.pressButtons('Settings');
  await page.getByRole('heading', { name: 'About' }).scrollIntoViewIfNeeded();
  await camera.capturePhone('settings--end', 'Appearance');
  await camera.pressButtons(/^Clear logs/);
  await camera.capturePhone('settings--clear-logs', 'Clear all logs?');
});

test('the schedule', async ({ camera, page }) => {
  await camera.openScenario('scheduled');
  await camera.pressButtons('Settings', /^Scheduled scan/);
  await camera.capturePhone('schedule--weekly', 'Only while charging');
  await camera.pressButtons(/^Time/);
  await camera.capturePhone('schedule--time', 'Start at');
  await camera.pressButtons('Cancel');
  await page.getByRole('radio', { name: 'Off' }).click();
  await camera.capturePhone('schedule--off', 'No scan is scheduled');
});

test('a new exclusion', async ({ camera, page }) => {
  await camera.openScenario('protected');
  await camera.pressButtons('Settings', /^Exclusions/, 'Add exclusion');
  await camera.capturePhone('add-exclusion--empty', 'On this device');
  await page.getByLabel('File or folder').fill('Down');
  await camera.pressButtons('Exclude');
  await camera.capturePhone('add-exclusion--invalid', 'no such file');
});

test('a stopped service', async ({ camera }) => {
  await camera.openScenario('service-stopped');
  await camera.capturePhone('home--service-stopped', 'Android has stopped');
  await camera.pressButtons('Settings');
  await camera.capturePhone('settings--service-stopped', 'Not running');
});
