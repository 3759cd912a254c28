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
  /** `verify` gets the app and whether the change has resolved, both before and after a restart. */
  async function injectFault(change, verify, createApp = createParentalApp) {
    const writeCount = await injectFaultAtEachWrite(fault, {
      prepare: async () => ({ app: await createApp(), subject: { isResolved: false } }),
      async runOperation(app, outcome) {
        answerPrompts(app, PIN);
        await change(app.services.parentalControl, app);
        outcome.isResolved = true;
      },
      verifyBeforeRestart: verify.beforeRestart,
      verify: verify.afterRestart,
    });
    expect(writeCount).toBeGreaterThan(0);
  }

  async function expectEnforcedStatus({ device, services }) {
    const { isEnabled, lockedPackages, knownPackages } = await services.parentalControl.getStatus();
    expect(device.accessibility.readConfiguration(APP_LOCK_FEATURE)).toEqual(
      isEnabled ? expect.objectContaining({ lockedPackages, knownPackages }) : null,
    );
  }

  async function expectUsableLock(app) {
    await expectEnforcedStatus(app);
    if (await app.services.parentalControl.isEnabled()) {
      expect(await tryPin(app, PIN)).toEqual({ type: 'correct' });
    }
  }

  it.each([
    ['turning it on', (control) => control.turnOn(PIN), createFamilyApp],
    ['turning it off', (control) => control.turnOff(), createParentalApp],
    ['locking an app', (control) => control.setAppLocked(NOTES, true), createParentalApp],
  ])('of %s, native code enforces the shown status', (_name, change, createApp) =>
    injectFault(
      change,
      { beforeRestart: expectEnforcedStatus, afterRestart: expectUsableLock },
      createApp,
    ),
  );

  it('of a PIN change, the PIN is the new one only if the change succeeded', () =>
    injectFault((control) => control.changePin(NEW_PIN), {
      async afterRestart(app, { isResolved }) {
        expect(await tryPin(app, isResolved ? NEW_PIN : PIN)).toEqual({ type: 'correct' });
      },
    }));

  it('of a reset by recovery code, that code or the new PIN works', () =>
    injectFault(
      async ({ recovery }, { recoveryCode }) =>
        (await recovery.verifyRecoveryCode(parseRecoveryCode(recoveryCode)))(NEW_PIN),
      {
        async afterRestart(app) {
          const { recovery } = app.services.parentalControl;
          const [codeCheck] = await Promise.allSettled([
            recovery.verifyRecoveryCode(parseRecoveryCode(app.recoveryCode)),
          ]);
          const pinCheck = await tryPin(app, NEW_PIN);
          expect(codeCheck.status === 'fulfilled' || pinCheck.type === 'correct').toBe(true);
        },
      },
    ));

  it('of a wrong entry, the entry is counted if it was answered', () =>
    injectFault((control) => control.unlockApp(CALCULATOR, WRONG_PIN), {
      async afterRestart(app, { isResolved }) {
        expect((await tryPin(app, WRONG_PIN)).remainingAttemptCount).toBe(isResolved ? 3 : 4);
      },
    }));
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
