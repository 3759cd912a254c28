import { test } from './camera';

const STATES = [
  ['trial', 'trial-ending', 'Living room TV'],
  ['active', 'license-active', 'Living room TV'],
  ['trial-ended', 'trial-ended', 'This device'],
  ['revoked', 'license-revoked', 'This device'],
  ['unverified', 'license-unverified', 'Devices could not be loaded'],
  ['pending', 'license-purchase-pending', 'Your purchase is safe'],
  ['no-store', 'license-no-store', 'This device'],
] as const;

for (const [state, scenario, text] of STATES) {
  test(`license ${state}`, async ({ camera }) => {
    await camera.openScenario(scenario);
    await camera.pressButtons('Account and license');
    await camera.capturePhone(`license--${state}`, text);
  });
}

test('failed payment and desktop key', async ({ camera, page }) => {
  await camera.openScenario('license-purchase-fails');
  await camera.pressButtons('Account and license', /^Buy for/);
  await camera.capturePhone('license--payment-failed', 'The store could not');
  await camera.pressButtons('Enter a desktop key');
  await camera.capturePhone('desktop-key--empty', 'Enter your desktop key');
  await page.getByLabel('Desktop key', { exact: true }).fill('7K3MQ-X9BDT-4WZ8H-2R6NC');
  await camera.pressButtons('Activate license');
  await camera.capturePhone('desktop-key--refused', 'That key is not valid');
});

test('account deletion', async ({ camera }) => {
  await camera.openScenario('license-active');
  await camera.pressButtons('Account and license');
  await camera.captureTablet('license--active');
  await camera.pressButtons('Delete account');
  await camera.capturePhone('license--delete-account', 'Delete your account?');
});

test('signed out', async ({ camera }) => {
  await camera.openScenario('signed-out');
  await camera.pressButtons('Account and license');
  await camera.capturePhone('license--signed-out', 'Sign in to see your license');
});

for (const [scenario, text] of [
  ['trial-ending', 'Your free trial ends'],
  ['trial-ended', 'has no license'],
  ['license-unverified', 'without a license check'],
] as const) {
  test(`Home with ${scenario}`, async ({ camera }) => {
    await camera.openScenario(scenario);
    await camera.capturePhone(`home--${scenario}`, text);
  });
}
