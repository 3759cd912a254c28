import { expect, test } from './camera';

test('removal', async ({ camera }) => {
  await camera.openScenario('locker-detected');
  await camera.capturePhone('unlock-assistant--locker', 'I trust this app');
  await camera.captureTablet('unlock-assistant--locker');
  await camera.pressButtons('If nothing else works');
  await camera.capturePhone('unlock-assistant--safe-mode', 'Last resort: Safe Mode');
  await camera.pressButtons('Back', 'Remove app', 'OK');
  await camera.capturePhone('unlock-assistant--removed', 'The app is gone');
  await camera.openScenario('locker-admin');
  await camera.capturePhone('unlock-assistant--admin', 'Open administrator settings');
  await camera.openScenario('locker-removal-failed');
  await camera.capturePhone('unlock-assistant--failed', 'The app is still installed');
});

test('banner and list', async ({ camera, page }) => {
  await camera.openScenario('unlock-gesture');
  await expect(page.getByText('Screen locked by an app?')).toBeVisible();
  await camera.writeImage('unlock-assistant--banner--phone', 'light');
  await camera.pressButtons(/^Screen locked/);
  await camera.capturePhone('unlock-assistant--list', 'Apps to check');
  await camera.pressButtons(/Flashlight/);
  await camera.capturePhone('unlock-assistant--picked', 'Remove app');
});

test('guide', async ({ camera }) => {
  await camera.openScenario('no-permission');
  await camera.pressButtons('Settings', /^Unlock Assistant/);
  await camera.capturePhone('unlock-guide--no-permission', 'It opens by itself');
});

test('TV', async ({ camera, page }) => {
  for (const scenario of ['locker-detected', 'locker-admin', 'unlock-gesture']) {
    await camera.openScenario(scenario, 'tv');
    await expect(page.getByText(/^Installed: /).first()).toBeVisible();
    await camera.writeImage(`unlock-assistant--${scenario}--tv`, 'dark');
  }
});
