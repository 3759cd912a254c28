import { test } from './camera';

test('scan result with threats', async ({ camera }) => {
  await camera.openScenario('several-threats');
  await camera.pressButtons(/^Scanner/, /4 threats/);
  await camera.capturePhone('scan-result--threats', '4 threats found');
  await camera.captureTablet('scan-result--threats');
  await camera.pressButtons(/^Details of Test.Banker/);
  await camera.capturePhone('scan-result--details', 'SHA-256');
  await camera.pressButtons('Close', 'Delete');
  await camera.capturePhone('scan-result--delete', 'Delete this file?');
  await camera.pressButtons('Cancel', 'Quarantine');
  await camera.capturePhone('scan-result--quarantined', 'Moved to quarantine');
});

test('pending threats', async ({ camera }) => {
  await camera.openScenario('deceptive-names');
  await camera.pressButtons('Review threats');
  await camera.capturePhone('threats--deceptive-names', '3 need your decision');
});

test('no pending threats', async ({ camera }) => {
  await camera.openScenario('at-risk');
  await camera.pressButtons('Review threats', 'Ignore');
  await camera.capturePhone('threats--empty', 'Nothing to review');
});

test('reasons, an archive member and a skipped archive', async ({ camera }) => {
  await camera.openScenario('suspicious-app');
  await camera.pressButtons(/^Scanner/, /2 threats/);
  await camera.capturePhone('scan-result--reasons', 'Why it looks suspicious');
  await camera.pressButtons(/^Details of (?!EICAR)/);
  await camera.capturePhone('scan-result--all-reasons', 'SHA-256');
  await camera.pressButtons('Close', /could not be checked/);
  await camera.capturePhone('skipped-files--archive', /protected by a password/);
});
