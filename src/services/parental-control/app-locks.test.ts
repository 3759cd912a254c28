import {
  LAUNCHER_PACKAGE,
  OWN_PACKAGE,
  PHONE_PACKAGE,
  SETTINGS_PACKAGE,
  UNINSTALLER_PACKAGE,
} from '../../../dev/stand-ins/accessibility/windows';
import {
  answerPrompts,
  CALCULATOR,
  createParentalApp,
  NOTES,
  type ParentalApp,
  PIN,
  rebootDevice,
  WRONG_PIN,
} from '../../../dev/testing/parental-app';
import { restartApp } from '../../../dev/testing/test-app';
import { isAppLocked } from './app-locks';
import { SettingsLockedError } from './settings-guard';

const GAME = 'test.parapet.game';

let app: ParentalApp;

beforeEach(async () => {
  app = await createParentalApp();
});

const getPromptedPackage = () => app.device.overlay.getCurrent()?.packageName ?? null;
const listMaskedPackages = () =>
  app.device.appLock.readMaskedWindows().map(({ packageName }) => packageName);

function isPromptedOnOpening(packageName: string) {
  app.device.screen.openApp(packageName);
  return getPromptedPackage() === packageName;
}

async function unlockApp(packageName: string, pin = PIN) {
  app.device.screen.openApp(packageName);
  await app.services.parentalControl.unlockApp(packageName, pin);
}

async function changeAsParent(change: (control) => Promise<unknown>) {
  app.device.screen.openApp(OWN_PACKAGE);
  answerPrompts(app, PIN);
  await change(app.services.parentalControl);
}

describe('a locked app', () => {
  it('gets the prompt, unlike other apps, without starting a task', () => {
    const taskCount = app.device.backgroundTasks.startedNames.length;

    expect([NOTES, CALCULATOR].map(isPromptedOnOpening)).toEqual([false, true]);
    expect(app.device.backgroundTasks.startedNames).toHaveLength(taskCount);
  });

  it('opens with the PIN only', async () => {
    await unlockApp(CALCULATOR, WRONG_PIN);
    expect(getPromptedPackage()).toBe(CALCULATOR);

    await unlockApp(CALCULATOR);
    expect(getPromptedPackage()).toBeNull();
  });

  it.each(['pressBack', 'pressHome', 'pressRecents'])('stays locked after %s', (button) => {
    app.device.screen.openApp(CALCULATOR);

    app.device.screen[button]();

    const { windows } = app.device.accessibility.readSnapshot();
    expect(windows.map(({ packageName }) => packageName)).not.toContain(CALCULATOR);
    expect(isPromptedOnOpening(CALCULATOR)).toBe(true);
  });

  it.each(['split', 'floating'] as const)('is covered in a %s window', (mode) => {
    app.device.screen.openApp(CALCULATOR, { mode });
    expect(getPromptedPackage()).toBe(CALCULATOR);

    app.device.screen.openApp(NOTES, { mode: 'floating' });
    expect(listMaskedPackages()).toEqual([CALCULATOR]);
  });

  it('is masked in picture in picture, and prompts when the mask is pressed', () => {
    app.device.screen.openApp(CALCULATOR, { mode: 'picture_in_picture' });
    expect([getPromptedPackage(), listMaskedPackages()]).toEqual([null, [CALCULATOR]]);

    app.device.appLock.pressMask(CALCULATOR);
    expect(getPromptedPackage()).toBe(CALCULATOR);
  });

  it('stays under the native cover if the Activity fails, with a way out', async () => {
    app.device.overlay.setActivityFailure(true);
    app.device.screen.openApp(CALCULATOR);
    expect(app.device.overlay.isCoverShown()).toBe(true);

    await app.device.overlay.runCoverAction();

    expect(app.device.overlay.isCoverShown()).toBe(false);
    expect(app.device.screen.readStack()[0].packageName).toBe(LAUNCHER_PACKAGE);
  });

  it('is locked after a reboot', async () => {
    await rebootDevice(app);

    expect(isPromptedOnOpening(CALCULATOR)).toBe(true);
  });
});

describe('an unlocked app', () => {
  beforeEach(() => unlockApp(CALCULATOR));

  it('locks again at screen-off', () => {
    app.device.screen.setOn(false);
    app.device.screen.setOn(true);

    expect(getPromptedPackage()).toBe(CALCULATOR);
  });

  it.each([
    [9999, false],
    [10_000, true],
  ])('after %d ms away is locked: %s', async (absenceMs, isLocked) => {
    app.device.screen.pressHome();
    await app.device.clock.advance(absenceMs);

    expect(isPromptedOnOpening(CALCULATOR)).toBe(isLocked);
  });

  it('locks again when the process of Parapet ends', async () => {
    await restartApp(app);

    expect(getPromptedPackage()).toBe(CALCULATOR);
  });

  it('opens neither Android Settings nor the settings of Parapet', async () => {
    expect(isPromptedOnOpening(SETTINGS_PACKAGE)).toBe(true);
    await expect(app.services.logs.clearLogs()).rejects.toThrow(SettingsLockedError);
  });
});

describe('the choice of apps', () => {
  it('leaves out the phone app and Settings, and is sorted', async () => {
    app.device.apps.installApp({ packageName: PHONE_PACKAGE, label: 'Phone', isSystem: true });

    const apps = await app.services.parentalControl.listApps();

    expect(apps.map(({ label }) => label)).toEqual(['Calculator', 'Notes']);
  });

  it.each([OWN_PACKAGE, LAUNCHER_PACKAGE, PHONE_PACKAGE])('cannot lock %s', async (packageName) => {
    await changeAsParent((control) => control.setAppLocked(packageName, true));

    expect(isPromptedOnOpening(packageName)).toBe(false);
  });

  it('leaves a new app open by default', () => {
    app.device.apps.installApp({ packageName: GAME });

    expect(isPromptedOnOpening(GAME)).toBe(false);
  });

  describe('with new apps locked', () => {
    beforeEach(async () => {
      await changeAsParent((control) => control.setNewAppsLocked(true));
      app.device.apps.installApp({ packageName: GAME, installedAt: 0 });
    });

    it('locks a new app at once, whatever its install date says', async () => {
      const status = await app.services.parentalControl.getStatus();

      expect([NOTES, GAME].map(isPromptedOnOpening)).toEqual([false, true]);
      expect(isAppLocked(await app.device.apps.findApp(GAME), status)).toBe(true);
    });

    it('lets the parent allow it', async () => {
      await app.services.parentalControl.setAppLocked(GAME, false);

      expect(isPromptedOnOpening(GAME)).toBe(false);
    });

    it('keeps it locked when the option is turned off', async () => {
      await app.services.parentalControl.setNewAppsLocked(false);

      expect(isPromptedOnOpening(GAME)).toBe(true);
    });
  });
});

describe('Android Settings and the uninstaller', () => {
  const SYSTEM_PACKAGES = [SETTINGS_PACKAGE, UNINSTALLER_PACKAGE];

  it('need the PIN even without "Lock app settings"', async () => {
    await changeAsParent((control) => control.setSettingsLocked(false));

    expect(SYSTEM_PACKAGES.map(isPromptedOnOpening)).toEqual([true, true]);
  });

  it('explain Safe Mode only if the prompt fails', () => {
    app.device.screen.openApp(SETTINGS_PACKAGE);

    const { message, failureMessage } = app.device.overlay.getCurrent().cover;

    expect(message).not.toContain('Safe Mode');
    expect(failureMessage).toContain('Safe Mode');
  });

  it('open together with one PIN', async () => {
    await unlockApp(SETTINGS_PACKAGE);

    expect(SYSTEM_PACKAGES.map(isPromptedOnOpening)).toEqual([false, false]);
  });

  it('can be uncovered for an uninstall alone', async () => {
    await app.services.parentalControl.unlockSystemApps('uninstallers');

    expect(SYSTEM_PACKAGES.map(isPromptedOnOpening)).toEqual([true, false]);
  });

  it('are free once parental control is off', async () => {
    await changeAsParent((control) => control.turnOff());

    expect([...SYSTEM_PACKAGES, CALCULATOR].some(isPromptedOnOpening)).toBe(false);
    expect(app.device.accessibility.readConfiguration('app-lock')).toBeNull();
  });
});
