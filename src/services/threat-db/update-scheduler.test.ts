import { createFreshApp, createProtectedApp, signIn } from '../../../dev/testing/test-app';
import { CHECK_INTERVAL_MS, FIRST_RETRY_DELAY_MS } from './update-scheduler';

async function countChecksDuring({ api, device }, durationMs) {
  const requestCount = api.requests.length;
  await device.clock.advance(durationMs);
  return api.requests.length - requestCount;
}

it('downloads the database after sign-in', async () => {
  const app = await createFreshApp();

  await signIn(app);

  expect(app.services.updater.state.getState().phase).toBe('checking');
});

it('sends no request while signed out', async () => {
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
