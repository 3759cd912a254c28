import { downloadThreat, listPendingPaths } from '../../../dev/testing/background';
import { setDiskFull } from '../../../dev/testing/storage-faults';
import { createProtectedApp, restartApp, THREAT_PATH } from '../../../dev/testing/test-app';
import { createStartup } from './startup';

it('runs the steps after a failed one, and repeats only that one', async () => {
  const first = jest.fn().mockRejectedValueOnce(new Error('Step failed'));
  const second = jest.fn();
  const startup = createStartup({ logError: jest.fn() }, { first, second });

  await Promise.all([startup.runSteps(), startup.runSteps()]);
  expect(startup.failedStepNames.getState()).toEqual(['first']);
  await startup.runSteps();
  await startup.runSteps();

  expect([first.mock.calls.length, second.mock.calls.length]).toEqual([2, 1]);
  expect(startup.failedStepNames.getState()).toEqual([]);
});

it('detects threats although reading the session fails', async () => {
  const app = await createProtectedApp();
  const { getItem } = app.device.keyValueStore;
  app.device.keyValueStore.getItem = (key) =>
    key === 'account' ? Promise.reject(new Error('Read failed')) : getItem(key);
  await restartApp(app);

  await downloadThreat(app);

  expect(app.services.failedStartupSteps.getState()).toEqual(['session']);
  expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
});

it('starts protection on a full disk, also with an interrupted scan and an unreadable document', async () => {
  const app = await createProtectedApp();
  const { items } = app.device.keyValueStore;
  await app.services.scanner.startScan({ type: 'quick' }).finished;
  items.set('scan-history', items.get('scan-history').replace('"completed"', '"running"'));
  items.set('settings', '{');
  setDiskFull(app, true);

  await restartApp(app);

  expect(app.services.failedStartupSteps.getState()).toEqual(['scanner']);
  expect(app.services.protection.realtimeState.getState()).toBe('running');
});
