import { test } from './camera';

test('quarantine', async ({ camera }) => {
  await camera.openScenario('quarantined');
  await camera.pressButtons(/^Quarantine/);
  await camera.capturePhone('quarantine--items', 'Delete permanently');
  await camera.pressButtons('Delete permanently');
  await camera.capturePhone('quarantine--delete', 'Delete this file?');
  await camera.pressButtons('Cancel', 'Restore');
  await camera.capturePhone('quarantine--empty', 'No quarantined items');
});
