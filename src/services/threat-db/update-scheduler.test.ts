import { createClosedApp } from '../../../dev/testing/background';
import {
  createFreshApp,
  createProtectedApp,
  restartApp,
  signIn,
} from '../../../dev/testing/test-app';
import { CHECK_INTERVAL_MS, FIRST_RETRY_DELAY_MS } from './update-scheduler';

async function countChecksDuring({ device, services }, durationMs) {
  let checkCount = 0;
  services.updater.state.subscribe(({ phase }) => {
    checkCount += phase === 'checking' ? 1 : 0;
  });
  await device.clock.advance(durationMs);
  return checkCount;
}

async function createWifiOnlyAppOnMobileData() {
  const app = await createClosedApp();
  app.device.conditions.setFacts({ network: 'mobile' });
  await app.services.protection.settings.updateSettings({ isWifiOnly: true });
  return app;
}

it('downloads the database after sign-in', async () => {
  const app = await createFreshApp();

  await signIn(app);

  expect(app.services.updater.state.getState().phase).toBe('checking');
});

it('does not check while signed out', async () => {
  expect(await countChecksDuring(await createFreshApp(), CHECK_INTERVAL_MS)).toBe(0);
});

it('checks every 6 hours', async () => {
  expect(await countChecksDuring(await createProtectedApp(), 4 * CHECK_INTERVAL_MS)).toBe(4);
});

it('doubles the delay after each failure', async () => {
  const app = await createProtectedApp();
  app.api.setFailure('server_error');
  await app.services.updater.checkForUpdate();

  expect(await countChecksDuring(app, (1 + 2 + 4) * FIRST_RETRY_DELAY_MS)).toBe(3);
});

it('returns to the usual interval after a retry succeeds', async () => {
  const app = await createProtectedApp();
  app.api.setFailure('offline');
  await app.services.updater.checkForUpdate();
  app.api.setFailure(null);

  expect(await countChecksDuring(app, CHECK_INTERVAL_MS)).toBe(1);
});

it('keeps the interval across a restart in the background', async () => {
  const app = await createClosedApp();

  await restartApp(app);

  expect(await countChecksDuring(app, CHECK_INTERVAL_MS - 1000)).toBe(0);
  expect(await countChecksDuring(app, 1000)).toBe(1);
});

it('checks when the app is opened', async () => {
  const app = await createClosedApp();
  const checkCount = countChecksDuring(app, 0);

  app.device.lifecycle.setForeground(true);

  expect(await checkCount).toBe(1);
});

it('does not check on mobile data with "Wi-Fi only", even when the app is opened', async () => {
  const app = await createWifiOnlyAppOnMobileData();
  const checkCount = countChecksDuring(app, 2 * CHECK_INTERVAL_MS);

  app.device.lifecycle.setForeground(true);

  expect(await checkCount).toBe(0);
});

it('makes an overdue check when Wi-Fi returns', async () => {
  const app = await createWifiOnlyAppOnMobileData();
  await app.device.clock.advance(2 * CHECK_INTERVAL_MS);

  app.device.conditions.setFacts({ network: 'wifi' });

  expect(await countChecksDuring(app, 0)).toBe(1);
});
