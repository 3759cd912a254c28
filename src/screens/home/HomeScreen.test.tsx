import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { pressButtons, renderApp } from '../../../dev/testing/render-app';
import { getDatabaseImage } from '../../../dev/testing/storage-faults';
import { createProtectedApp, detectThreat, restartApp } from '../../../dev/testing/test-app';

async function createOutdatedApp() {
  const app = await createProtectedApp();
  app.api.setFailure('offline');
  app.device.clock.skipTime(4 * millisecondsInDay);
  await app.services.updater.checkForUpdate();
  return app;
}

it('turns from Protected to At risk when a threat is detected', async () => {
  const app = await createProtectedApp();
  await renderApp(app);
  await screen.findByText('Protected');

  await act(() => detectThreat(app));

  expect(await screen.findByText('At risk')).toBeOnTheScreen();
  expect(screen.getByText('1 threat is waiting for your decision.')).toBeOnTheScreen();
});

it('names the cause of a failed update', async () => {
  await renderApp(await createOutdatedApp());

  expect(await screen.findByText('Database outdated')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/no connection/);
});

it('turns outdated while it is open, after 72 hours without a check', async () => {
  const app = await createProtectedApp();
  await renderApp(app);
  await screen.findByText('Protected');
  app.api.setFailure('offline');

  await act(() => app.device.clock.advance(3 * millisecondsInDay + millisecondsInMinute));

  expect(await screen.findByText('Database outdated')).toBeOnTheScreen();
});

it('is protected again after "Update now"', async () => {
  const app = await createOutdatedApp();
  await renderApp(app);
  app.api.setFailure(null);

  await pressButtons('Update now');

  expect(await screen.findByText('Protected')).toBeOnTheScreen();
});

it('removes the permission notice once file access is granted', async () => {
  const app = await createProtectedApp();
  app.device.permissions.setStatus('storage', 'denied');
  await renderApp(app);

  await pressButtons('Allow file access');

  await waitFor(() => expect(screen.queryByText('Off – permission needed')).toBeNull());
});

it('reports settings that could not be read', async () => {
  const app = await createProtectedApp();
  await app.device.keyValueStore.setItem('scan-history', '{');
  await restartApp(app);

  await renderApp(app);

  expect(await screen.findByText('Some settings were reset')).toBeOnTheScreen();
});

it('reports a corrupt database until the notice is dismissed', async () => {
  const app = await createProtectedApp();
  getDatabaseImage(app).fill(7);
  await restartApp(app);
  await renderApp(app);
  await screen.findByText('Parapet’s records were damaged');

  await pressButtons('Got it');

  await waitFor(() => expect(screen.queryByText('Parapet’s records were damaged')).toBeNull());
});

it('shows the progress of a download', async () => {
  const app = await createProtectedApp();
  await renderApp(app);

  act(() => app.services.updater.state.setState({ phase: 'downloading', percent: 29 }, true));

  expect(await screen.findByText('Downloading · 29%')).toBeOnTheScreen();
});
