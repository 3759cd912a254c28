import type { OverlayCover } from './overlay';

export const APP_LOCK_FEATURE = 'app-lock';

/** The value for `Accessibility.configureFeature`. Native code locks from it without JavaScript. */
export interface AppLockConfiguration {
  lockedPackages: string[];
  /** If set, each non-system app that is missing from this list is locked too. */
  knownPackages: string[] | null;
  /** How long an unlocked app may be invisible before it locks again. */
  relockDelayMs: number;
  priority: number;
  route: string;
  appCover: OverlayCover;
  /** For the `settings` and `uninstallers` roles, which are always locked. */
  settingsCover: OverlayCover;
}

export interface PackageRoles {
  /** Never locked: Parapet, the launcher, the system UI and whatever handles calls and emergencies. */
  essential: string[];
  /** System apps that can revoke Parapet's rights, stop it or clear its data. */
  settings: string[];
  /** System apps that show the uninstall dialog. */
  uninstallers: string[];
  /** Apps with an icon in the launcher. */
  launchable: string[];
}

export interface AppLock {
  getPackageRoles(): Promise<PackageRoles>;
  /** Lasts until screen-off, the end of the process, or `relockDelayMs` with none of the packages visible. */
  unlockPackages(packageNames: string[]): Promise<void>;
}
