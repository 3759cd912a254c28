import { act, screen } from '@testing-library/react-native';

import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import { DOWNLOADS_PATH } from '../../../dev/stand-ins/paths';
import { pressButtons, renderApp } from '../../../dev/testing/render-app';
import {
  createFreshApp,
  createProtectedApp,
  detectThreat,
  THREAT_PATH,
} from '../../../dev/testing/test-app';

async function createAppWithFile() {
  const app = await createProtectedApp();
  app.device.files.writeFile(`${DOWNLOADS_PATH}/notes.txt`, 'notes');
  return app;
}

it('reports no threats after a complete scan', async () => {
  await renderApp(await createAppWithFile());

  await pressButtons('Quick scan');

  expect(await screen.findByText('No threats found')).toBeOnTheScreen();
});

it('shows the current path while it runs', async () => {
  const app = await createAppWithFile();
  app.device.files.setHashDelay(60_000);
  await renderApp(app);

  await pressButtons('Quick scan');
  await act(() => app.device.clock.advance(1000));

  expect(await screen.findByText('Download/notes.txt')).toBeOnTheScreen();
});

it('says why it is paused', async () => {
  const app = await createAppWithFile();
  app.device.files.setHashDelay(60_000);
  await renderApp(app);
  await pressButtons('Quick scan');

  act(() => app.services.scanner.pauseScan('low_battery'));

  expect(await screen.findByText('Paused – battery is low')).toBeOnTheScreen();
});

it('does not call a cancelled scan clean', async () => {
  const app = await createAppWithFile();
  app.device.files.setHashDelay(60_000);
  await renderApp(app);

  await pressButtons('Quick scan', 'Cancel');

  expect(await screen.findByText('Scan cancelled')).toBeOnTheScreen();
  expect(screen.queryByText(/no threats/i)).toBeNull();
});

it('does not call an apps-only scan clean', async () => {
  const app = await createAppWithFile();
  app.device.permissions.setStatus('storage', 'denied');
  await renderApp(app);

  await pressButtons(/Scanner/, /Quick scan/);

  expect(await screen.findByText('Only apps were checked')).toBeOnTheScreen();
  expect(screen.queryByText(/no threats/i)).toBeNull();
});

it('does not call a scan without a database clean', async () => {
  const app = await createFreshApp();
  await app.services.permissions.completeOnboarding();
  await renderApp(app);

  await pressButtons(/Scanner/, /Quick scan/);

  expect(await screen.findByText('No threat database')).toBeOnTheScreen();
  expect(screen.queryByText(/no threats/i)).toBeNull();
});

it('does not call a scan of no files clean', async () => {
  await renderApp(await createProtectedApp());

  await pressButtons('Quick scan');

  expect(await screen.findByText('Nothing was checked')).toBeOnTheScreen();
  expect(screen.queryByText(/no threats/i)).toBeNull();
});

it('offers file access, then another scan, after storage was unreadable', async () => {
  const app = await createAppWithFile();
  app.device.permissions.setStatus('storage', 'denied');
  await renderApp(app);
  await pressButtons(/Scanner/, /Full scan/);
  await screen.findByText('Storage could not be read');

  await pressButtons('Allow file access', 'Scan again');

  expect(await screen.findByText('No threats found')).toBeOnTheScreen();
});

it('lists a skipped file with its reason', async () => {
  const app = await createAppWithFile();
  app.device.files.writeFile(`${DOWNLOADS_PATH}/locked.bin`, 'locked');
  app.device.files.setPathError(`${DOWNLOADS_PATH}/locked.bin`, 'permission_denied');
  await renderApp(app);

  await pressButtons('Quick scan', /1 item could not be checked/);

  expect(await screen.findByText('Download/locked.bin')).toBeOnTheScreen();
  expect(screen.getByText('Could not be read')).toBeOnTheScreen();
});

it('keeps a quarantined threat in the result, with its outcome', async () => {
  const app = await createProtectedApp();
  app.device.files.writeFile(THREAT_PATH, createEicarBytes());
  await renderApp(app);

  await pressButtons('Quick scan');
  await screen.findByText('1 threat found');
  await pressButtons('Quarantine');

  expect(await screen.findByText('Quarantined')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Open quarantine' })).toBeOnTheScreen();
});

it('opens from the recent scans', async () => {
  const app = await createProtectedApp();
  await detectThreat(app);
  await renderApp(app);

  await pressButtons(/Scanner/, /1 threat/);

  expect(await screen.findByText('EICAR-Test-File')).toBeOnTheScreen();
});
