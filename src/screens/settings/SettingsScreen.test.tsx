import { screen } from '@testing-library/react-native';

import { TEST_EMAIL } from '../../../dev/stand-ins/test-login';
import { pressButtons, renderApp } from '../../../dev/testing/render-app';
import { createProtectedApp, hashText } from '../../../dev/testing/test-app';

async function openSettings() {
  const app = await createProtectedApp();
  await renderApp(app);
  await pressButtons('Settings');
  return app;
}

it('shows the address of the account', async () => {
  await openSettings();

  expect(await screen.findByText(TEST_EMAIL)).toBeOnTheScreen();
});

it('installs a new database version on "Update now"', async () => {
  const { api } = await openSettings();
  api.publishThreatDb({ upserts: { file_hashes: { [hashText('new')]: ['malware', 'Test.New'] } } });

  await pressButtons('Update now');

  expect(await screen.findByText('Version 2')).toBeOnTheScreen();
});

it('says so when a permission stays off', async () => {
  const { device } = await openSettings();
  device.permissions.setRequestHandler(() => false);

  await pressButtons('Turn on Notifications');

  expect(await screen.findByText('The permission is still off.')).toBeOnTheScreen();
});
