import { test } from './camera';

test('onboarding steps', async ({ camera }) => {
  await camera.openScenario('fresh');
  await camera.capturePhone('onboarding--storage', 'Let Parapet check your files');
  await camera.captureTablet('onboarding--storage');
  await camera.pressButtons('Skip for now');
  await camera.capturePhone('onboarding--device-admin', 'Keep Parapet from being removed');
  await camera.pressButtons('Skip for now');
  await camera.capturePhone('onboarding--accessibility', 'Let Parapet see which app is open');
  await camera.pressButtons('Open settings', 'Don’t allow');
  await camera.capturePhone('onboarding--restricted', 'Is the switch grayed out?');
  await camera.pressButtons('Skip for now');
  await camera.capturePhone('onboarding--vpn', 'Decide which apps go online');
  await camera.pressButtons('Skip for now');
  await camera.capturePhone('onboarding--notifications', 'Hear about threats right away');
});
