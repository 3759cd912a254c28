import type { WindowInfo } from '../../../src/platform/accessibility';
import {
  APP_LOCK_FEATURE,
  type AppLock,
  type AppLockConfiguration,
} from '../../../src/platform/app-lock';
import type { Clock } from '../../../src/platform/clock';
import type { InstalledApps } from '../../../src/platform/installed-apps';
import { createAppLockPolicy } from './app-lock-policy';
import type { SimulatedOverlay } from './overlay';
import type { SimulatedAccessibility } from './service';
import {
  LAUNCHER_PACKAGE,
  OWN_PACKAGE,
  PHONE_PACKAGE,
  SETTINGS_PACKAGE,
  UNINSTALLER_PACKAGE,
} from './windows';

export interface SimulatedAppLock extends AppLock {
  /** The windows of locked apps that lie under an opaque mask. */
  readMaskedWindows(): WindowInfo[];
  /** Presses the mask over a window of `packageName`. */
  pressMask(packageName: string): void;
}

interface AppLockOptions {
  accessibility: SimulatedAccessibility;
  apps: Pick<InstalledApps, 'listApps'>;
  clock: Clock;
  overlay: SimulatedOverlay;
}

const ROLES = {
  essential: [OWN_PACKAGE, LAUNCHER_PACKAGE, PHONE_PACKAGE],
  settings: [SETTINGS_PACKAGE],
  uninstallers: [UNINSTALLER_PACKAGE],
};

export function createAppLock(options: AppLockOptions): SimulatedAppLock {
  const { accessibility, apps, clock, overlay } = options;
  const policy = createAppLockPolicy();
  let maskedWindows: WindowInfo[] = [];

  function showPrompt(packageName: string): void {
    const configuration = accessibility.readConfiguration<AppLockConfiguration>(APP_LOCK_FEATURE);
    if (configuration !== null) {
      const isSettings = [...ROLES.settings, ...ROLES.uninstallers].includes(packageName);
      void overlay.show({
        featureName: APP_LOCK_FEATURE,
        priority: configuration.priority,
        route: configuration.route,
        parameters: {},
        packageName,
        cover: isSettings ? configuration.settingsCover : configuration.appCover,
        isPersistent: false,
      });
    }
  }

  accessibility.addFeature<AppLockConfiguration>(APP_LOCK_FEATURE, {
    onEvent(event, configuration) {
      if (event.type === 'screen' && !event.isOn) {
        policy.lockAll();
      } else if (event.type === 'windows') {
        const rules = { ...configuration, ...ROLES };
        const decision = policy.decideLocks(event.windows, rules, event.elapsedTime);
        maskedWindows = decision.maskedWindows;
        if (decision.promptPackage !== null) {
          showPrompt(decision.promptPackage);
        }
      }
    },
    onStop() {
      policy.lockAll();
      maskedWindows = [];
    },
  });

  return {
    readMaskedWindows: () => maskedWindows,
    pressMask: showPrompt,
    async getPackageRoles() {
      const installedApps = await apps.listApps();
      return { ...ROLES, launchable: installedApps.map(({ packageName }) => packageName) };
    },
    async unlockPackages(packageNames) {
      policy.unlockPackages(packageNames, clock.getElapsedTime());
      accessibility.publishWindows();
    },
  };
}
