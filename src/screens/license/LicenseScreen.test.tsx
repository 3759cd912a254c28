import { screen } from '@testing-library/react-native';

import { runScenario } from '../../../dev/preview/scenarios';
import { fillField, pressButtons, renderApp } from '../../../dev/testing/render-app';
import { createFreshApp } from '../../../dev/testing/test-app';

async function openHome(scenario) {
  const app = await createFreshApp();
  await runScenario(scenario, app);
  await renderApp(app);
  return app;
}

async function openLicense(scenario) {
  const app = await openHome(scenario);
  await pressButtons('Account and license');
  return app;
}

async function submitKey(key) {
  await pressButtons('Enter a desktop key');
  await fillField('Desktop key', key);
  await pressButtons('Activate license');
}

it('buys a license', async () => {
  await openLicense('trial-ended');

  await pressButtons('Buy for $29.99');

  expect(await screen.findByText('Lifetime license')).toBeOnTheScreen();
});

it('says that a payment failed', async () => {
  await openLicense('license-purchase-fails');

  await pressButtons('Buy for $29.99');

  expect(await screen.findByRole('alert')).toHaveTextContent(/store could not complete/);
});

it('says that there is no purchase to restore', async () => {
  await openLicense('trial-ending');

  await pressButtons('Restore purchase');

  expect(await screen.findByText(/has no Parapet purchase/)).toBeOnTheScreen();
});

it('does not offer a second payment while the first is pending', async () => {
  const { api } = await openLicense('trial-ending');
  api.setFailure('offline');

  await pressButtons('Buy for $29.99');

  expect(await screen.findByText('Your purchase is safe')).toBeOnTheScreen();
  expect(screen.queryByText(/^Buy/)).toBeNull();
});

it('activates a key typed in lower case when there is no store', async () => {
  const { api } = await openLicense('license-no-store');

  await submitKey(api.createDesktopKey().toLowerCase());

  expect(await screen.findByText('Lifetime license')).toBeOnTheScreen();
});

it('keeps a refused key in the field', async () => {
  await openLicense('license-no-store');

  await submitKey('AAAAA-AAAAA-AAAAA-AAAAA');

  expect(await screen.findByRole('alert')).toHaveTextContent(/not valid/);
  expect(screen.getByDisplayValue('AAAAA-AAAAA-AAAAA-AAAAA')).toBeOnTheScreen();
});

it('removes another device', async () => {
  await openLicense('license-active');

  await pressButtons('Remove Living room TV', 'Remove device');

  expect(await screen.findByText('Devices · 2 of 5')).toBeOnTheScreen();
});

it('resumes after the grace period with "Check now"', async () => {
  const { api } = await openLicense('license-unverified');
  await screen.findByText('Devices could not be loaded');
  api.setFailure(null);

  await pressButtons('Check now');

  expect(await screen.findByText('Lifetime license')).toBeOnTheScreen();
});

it.each([
  ['Sign out', 'Sign out now', 'Signed out'],
  ['Delete account', 'Delete permanently', 'Account deleted'],
])('"%s" asks first and returns to Home', async (label, confirmLabel, expectedMessage) => {
  await openLicense('license-active');

  await pressButtons(label, confirmLabel);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it.each([
  ['trial-ending', /trial ends in 3 days/],
  ['trial-ended', /has no license/],
  ['license-revoked', /was revoked/],
  ['license-unverified', /30 days without a license check/],
])('Home explains the state %s', async (scenario, expectedText) => {
  await openHome(scenario);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
