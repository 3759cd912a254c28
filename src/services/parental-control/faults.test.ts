import { millisecondsInDay } from 'date-fns/constants';

import { OWN_PACKAGE, SETTINGS_PACKAGE } from '../../../dev/stand-ins/accessibility/windows';
import {
  answerPrompts,
  CALCULATOR,
  createFamilyApp,
  createParentalApp,
  NOTES,
  PIN,
  tryPin,
  WRONG_PIN,
} from '../../../dev/testing/parental-app';
import { setDiskFull } from '../../../dev/testing/storage-faults';
import { restartApp } from '../../../dev/testing/test-app';
import { injectFaultAtEachWrite, WRITE_FAULTS } from '../../../dev/testing/write-faults';
import { APP_LOCK_FEATURE } from '../../platform/app-lock';
import { RELOCK_DELAY_MS } from './lock-configuration';
import { ACCESS_TIMEOUT_MS } from './pin-requests';
import { LOCKOUT_MS } from './pin-store';
import { parseRecoveryCode } from './recovery-code';
import { SettingsLockedError } from './settings-guard';

const NEW_PIN = '7777';

const getPromptedPackage = ({ device }) => device.overlay.getCurrent()?.packageName ?? null;

describe.each(WRITE_FAULTS)('after a %s at any write', (fault) => {
  /** Returns the number of writes. A step of `verifySteps` gets the app and whether `change` has resolved. */
  function injectFault(change, verifySteps, createApp = createParentalApp) {
    return injectFaultAtEachWrite(fault, {
      prepare: async () => ({ app: await createApp(), subject: { isResolved: false } }),
      async runOperation(app, outcome) {
        answerPrompts(app, PIN);
        await change(app.services.parentalControl, app);
        outcome.isResolved = true;
      },
      ...verifySteps,
    });
  }

  async function expectEnforcedStatus({ device, services }) {
    const { isEnabled, lockedPackages } = await services.parentalControl.getStatus();
    const configuration = device.accessibility.readConfiguration(APP_LOCK_FEATURE);
    expect(configuration?.lockedPackages).toEqual(isEnabled ? lockedPackages : undefined);
  }

  it.each([
    ['turning it on', (control) => control.turnOn(PIN), createFamilyApp],
    ['turning it off', (control) => control.turnOff(), createParentalApp],
    ['locking an app', (control) => control.setAppLocked(NOTES, true), createParentalApp],
  ])('of %s, native code enforces the shown status', async (_name, change, createApp) => {
    async function verify(app) {
      await expectEnforcedStatus(app);
      const isEnabled = await app.services.parentalControl.isEnabled();
      expect(!isEnabled || (await tryPin(app, PIN)).type === 'correct').toBe(true);
    }

    const verifySteps = { verify, verifyBeforeRestart: expectEnforcedStatus };
    expect(await injectFault(change, verifySteps, createApp)).toBeGreaterThan(0);
  });

  it('of a PIN change, the PIN is the new one only if the change succeeded', async () => {
    const writeCount = await injectFault((control) => control.changePin(NEW_PIN), {
      async verify(app, { isResolved }) {
        expect(await tryPin(app, isResolved ? NEW_PIN : PIN)).toEqual({ type: 'correct' });
      },
    });

    expect(writeCount).toBeGreaterThan(0);
  });

  it('of a reset by recovery code, that code or the new PIN works', async () => {
    const verifyCode = ({ services, recoveryCode }) =>
      services.parentalControl.recovery.verifyRecoveryCode(parseRecoveryCode(recoveryCode));

    const writeCount = await injectFault(
      async (_control, app) => (await verifyCode(app))(NEW_PIN),
      {
        async verify(app) {
          const [codeCheck] = await Promise.allSettled([verifyCode(app)]);
          const pinCheck = await tryPin(app, NEW_PIN);
          expect(codeCheck.status === 'fulfilled' || pinCheck.type === 'correct').toBe(true);
        },
      },
    );

    expect(writeCount).toBeGreaterThan(0);
  });

  it('of a wrong entry, the entry is counted if it was answered', async () => {
    const writeCount = await injectFault((_control, app) => tryPin(app, WRONG_PIN), {
      async verify(app, { isResolved }) {
        expect((await tryPin(app, WRONG_PIN)).remainingAttemptCount).toBe(isResolved ? 3 : 4);
      },
    });

    expect(writeCount).toBeGreaterThan(0);
  });
});

it('locks apps when it starts on a full disk', async () => {
  const app = await createParentalApp();
  setDiskFull(app, true);
  await restartApp(app);

  app.device.screen.openApp(CALCULATOR);

  expect(getPromptedPackage(app)).toBe(CALCULATOR);
});

describe('when a permission is revoked and granted again', () => {
  let app;
  beforeEach(async () => {
    app = await createParentalApp();
    app.device.screen.openApp(CALCULATOR);
  });

  function cycleAccessibility() {
    app.device.permissions.setStatus('accessibility', 'denied');
    app.device.permissions.setStatus('accessibility', 'granted');
  }

  it('shows the prompt again that the revocation closed', () => {
    app.device.permissions.setStatus('accessibility', 'denied');
    expect(getPromptedPackage(app)).toBeNull();

    app.device.permissions.setStatus('accessibility', 'granted');

    expect(getPromptedPackage(app)).toBe(CALCULATOR);
  });

  it('locks an unlocked app again', async () => {
    await tryPin(app, PIN);

    cycleAccessibility();

    expect(getPromptedPackage(app)).toBe(CALCULATOR);
  });

  it('keeps a lockout', async () => {
    await Promise.all(Array.from({ length: 5 }, () => tryPin(app, WRONG_PIN)));

    cycleAccessibility();

    expect((await app.services.parentalControl.getPinTimers()).lockoutMs).toBe(LOCKOUT_MS);
  });

  it('applies a change that was made in between', async () => {
    app.device.permissions.setStatus('accessibility', 'denied');
    app.device.screen.openApp(OWN_PACKAGE);
    answerPrompts(app, PIN);
    await app.services.parentalControl.setAppLocked(NOTES, true);

    app.device.permissions.setStatus('accessibility', 'granted');
    app.device.screen.openApp(NOTES);

    expect(getPromptedPackage(app)).toBe(NOTES);
  });

  it("guards Parapet's settings without accessibility", async () => {
    app.device.permissions.setStatus('accessibility', 'denied');
    app.device.screen.openApp(OWN_PACKAGE);
    answerPrompts(app, null);

    await expect(app.services.logs.clearLogs()).rejects.toThrow(SettingsLockedError);
  });

  it.each(['deviceAdmin', 'notifications'])('locks apps and Settings without %s', (name) => {
    app.device.permissions.setStatus(name, 'denied');
    expect(getPromptedPackage(app)).toBe(CALCULATOR);

    app.device.screen.openApp(SETTINGS_PACKAGE);

    expect(getPromptedPackage(app)).toBe(SETTINGS_PACKAGE);
  });
});

describe('when the date is set back', () => {
  function skipTimeAndSetDateBack({ device: { clock } }, durationMs) {
    clock.setWallTime(clock.getWallTime() - millisecondsInDay);
    clock.skipTime(durationMs);
  }

  it('locks an unlocked app again on time', async () => {
    const app = await createParentalApp();
    app.device.screen.openApp(CALCULATOR);
    await tryPin(app, PIN);
    app.device.screen.pressHome();

    skipTimeAndSetDateBack(app, RELOCK_DELAY_MS);
    app.device.screen.openApp(CALCULATOR);

    expect(getPromptedPackage(app)).toBe(CALCULATOR);
  });

  it('ends the access to the settings on time', async () => {
    const app = await createParentalApp();
    const prompts = answerPrompts(app, PIN);
    await app.services.parentalControl.requirePin();

    skipTimeAndSetDateBack(app, ACCESS_TIMEOUT_MS);
    await app.services.parentalControl.requirePin();

    expect(prompts.promptCount).toBe(2);
  });
});
