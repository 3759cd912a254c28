import { LAUNCHER_PACKAGE } from '../accessibility/windows';
import type { SimulatedDevice } from '../simulated-device';

export const LOCKER_PACKAGE = 'test.parapet.locker';
export const LOCKER_LABEL = 'Video Player Update';
const RETURN_DELAY_MS = 300;

/** `overlay` draws over every app. `activity` starts again whenever the launcher appears. */
export type LockerType = 'overlay' | 'activity';

/** Installs a sideloaded locker, which holds the screen until it is uninstalled. */
export function startTestLocker(device: SimulatedDevice, type: LockerType): void {
  const { apps, clock, lockerMonitor, screen } = device;
  const app = apps.installApp({ packageName: LOCKER_PACKAGE, label: LOCKER_LABEL });
  const isInstalled = (): boolean => apps.readApps().includes(app);

  screen.openApp(LOCKER_PACKAGE, { mode: type === 'overlay' ? 'overlay' : 'fullscreen' });
  const unsubscribeScreen = screen.subscribe(() => {
    if (type === 'activity' && screen.readStack()[0]?.packageName === LAUNCHER_PACKAGE) {
      clock.startTimer(
        RETURN_DELAY_MS,
        () => isInstalled() && lockerMonitor.forceToFront(LOCKER_PACKAGE),
      );
    }
  });
  const unsubscribeDevice = device.onChange(() => {
    if (!isInstalled()) {
      unsubscribeDevice();
      unsubscribeScreen();
      screen.closeApp(LOCKER_PACKAGE);
    }
  });
}

export function setLockerAdmin({ securitySettings }: SimulatedDevice, isAdmin: boolean): void {
  const others = (securitySettings.getFacts().deviceAdminPackages ?? []).filter(
    (name) => name !== LOCKER_PACKAGE,
  );
  securitySettings.setFacts({
    deviceAdminPackages: isAdmin ? [...others, LOCKER_PACKAGE] : others,
  });
}

/** The volume gesture or, on TV, the screen gesture. */
export function performUnlockGesture({ device, screen }: SimulatedDevice): void {
  if (device.kind === 'tv') {
    [false, true, false, true].forEach((isOn) => screen.setOn(isOn));
  } else {
    [1, 2, 3].forEach(() => screen.pressKey('volume_down'));
  }
}
