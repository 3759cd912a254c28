import { act, screen } from '@testing-library/react-native';

import { LOCKER_LABEL, startTestLocker } from '../../../dev/stand-ins/locker/test-locker';
import { createFamilyApp, createParentalApp, NOTES } from '../../../dev/testing/parental-app';
import { pressButtons, renderApp } from '../../../dev/testing/render-app';
import { renderOverlay } from '../../../dev/testing/render-overlay';
import { pressHome } from '../../../dev/testing/unlock-assistant';

async function openFromBanner(app) {
  renderOverlay(app);
  await act(async () => {
    app.device.lockerMonitor.pressBanner();
    await app.device.clock.advance(0);
  });
}

it('names the locker with its install time and the evidence', async () => {
  const app = await createFamilyApp();
  startTestLocker(app.device, 'overlay');
  await pressHome(app);

  renderOverlay(app);

  expect(await screen.findByText(LOCKER_LABEL)).toBeOnTheScreen();
  expect(screen.getByText(/^Installed: Today/)).toBeOnTheScreen();
  expect(screen.getByText('Covers the screen, even after you press Home')).toBeOnTheScreen();
});

it('removes an app that the user picks from the list', async () => {
  const app = await createFamilyApp();
  await openFromBanner(app);

  await pressButtons(/Notes/, 'Remove app');

  expect(app.device.apps.uninstallRequests).toEqual([NOTES]);
});

it('asks a child for the PIN before it explains Safe Mode', async () => {
  await openFromBanner(await createParentalApp());

  await pressButtons('If nothing else works');

  expect(await screen.findByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  expect(screen.queryByText('Last resort: Safe Mode')).toBeNull();
});

it('withdraws trust in Settings', async () => {
  const app = await createFamilyApp();
  await app.services.unlockAssistant.trustApp(await app.device.apps.findApp(NOTES));
  await renderApp(app);

  await pressButtons('Settings', /^Unlock Assistant/, 'Stop trusting Notes');

  expect(await screen.findByText('No trusted apps')).toBeOnTheScreen();
});
