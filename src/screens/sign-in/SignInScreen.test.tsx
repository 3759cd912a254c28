import { act, screen } from '@testing-library/react-native';

import { TEST_EMAIL } from '../../../dev/stand-ins/test-login';
import { fillField, pressButtons, renderApp } from '../../../dev/testing/render-app';
import { createFreshApp, createProtectedApp } from '../../../dev/testing/test-app';

async function openSignIn() {
  const app = await createFreshApp();
  app.device.permissions.setStatus('storage', 'granted');
  await app.services.permissions.completeOnboarding();
  await renderApp(app);
  await pressButtons('Sign in');
  return app;
}

async function submitEmail(email = TEST_EMAIL) {
  await fillField('E-mail address', email);
  await pressButtons('Send code');
}

async function submitCode(code) {
  await fillField('Code from the e-mail', code);
  await pressButtons('Sign in');
}

it('accepts a pasted address and code with spaces, and reaches a protected Home', async () => {
  const { api } = await openSignIn();

  await submitEmail(` ${TEST_EMAIL.toUpperCase()} `);
  await submitCode(api.getLatestCode(TEST_EMAIL).replace(/^\d{3}/, ' $& '));

  expect(await screen.findByText('Protected')).toBeOnTheScreen();
});

it('keeps an invalid address and shows an example', async () => {
  const { api } = await openSignIn();

  await submitEmail('owner@parapet');

  expect(screen.getByRole('alert')).toHaveTextContent(/like name@example.com/);
  expect(screen.getByDisplayValue('owner@parapet')).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

it.each([
  ['offline', /no connection/],
  ['server_error', /server has a problem/],
])('names the failure %s', async (failure, expectedMessage) => {
  const { api } = await openSignIn();
  api.setFailure(failure);

  await submitEmail();

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('says that a code is wrong', async () => {
  const { api } = await openSignIn();
  await submitEmail();

  await submitCode(api.getLatestCode(TEST_EMAIL) === '111111' ? '222222' : '111111');

  expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
});

it('sends a new code on request', async () => {
  const { api } = await openSignIn();
  await submitEmail();

  await pressButtons('Send a new code');

  expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
  expect(api.listMail()).toHaveLength(2);
});

it('signs in after a device is removed from a full account', async () => {
  const { api } = await openSignIn();
  api.setDeviceLimitForced(true);
  await submitEmail();
  await submitCode(api.getLatestCode(TEST_EMAIL));

  await pressButtons('Remove Pixel 9', 'Remove device');

  expect(await screen.findByText('Protected')).toBeOnTheScreen();
});

it('leads to Home on "Not now"', async () => {
  await openSignIn();

  await pressButtons('Not now');

  expect(await screen.findByText('Database outdated')).toBeOnTheScreen();
});

it('opens with the address filled in when the server refuses the session', async () => {
  const app = await createProtectedApp();
  await renderApp(app);
  app.api.revokeSessions();

  await act(() => app.services.updater.checkForUpdate());

  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(TEST_EMAIL)).toBeOnTheScreen();
});
