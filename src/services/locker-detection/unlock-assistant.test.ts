import {
  SETTINGS_PACKAGE,
  UNINSTALLER_PACKAGE,
} from '../../../dev/stand-ins/accessibility/windows';
import {
  LOCKER_LABEL,
  LOCKER_PACKAGE,
  setLockerAdmin,
  startTestLocker,
} from '../../../dev/stand-ins/locker/test-locker';
import {
  answerPrompts,
  createFamilyApp,
  createParentalApp,
  NOTES,
  PIN,
} from '../../../dev/testing/parental-app';
import { setDiskFull } from '../../../dev/testing/storage-faults';
import { restartApp } from '../../../dev/testing/test-app';
import { performGesture, pressHome, readShownStep } from '../../../dev/testing/unlock-assistant';
import { SettingsLockedError } from '../parental-control/settings-guard';
import { POLL_INTERVAL_MS, STEP_TIMEOUT_MS } from './unlock-assistant';

async function lockScreen(createApp = createFamilyApp, openAssistant = pressHome) {
  const app = await createApp();
  startTestLocker(app.device, 'overlay');
  await openAssistant(app);
  return {
    app,
    device: app.device,
    assistant: app.services.unlockAssistant,
    step: readShownStep(app),
  };
}

describe('removal', () => {
  it.each([
    ['the screen', ({ assistant, step }) => assistant.removeApp(step)],
    ['the native cover', ({ device }) => device.overlay.runCoverAction()],
  ])('from %s is confirmed once the package is gone', async (_name, removeApp) => {
    const context = await lockScreen();

    await removeApp(context);
    await context.device.clock.advance(2 * POLL_INTERVAL_MS);

    expect(await context.device.apps.findApp(LOCKER_PACKAGE)).toBeNull();
    expect(readShownStep(context.app)).toEqual({ type: 'removed', label: LOCKER_LABEL });
  });

  it('is reported as failed if the app still holds the screen', async () => {
    const { app, assistant, device, step } = await lockScreen();
    device.apps.setUninstallHandler(() => false);

    await assistant.removeApp(step);
    await device.clock.advance(STEP_TIMEOUT_MS + POLL_INTERVAL_MS);

    expect(readShownStep(app)).toEqual({ ...step, hasFailed: true });
  });

  it('leaves Settings uncovered until the administrator rights are off', async () => {
    const { app, assistant, device, step } = await lockScreen();
    setLockerAdmin(device, true);

    await assistant.openAdminSettings(step);
    await device.clock.advance(5 * POLL_INTERVAL_MS);
    expect(device.securitySettings.openedPages).toEqual(['device_admins']);
    expect(readShownStep(app)).toBeNull();

    setLockerAdmin(device, false);
    await device.clock.advance(POLL_INTERVAL_MS);
    expect(readShownStep(app)).toEqual(step);
  });
});

describe('with a fault', () => {
  it('opens again after accessibility was revoked and granted', async () => {
    const { app, device, step } = await lockScreen();
    device.permissions.setStatus('accessibility', 'denied');
    expect(readShownStep(app)).toBeNull();

    device.permissions.setStatus('accessibility', 'granted');
    await pressHome(app);

    expect(readShownStep(app)).toEqual(step);
  });

  it('ends its task if accessibility is revoked during a removal', async () => {
    const { assistant, device, step } = await lockScreen();
    device.apps.setUninstallHandler(() => false);
    await assistant.removeApp(step);

    device.permissions.setStatus('accessibility', 'denied');
    await device.clock.advance(STEP_TIMEOUT_MS + POLL_INTERVAL_MS);

    expect(device.backgroundTasks.countRunningTasks()).toBe(0);
  });

  it('removes a locker on a full disk, with parental control on', async () => {
    const app = await createParentalApp();
    startTestLocker(app.device, 'overlay');
    setDiskFull(app, true);
    await restartApp(app);

    await pressHome(app);
    await app.services.unlockAssistant.removeApp(readShownStep(app));

    expect(app.device.apps.uninstallRequests).toEqual([LOCKER_PACKAGE]);
  });

  it('keeps the trust if its document is corrupt', async () => {
    const { app, assistant, device, step } = await lockScreen();
    await assistant.trustApp(step.app);
    device.keyValueStore.items.set('trusted-apps', '{');

    await restartApp(app);

    expect(await app.services.unlockAssistant.listTrustedApps()).toEqual([step.app]);
  });
});

describe('trust', () => {
  it('outlives the process', async () => {
    const { app, assistant, step } = await lockScreen();
    await assistant.trustApp(step.app);
    await restartApp(app);

    await pressHome(app);

    expect(readShownStep(app)).toBeNull();
  });

  it.each([
    ['is withdrawn', ({ assistant }) => assistant.removeTrustedApp(LOCKER_PACKAGE)],
    ['belongs to an earlier installation', ({ device }) => startTestLocker(device, 'overlay')],
  ])('does not apply if it %s', async (_name, endTrust) => {
    const context = await lockScreen();
    await context.assistant.trustApp(context.step.app);
    await endTrust(context);

    await pressHome(context.app);

    expect(readShownStep(context.app)?.evidence).toBe('survives_home');
  });
});

it('lists the app in front, then the sideloaded apps from the newest', async () => {
  const { device, services } = await createFamilyApp();
  const installedAt = device.clock.getWallTime();
  const installerPackageName = 'com.android.vending';
  device.apps.installApp({ packageName: 'new', installedAt: installedAt + 1 });
  device.apps.installApp({ packageName: 'store', installerPackageName });
  device.apps.installApp({ packageName: 'front', installerPackageName, installedAt: 0 });

  const candidates = await services.unlockAssistant.listCandidates('front');

  expect(candidates.map(({ packageName }) => packageName)).toEqual(['front', 'new', NOTES]);
});

describe('with parental control', () => {
  it('removes a locker without the PIN', async () => {
    const { app, assistant, device, step } = await lockScreen(createParentalApp);
    const counter = answerPrompts(app, null);

    await assistant.removeApp(step);

    expect(device.apps.uninstallRequests).toEqual([LOCKER_PACKAGE]);
    expect(counter.promptCount).toBe(0);
  });

  it.each([
    ['unlocks the uninstall dialog for a locker', pressHome, 0],
    ['leaves the uninstall dialog locked for another app', performGesture, 1],
  ])("the native cover's button %s", async (_name, openAssistant, expectedMaskCount) => {
    const { device } = await lockScreen(createParentalApp, openAssistant);
    device.apps.setUninstallHandler(() => false);
    device.overlay.setActivityFailure(true);

    await device.overlay.runCoverAction();
    device.screen.openApp(UNINSTALLER_PACKAGE);
    await device.clock.advance(0);

    expect(device.appLock.readMaskedWindows()).toHaveLength(expectedMaskCount);
  });

  it('needs the PIN to remove an app that shows no locker behavior', async () => {
    const { app, assistant, device, step } = await lockScreen(createParentalApp, performGesture);
    answerPrompts(app, null);

    await expect(assistant.removeApp(step)).rejects.toThrow(SettingsLockedError);

    expect(device.apps.uninstallRequests).toEqual([]);
  });

  it('needs the PIN to trust an app', async () => {
    const { app, assistant, step } = await lockScreen(createParentalApp);
    answerPrompts(app, null);

    await expect(assistant.trustApp(step.app)).rejects.toThrow(SettingsLockedError);

    expect(await assistant.listTrustedApps()).toEqual([]);
  });

  it('needs the PIN to open Settings', async () => {
    const { app, assistant, step } = await lockScreen(createParentalApp);
    answerPrompts(app, null);

    await expect(assistant.openAdminSettings(step)).rejects.toThrow(SettingsLockedError);
  });

  it('uncovers Settings after the PIN', async () => {
    const { app, assistant, device, step } = await lockScreen(createParentalApp);
    answerPrompts(app, PIN);

    await assistant.openAdminSettings(step);
    device.screen.openApp(SETTINGS_PACKAGE);

    expect(device.appLock.readMaskedWindows()).toEqual([]);
  });
});
