import { SETTINGS_PACKAGE } from '../../stand-ins/accessibility/windows';
import { TEST_EMAIL } from '../../stand-ins/test-login';
import { combineSteps, type Scenario, type ScenarioContext } from './scenario';
import { setUpDevice, TEST_PIN } from './steps';

const CALCULATOR_PACKAGE = 'test.parapet.calculator';

async function turnOn({ device, services }: ScenarioContext): Promise<void> {
  await services.parentalControl.turnOn(TEST_PIN);
  for (const packageName of [CALCULATOR_PACKAGE, 'test.parapet.puzzle']) {
    await services.parentalControl.setAppLocked(packageName, true);
  }
  // Leaving the app ends the access that setting the PIN granted.
  device.screen.pressHome();
  device.screen.pressRecents();
}

const lockApps = combineSteps(setUpDevice, turnOn);

/** The PIN is `TEST_PIN` in each. */
export const parentalControlScenarios: Record<string, Scenario> = {
  'parental-on': lockApps,
  'parental-permissions-missing': combineSteps(lockApps, async ({ device }) => {
    device.permissions.setStatus('accessibility', 'denied');
    device.permissions.setStatus('deviceAdmin', 'denied');
  }),
  'app-locked': combineSteps(lockApps, async ({ device }) =>
    device.screen.openApp(CALCULATOR_PACKAGE),
  ),
  'overlay-failed': combineSteps(lockApps, async ({ device }) => {
    device.overlay.setActivityFailure(true);
    device.screen.openApp(SETTINGS_PACKAGE);
  }),
  'pin-reset-pending': combineSteps(lockApps, async ({ api, services }) => {
    const { recovery } = services.parentalControl;
    await recovery.requestEmailCode();
    const scheduleReset = await recovery.verifyEmailCode(api.getLatestCode(TEST_EMAIL));
    await scheduleReset('1111');
  }),
};
