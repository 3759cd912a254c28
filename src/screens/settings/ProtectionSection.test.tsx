import { act, fireEvent, screen } from '@testing-library/react-native';

import { deliverEvents, downloadThreat } from '../../../dev/testing/background';
import { pressButtons, renderApp } from '../../../dev/testing/render-app';
import {
  createProtectedApp,
  detectThreat,
  quarantineThreat,
  restartApp,
  THREAT_PATH,
} from '../../../dev/testing/test-app';

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function openApp(...buttonNames) {
  const app = await createProtectedApp();
  await renderApp(app);
  await pressButtons(...buttonNames);
  return app;
}

it('shows At risk while real-time protection is off, with a button that turns it on', async () => {
  await openApp('Settings');
  await pressControl('switch', /Real-time protection/);
  await pressButtons('Back');
  expect(await screen.findByText('Real-time protection is off.')).toBeOnTheScreen();

  await pressButtons('Turn on protection');

  expect(await screen.findByText('Protected')).toBeOnTheScreen();
});

it('keeps the switch on and says so when the change cannot be stored', async () => {
  const { device } = await openApp('Settings');
  device.keyValueStore.setWriteError(new Error('Write failed'));

  await pressControl('switch', /Real-time protection/);

  expect(await screen.findByRole('alert')).toHaveTextContent('That did not work. Try again.');
  expect(screen.getByRole('switch', { name: /Real-time protection/ })).toBeChecked();
});

it('offers the fix for a revoked permission', async () => {
  const app = await createProtectedApp();
  app.device.permissions.setStatus('storage', 'denied');
  await restartApp(app);
  await renderApp(app);
  await pressButtons('Settings');
  await screen.findByRole('switch', { name: /Off – permission needed/ });

  await pressButtons('Allow file access');

  expect(await screen.findByRole('switch', { name: /On\./ })).toBeOnTheScreen();
});

it('stores a weekly schedule', async () => {
  const { services } = await openApp('Settings', /Scheduled scan/);

  await pressControl('radio', 'Weekly');
  await pressControl('radio', 'Fri');
  await pressControl('radio', 'Full scan');
  await pressControl('switch', /Only while charging/);
  await pressButtons(/Time/);
  await pressControl('radio', '21');
  await pressControl('radio', ':30');
  await pressButtons('Save');

  expect(await screen.findByText('Full scan · Fridays at 21:30')).toBeOnTheScreen();
  expect(services.protection.settings.values.getState().schedule.requiresCharging).toBe(true);
});

it('keeps quarantine and pending threats on Clear logs', async () => {
  const app = await createProtectedApp();
  await quarantineThreat(app);
  await detectThreat(app, `${THREAT_PATH}.copy`);
  await renderApp(app);

  await pressButtons('Settings', /Clear logs/, 'Clear all logs');

  expect(await screen.findByText('Logs cleared')).toBeOnTheScreen();
  expect(await app.services.quarantine.listItems()).toHaveLength(1);
  expect(await app.services.detections.countPendingDetections()).toBe(1);
});

it('opens Threats from a notification that was pressed before the app started', async () => {
  const app = await createProtectedApp();
  await downloadThreat(app);
  await app.device.notifier.pressAction(app.device.notifier.showCalls[0].pressAction);

  await renderApp(app);

  expect(await screen.findByText('EICAR-Test-File')).toBeOnTheScreen();
});

it('starts a quick scan from the widget and shows its result', async () => {
  const app = await openApp();
  app.device.apps.installApp({ packageName: 'com.example.clean' });

  await act(() => app.device.notifier.pressAction(app.device.widget.readContent().button));
  await act(() => deliverEvents(app));

  expect(await screen.findByText('No threats found')).toBeOnTheScreen();
});
