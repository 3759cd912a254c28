import { createServices } from '../../src/services/create-services';
import { SETTINGS_PACKAGE } from '../stand-ins/accessibility/windows';
import { createManualClock } from '../stand-ins/clock';
import { createSimulatedDevice } from '../stand-ins/simulated-device';
import { createProtectedApp, type TestApp } from './test-app';

export const PIN = '2580';
export const WRONG_PIN = '1111';
export const CALCULATOR = 'test.parapet.calculator';
export const NOTES = 'test.parapet.notes';

export interface ParentalApp extends TestApp {
  recoveryCode: string;
}

/** A protected app with a few installed apps and the rights that parental control needs. */
export async function createFamilyApp(): Promise<TestApp> {
  const app = await createProtectedApp();
  const { apps, permissions } = app.device;
  permissions.setStatus('accessibility', 'granted');
  permissions.setStatus('deviceAdmin', 'granted');
  apps.installApp({ packageName: NOTES, label: 'Notes' });
  apps.installApp({ packageName: CALCULATOR, label: 'Calculator', isSystem: true });
  apps.installApp({ packageName: SETTINGS_PACKAGE, label: 'Settings', isSystem: true });
  return app;
}

/** Leaves Parapet and returns to it, which ends the access that a PIN granted. */
export function handOverDevice({ device }: TestApp) {
  device.lifecycle.setForeground(false);
  device.lifecycle.setForeground(true);
}

/** Sets `PIN`, locks Calculator, and hands the device to the child. */
export async function turnOnParentalControl(app: TestApp): Promise<ParentalApp> {
  const recoveryCode = await app.services.parentalControl.turnOn(PIN);
  await app.services.parentalControl.setAppLocked(CALCULATOR, true);
  handOverDevice(app);
  return Object.assign(app, { recoveryCode });
}

export async function createParentalApp(): Promise<ParentalApp> {
  return turnOnParentalControl(await createFamilyApp());
}

/** Enters `pin` in Calculator's prompt. */
export function tryPin({ services }: TestApp, pin: string) {
  return services.parentalControl.unlockApp(CALCULATOR, pin);
}

/** Stands in for an open screen that answers each prompt with `pin`, or cancels it. Returns the prompt counter. */
export function answerPrompts({ services }: TestApp, pin: string | null) {
  const { pinRequests } = services.parentalControl;
  const counter = { promptCount: 0 };

  async function answerPrompt() {
    counter.promptCount += 1;
    // The user also cancels after a failed write.
    const result = pin === null ? null : await pinRequests.submitPin(pin).catch(() => null);
    if (result?.type !== 'correct') {
      pinRequests.cancelRequest();
    }
  }

  pinRequests.addHost('test');
  pinRequests.promptingHostId.subscribe((hostId) => {
    if (hostId !== null) {
      void answerPrompt();
    }
  });
  return counter;
}

/** Switches the device off and on, with its date set to `wallTime`. Replaces `app.device` and `app.services`. */
export async function rebootDevice(app: TestApp, wallTime = app.device.clock.getWallTime() + 1) {
  const state = app.device.getState();
  app.device.restart();
  const clock = createManualClock(wallTime);
  app.device = await createSimulatedDevice({ http: app.api, clock, state });
  app.services = createServices(app.device);
  await app.services.start();
}
