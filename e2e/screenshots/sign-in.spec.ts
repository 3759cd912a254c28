import { TEST_EMAIL } from '../../dev/stand-ins/test-login';
import { expect, test } from './camera';

test('e-mail and code', async ({ camera, page }) => {
  await camera.openScenario('signed-out');
  await camera.pressButtons('Sign in');
  await camera.capturePhone('sign-in--email', 'Sign in to get threat updates');
  await page.getByLabel('E-mail address').fill('owner@parapet');
  await camera.pressButtons('Send code');
  await camera.capturePhone('sign-in--invalid-email', 'Enter an address like');
  await page.getByLabel('E-mail address').fill(TEST_EMAIL);
  await camera.pressButtons('Send code');
  await camera.capturePhone('sign-in--code', 'Check your e-mail');
  await page.getByLabel('Code from the e-mail').fill('000 000');
  await camera.pressButtons('Sign in');
  await camera.capturePhone('sign-in--wrong-code', 'That code is wrong');
});

test('expired session', async ({ camera }) => {
  await camera.openScenario('session-expired');
  await camera.capturePhone('sign-in--expired', 'Sign in again');
});

// Only the panel shows the code, so this captures the app's frame beside it.
test('device limit', async ({ app, camera, email, page, panel }) => {
  await page.goto('/?scenario=device-limit');
  await app.getByRole('button', { name: 'Sign in' }).click();
  await app.getByLabel('E-mail address').fill(email);
  await app.getByRole('button', { name: 'Send code' }).click();
  await app.getByLabel('Code from the e-mail').fill(await panel.readSignInCode(email));
  await app.getByRole('button', { name: 'Sign in' }).click();
  await expect(app.getByText('Device limit reached')).toBeVisible();
  for (const colorScheme of ['light', 'dark'] as const) {
    await camera.writeImage('sign-in--device-limit--phone', colorScheme, app.owner());
  }
});
