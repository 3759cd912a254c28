import {
  DISPLAY_BOUNDS,
  OWN_PACKAGE,
  PHONE_PACKAGE,
} from '../../../dev/stand-ins/accessibility/windows';
import { BANNER_TIMEOUT_MS } from '../../../dev/stand-ins/locker/monitor';
import { LOCKER_PACKAGE, startTestLocker } from '../../../dev/stand-ins/locker/test-locker';
import {
  CALCULATOR,
  createFamilyApp,
  NOTES,
  turnOnParentalControl,
} from '../../../dev/testing/parental-app';
import { performGesture, pressHome, readShownStep } from '../../../dev/testing/unlock-assistant';
import { LOCKER_REPORT_TASK } from '../../platform/locker-monitor';
import { findSuspect } from './find-suspect';

const OTHER = 'test.parapet.other';
const BUBBLE_BOUNDS = { left: 900, top: 300, right: 1080, bottom: 480 };

let app;
let device;
let screen;

// OTHER is sideloaded, so only its behavior can exempt it.
beforeEach(async () => {
  app = await createFamilyApp();
  ({ device } = app);
  ({ screen } = device);
  device.apps.installApp({ packageName: OTHER });
  screen.openApp(NOTES);
});

async function repeatHomeAndReturn(returnToApp, delayMs = 0) {
  for (let index = 0; index < 4; index += 1) {
    await pressHome(app);
    await device.clock.advance(delayMs);
    returnToApp();
    await device.clock.advance(0);
  }
}

const createWindow = (facts) => ({ packageName: OTHER, bounds: DISPLAY_BOUNDS, ...facts });

function findSuspectAfterHome(...windows) {
  const snapshot = { windows, displayBounds: DISPLAY_BOUNDS };
  const events = [{ type: 'windows', elapsedTime: 0, ...snapshot }];
  return findSuspect({ trigger: 'home', events }, snapshot, 0);
}

describe('a locker', () => {
  it('opens the assistant when its overlay survives Home', async () => {
    startTestLocker(device, 'overlay');

    await pressHome(app);

    expect(readShownStep(app)).toMatchObject({
      app: { packageName: LOCKER_PACKAGE },
      evidence: 'survives_home',
    });
  });

  it('opens the assistant when its Activity comes back for the third time', async () => {
    startTestLocker(device, 'activity');
    await pressHome(app, 2);
    expect(readShownStep(app)).toBeNull();

    await pressHome(app);

    expect(readShownStep(app)).toMatchObject({
      app: { packageName: LOCKER_PACKAGE },
      evidence: 'forces_front',
    });
  });

  it('is found when Android delays each return by 5 s', async () => {
    screen.openApp(OTHER);

    await repeatHomeAndReturn(() => device.lockerMonitor.forceToFront(OTHER), 3000);

    expect(device.overlay.getCurrent()?.packageName).toBe(OTHER);
  });

  it('is found when its overlay takes touches but no focus', () => {
    expect(findSuspectAfterHome(createWindow({ type: 'system' }))?.evidence).toBe('survives_home');
  });

  it("is found when it is a store's app that may start from the background", async () => {
    device.apps.installApp({ packageName: OTHER, installerPackageName: 'com.android.vending' });
    device.securitySettings.addAppGrants(OTHER, { canDrawOverlays: true });
    screen.openApp(OTHER);

    await repeatHomeAndReturn(() => device.lockerMonitor.forceToFront(OTHER));

    expect(readShownStep(app)?.evidence).toBe('forces_front');
  });

  it('is found when its overlay comes from a store', async () => {
    device.apps.installApp({ packageName: OTHER, installerPackageName: 'com.android.vending' });
    screen.openApp(OTHER, { mode: 'overlay' });

    await pressHome(app);

    expect(readShownStep(app)?.evidence).toBe('survives_home');
  });
});

describe('the assistant stays closed for', () => {
  it.each([
    ['a chat bubble', { mode: 'overlay', bounds: BUBBLE_BOUNDS }],
    ['a screen dimmer', { mode: 'overlay', isFocusable: false }],
    ['picture in picture', { mode: 'picture_in_picture' }],
    ['a full-screen game that the user opens again and again', {}],
  ])('%s', async (_name, options) => {
    screen.openApp(OTHER, options);

    await repeatHomeAndReturn(() => screen.openApp(OTHER, options));

    expect(readShownStep(app)).toBeNull();
  });

  it.each([
    [
      'an expanded chat bubble that collapses',
      () => screen.openApp(OTHER, { mode: 'overlay', bounds: BUBBLE_BOUNDS }),
    ],
    ['another app lock that closes', () => screen.closeApp(OTHER)],
  ])('%s a second after Home', async (_name, react) => {
    screen.openApp(OTHER, { mode: 'overlay' });
    device.clock.startTimer(1000, react);

    await pressHome(app);

    expect(readShownStep(app)).toBeNull();
  });

  it('another app lock whose Activity follows each locked app', async () => {
    await repeatHomeAndReturn(() => {
      screen.openApp(NOTES);
      device.lockerMonitor.forceToFront(OTHER);
    });

    expect(readShownStep(app)).toBeNull();
  });

  it('a call screen that stays after Home', async () => {
    device.lockerMonitor.setConditions({ isCallOrAlarmActive: true });
    screen.openApp(OTHER, { mode: 'overlay' });

    await pressHome(app);

    expect(readShownStep(app)).toBeNull();
  });

  it('a dialer that the user installed', async () => {
    device.apps.installApp({ packageName: PHONE_PACKAGE });
    screen.openApp(PHONE_PACKAGE, { mode: 'overlay' });

    await pressHome(app);

    expect(readShownStep(app)).toBeNull();
  });

  it.each([
    ['a ringing alarm', { isCallOrAlarmActive: true }],
    ['a silent alarm over the lock screen', { isKeyguardLocked: true }],
  ])('%s that keeps coming back', async (_name, conditions) => {
    device.lockerMonitor.setConditions(conditions);
    screen.openApp(OTHER);

    await repeatHomeAndReturn(() => device.lockerMonitor.forceToFront(OTHER));

    expect(readShownStep(app)).toBeNull();
  });

  it("a store's game that the user returns to from Recents without a click", async () => {
    device.apps.installApp({ packageName: OTHER, installerPackageName: 'com.android.vending' });
    screen.openApp(OTHER);

    await repeatHomeAndReturn(() => device.lockerMonitor.forceToFront(OTHER));

    expect(readShownStep(app)).toBeNull();
  });

  it('an app that comes back long after Home', async () => {
    screen.openApp(OTHER);

    await repeatHomeAndReturn(() => device.lockerMonitor.forceToFront(OTHER), 5000);

    expect(readShownStep(app)).toBeNull();
  });

  it('a launcher that the user installed', async () => {
    device.apps.installApp({ packageName: 'test.parapet.launcher' });

    await pressHome(app, 4);

    expect(readShownStep(app)).toBeNull();
  });

  it('a full-screen keyboard', () => {
    expect(findSuspectAfterHome(createWindow({ type: 'input_method' }))).toBeNull();
  });

  it('our own PIN prompt', async () => {
    screen.openApp(OWN_PACKAGE);
    await turnOnParentalControl(app);

    await repeatHomeAndReturn(() => screen.openApp(CALCULATOR));

    expect(device.overlay.getCurrent()?.route).toBe('PinPrompt');
  });
});

describe('the volume gesture', () => {
  it('names a sideloaded app that covers the screen', async () => {
    startTestLocker(device, 'overlay');

    await performGesture(app);

    expect(readShownStep(app)?.evidence).toBe('covers_screen');
    expect(device.lockerMonitor.readBanner()).toBeNull();
  });

  it('names an Activity that came back once', async () => {
    startTestLocker(device, 'activity');
    await pressHome(app);

    await performGesture(app);

    expect(readShownStep(app)?.evidence).toBe('returned');
  });

  it('shows a banner for a while with no suspect, and starts no JavaScript', async () => {
    await pressHome(app);
    screen.openApp(NOTES);

    await performGesture(app);

    expect(device.lockerMonitor.readBanner()).not.toBeNull();
    await device.clock.advance(BANNER_TIMEOUT_MS);
    expect(device.lockerMonitor.readBanner()).toBeNull();
    expect(device.backgroundTasks.startedNames).not.toContain(LOCKER_REPORT_TASK);
  });

  it("shows the banner over a store app's overlay, and names the app on a press", async () => {
    device.apps.installApp({ packageName: OTHER, installerPackageName: 'com.android.vending' });
    screen.openApp(OTHER, { mode: 'overlay' });
    await performGesture(app);
    expect(readShownStep(app)).toBeNull();
    expect(device.lockerMonitor.readBanner()).not.toBeNull();

    device.lockerMonitor.pressBanner();
    await device.clock.advance(0);

    expect(readShownStep(app)?.app.packageName).toBe(OTHER);
  });

  it('keeps the evidence of a known locker', async () => {
    startTestLocker(device, 'overlay');
    await pressHome(app);
    screen.pressBack();

    await performGesture(app);

    expect(readShownStep(app)?.evidence).toBe('survives_home');
  });
});
