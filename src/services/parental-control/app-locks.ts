import { i18n } from '../../i18n/i18n';
import { APP_LOCK_FEATURE } from '../../platform/app-lock';
import type { InstalledApp } from '../../platform/installed-apps';
import type { Platform } from '../../platform/platform';
import type { LockedApps } from './lock-configuration';
import type { SettingsDocument } from './parental-settings';

export interface AppLocks {
  /** Sorted by label. Leaves out the apps that are never locked, and those that always are. */
  listApps(): Promise<InstalledApp[]>;
  setAppLocked(packageName: string, isLocked: boolean): Promise<void>;
  /** Apps that this option has locked stay locked when it is turned off. */
  setNewAppsLocked(areLocked: boolean): Promise<void>;
  unlockApp(packageName: string): Promise<void>;
  /** `settings` includes the uninstallers. */
  unlockSystemApps(role: 'settings' | 'uninstallers'): Promise<void>;
}

export function isAppLocked(
  { packageName, isSystem }: InstalledApp,
  settings: LockedApps,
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
  const { appLock, apps, overlay } = platform;

  return {
    async listApps() {
      const [installedApps, roles] = await Promise.all([
        apps.listApps(),
        appLock.getPackageRoles(),
      ]);
      const launchablePackages = new Set(roles.launchable);
      const fixedPackages = new Set([...roles.essential, ...roles.settings, ...roles.uninstallers]);
      const collator = new Intl.Collator(i18n.language);
      return installedApps
        .filter((app) => !app.isSystem || launchablePackages.has(app.packageName))
        .filter((app) => !fixedPackages.has(app.packageName))
        .sort((a, b) => collator.compare(a.label, b.label));
    },

    async setAppLocked(packageName, isLocked) {
      await settings.update(({ lockedPackages, knownPackages, ...value }) => ({
        ...value,
        lockedPackages: setMembership(lockedPackages, packageName, isLocked),
        knownPackages: knownPackages && setMembership(knownPackages, packageName, true),
      }));
    },

    async setNewAppsLocked(areLocked) {
      const installedApps = await apps.listApps();
      await settings.update((value) => {
        const lockedApps = installedApps.filter((app) => isAppLocked(app, value));
        const lockedPackages = lockedApps.map(({ packageName }) => packageName);
        return {
          ...value,
          // An app that is not installed now stays in the list, so that it is still locked after a reinstall.
          lockedPackages: [...new Set([...value.lockedPackages, ...lockedPackages])],
          knownPackages: areLocked ? installedApps.map(({ packageName }) => packageName) : null,
        };
      });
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
