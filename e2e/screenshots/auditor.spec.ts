import { test } from './camera';

test('auditor with issues', async ({ camera, page }) => {
  await camera.openScenario('audit-issues');
  await camera.pressButtons(/^Security auditor/);
  await camera.capturePhone('auditor--issues', 'Developer options are on');
  await camera.pressButtons('Ignore: Developer options are on', 'Ignore: File recovery is off');
  await page.getByText('Ignored', { exact: true }).scrollIntoViewIfNeeded();
  await camera.capturePhone('auditor--unverified', 'Cannot verify');
  await camera.pressButtons(/^App privacy/);
  await camera.capturePhone('app-privacy--apps', 'Text messages');
});

test('auditor without issues', async ({ camera }) => {
  await camera.openScenario('audit-clean');
  await camera.pressButtons(/^Security auditor/);
  await camera.capturePhone('auditor--empty', 'No issues found');
});
