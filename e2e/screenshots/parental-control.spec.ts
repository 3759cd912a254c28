import { expect, test } from './camera';

const PIN_KEYS = ['2', '5', '8', '0', 'OK'];
const WRONG_KEYS = ['1', '1', '1', '1', 'OK'];

test('parental control setup', async ({ camera }) => {
  await camera.openScenario('protected');
  await camera.pressButtons(/^Parental control/);
  await camera.capturePhone('parental-control--off', 'The PIN protects');
  await camera.pressButtons('Set PIN', '2', '5');
  await camera.capturePhone('set-pin--first', 'Choose a PIN');
  await camera.pressButtons('8', '0', 'OK', ...PIN_KEYS);
  await camera.capturePhone('set-pin--recovery-code', 'Write down your recovery code');
  await camera.pressButtons('I wrote it down');
  await camera.capturePhone('parental-control--on', 'No apps locked');
});

test('parental control settings', async ({ camera }) => {
  await camera.openScenario('parental-permissions-missing');
  await camera.pressButtons(/^Parental control/);
  await camera.capturePhone('pin-prompt--settings', 'Enter the PIN');
  await camera.pressButtons(...PIN_KEYS);
  await camera.capturePhone('parental-control--permissions-missing', 'Lock new apps');
  await camera.pressButtons(/^Locked apps/);
  await camera.capturePhone('locked-apps--items', 'Calculator');
});

test('PIN prompt', async ({ camera, page }) => {
  await camera.openScenario('app-locked');
  await camera.pressButtons(...WRONG_KEYS, '2', '5', '8');
  await camera.capturePhone('pin-prompt--wrong', '4 tries left');
  await camera.captureTablet('pin-prompt--wrong');
  await camera.pressButtons('1', 'OK', ...WRONG_KEYS, ...WRONG_KEYS, ...WRONG_KEYS);
  await camera.capturePhone('pin-prompt--locked-out', 'Too many tries');
  await camera.pressButtons('Forgot PIN?');
  await camera.capturePhone('forgot-pin--choice', 'Get a code by e-mail');
  await camera.pressButtons(/^Use the recovery code/, 'Continue');
  await camera.capturePhone('forgot-pin--recovery-code', 'The code has 16');
  await camera.pressButtons('Back', /^Get a code by e-mail/);
  await camera.capturePhone('forgot-pin--email', 'Reset by e-mail');

  await camera.openScenario('app-locked', 'tv');
  await expect(page.getByText('Calculator is locked')).toBeVisible();
  await camera.writeImage('pin-prompt--empty--tv', 'dark');
});

test('parental control notices', async ({ camera }) => {
  await camera.openScenario('pin-reset-pending');
  await camera.capturePhone('home--pin-reset-pending', 'A PIN reset was requested');
  await camera.openScenario('overlay-failed');
  await camera.capturePhone('native-cover--settings', 'Settings are locked');
});
