import pLimit from 'p-limit';

import { i18n } from '../../i18n/i18n';
import { APP_LOCK_FEATURE, type AppLockConfiguration } from '../../platform/app-lock';
import type { InstalledApp } from '../../platform/installed-apps';
import { OVERLAY_PRIORITIES, type OverlayCover } from '../../platform/overlay';
import type { Platform } from '../../platform/platform';
import type { ParentalSettings, SettingsDocument } from './parental-settings';

export const RELOCK_DELAY_MS = 10_000;

export interface AppLocks {
  /** Sorted by label. Leaves out the apps that are never locked, and those that always are. */
  listApps(): Promise<InstalledApp[]>;
  setAppLocked(packageName: string, isLocked: boolean): Promise<void>;
  /** Apps that this option has locked stay locked when it is turned off. */
  setNewAppsLocked(areLocked: boolean): Promise<void>;
  unlockApp(packageName: string): Promise<void>;
  /** `settings` includes the uninstallers. */
  unlockSystemApps(role: 'settings' | 'uninstallers'): Promise<void>;
  /** Sends the stored settings to the accessibility service. */
  pushConfiguration(): Promise<void>;
}

function createCover(name: 'app' | 'settings'): OverlayCover {
  return {
    title: i18n.t(`parentalControl.cover.${name}Title`),
    message: i18n.t(`parentalControl.cover.${name}Message`),
    actionLabel: i18n.t('parentalControl.goHome'),
    action: 'home',
  };
}

function createConfiguration(settings: ParentalSettings): AppLockConfiguration {
  return {
    lockedPackages: settings.lockedPackages,
    knownPackages: settings.knownPackages,
    relockDelayMs: RELOCK_DELAY_MS,
    priority: OVERLAY_PRIORITIES.pinPrompt,
    route: 'PinPrompt',
    appCover: createCover('app'),
    // Safe Mode gets around the lock, so a child must not read about it while the prompt loads.
    settingsCover: {
      ...createCover('settings'),
      failureMessage: i18n.t('parentalControl.cover.settingsFailure'),
    },
  };
}

export function isAppLocked(
  { packageName, isSystem }: InstalledApp,
  settings: Pick<ParentalSettings, 'lockedPackages' | 'knownPackages'>,
): boolean {
  const isNew = !isSystem && settings.knownPackages?.includes(packageName) === false;
  return isNew || settings.lockedPackages.includes(packageName);
}

function setMembership(list: string[], item: string, isMember: boolean): string[] {
  const others = list.filter((other) => other !== item);
  return isMember ? [...others, item] : others;
}

/** No method checks the PIN. */
export function createAppLocks(platform: Platform, settings: SettingsDocument): AppLocks {
  const { accessibility, appLock, apps, overlay } = platform;
  const enqueue = pLimit(1);

  function pushConfiguration(): Promise<void> {
    return enqueue(async () => {
      const value = await settings.read();
      const configuration = value.isEnabled ? createConfiguration(value) : null;
      await accessibility.configureFeature(APP_LOCK_FEATURE, configuration);
    });
  }

  return {
    pushConfiguration,

    async listApps() {
      const [installedApps, roles] = await Promise.all([
        apps.listApps(),
        appLock.getPackageRoles(),
      ]);
      const launchable = new Set(roles.launchable);
      const fixed = new Set([...roles.essential, ...roles.settings, ...roles.uninstallers]);
      const collator = new Intl.Collator(i18n.language);
      return installedApps
        .filter((app) => !app.isSystem || launchable.has(app.packageName))
        .filter((app) => !fixed.has(app.packageName))
        .sort((a, b) => collator.compare(a.label, b.label));
    },

    async setAppLocked(packageName, isLocked) {
      await settings.update(({ lockedPackages, knownPackages, ...value }) => ({
        ...value,
        lockedPackages: setMembership(lockedPackages, packageName, isLocked),
        knownPackages: knownPackages && setMembership(knownPackages, packageName, true),
      }));
      await pushConfiguration();
    },

    async setNewAppsLocked(areLocked) {
      const installedApps = await apps.listApps();
      await settings.update((value) => {
        const lockedApps = installedApps.filter((app) => isAppLocked(app, value));
        const lockedPackages = lockedApps.map(({ packageName }) => packageName);
        return {
          ...value,
          // An app that is not installed now stays in the list, so that reinstalling it gains nothing.
          lockedPackages: [...new Set([...value.lockedPackages, ...lockedPackages])],
          knownPackages: areLocked ? installedApps.map(({ packageName }) => packageName) : null,
        };
      });
      await pushConfiguration();
    },

    async unlockApp(packageName) {
      const roles = await appLock.getPackageRoles();
      // Settings pages lead to one another and to the uninstall dialog.
      const group = [...roles.settings, ...roles.uninstallers];
      await appLock.unlockPackages(group.includes(packageName) ? group : [packageName]);
      await overlay.hide(APP_LOCK_FEATURE);
    },

    async unlockSystemApps(role) {
      const roles = await appLock.getPackageRoles();
      await appLock.unlockPackages([...roles[role], ...roles.uninstallers]);
    },
  };
}
