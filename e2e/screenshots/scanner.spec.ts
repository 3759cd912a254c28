import { test } from './camera';

test('scanner and file browser', async ({ camera, page }) => {
  await camera.openScenario('at-risk');
  await camera.pressButtons(/^Scanner/);
  await camera.capturePhone('scanner--history', '1 threat');
  await camera.captureTablet('scanner--history');
  await camera.pressButtons(/^Custom scan/);
  await camera.capturePhone('file-browser--volumes', 'Internal storage');
  await camera.pressButtons('Internal storage');
  await page.getByRole('checkbox', { name: 'Select Music' }).click();
  await camera.capturePhone('file-browser--directories', 'Scan 1 item');
  await camera.pressButtons('Download');
  await page.getByRole('checkbox', { name: /^Boarding pass/ }).click();
  await camera.capturePhone('file-browser--files', 'Scan 2 items');
});

test('without file access', async ({ camera }) => {
  await camera.openScenario('no-permission');
  await camera.pressButtons(/^Scanner/);
  await camera.capturePhone('scanner--no-permission', 'Full scan');
  await camera.pressButtons(/^Quick scan/);
  await camera.capturePhone('scan-result--apps-only', 'Only apps were checked');
  await camera.pressButtons('Done', /^Full scan/);
  await camera.capturePhone('scan-result--failed', 'Storage could not be read');
  await camera.pressButtons('Done', /^Custom scan/);
  await camera.capturePhone('file-browser--no-permission', 'Pick from another app');
});

test('progress and cancellation', async ({ camera }) => {
  await camera.openScenario('scanning');
  // Not "View scan": real-time protection finds the threat first, and that button becomes "Review threats".
  await camera.pressButtons(/^Quick scan in progress/);
  await camera.capturePhone('scan--running', '1 threat');
  await camera.pressButtons('Cancel');
  await camera.capturePhone('scan-result--cancelled', 'Scan cancelled');
});

test('clean result with skipped files', async ({ camera }) => {
  await camera.openScenario('skipped-files');
  await camera.pressButtons('Quick scan');
  await camera.capturePhone('scan-result--clean', 'No threats found');
  await camera.pressButtons(/could not be checked/);
  await camera.capturePhone('skipped-files--list', 'Could not be read');
});

test('result without a database', async ({ camera }) => {
  await camera.openScenario('no-database');
  await camera.pressButtons(/^Scanner/, /^Quick scan/);
  await camera.capturePhone('scan-result--no-database', 'No threat database');
});

test('paused scan', async ({ camera }) => {
  await camera.openScenario('scan-paused');
  await camera.pressButtons(/^Scanner/, /battery is low/);
  await camera.capturePhone('scan--paused', 'Cancel');
});
