import type { WindowInfo } from '../../../src/platform/accessibility';
import type { AppLockConfiguration, PackageRoles } from '../../../src/platform/app-lock';

type LockRules = Pick<AppLockConfiguration, 'lockedPackages' | 'knownPackages' | 'relockDelayMs'> &
  Omit<PackageRoles, 'launchable'>;

interface LockDecision {
  promptPackage: string | null;
  maskedWindows: WindowInfo[];
}

export interface AppLockPolicy {
  unlockPackages(packageNames: string[], elapsedTime: number): void;
  lockAll(): void;
  decideLocks(windows: WindowInfo[], rules: LockRules, elapsedTime: number): LockDecision;
}

/** Mirrors `AppLockPolicy.kt`. Both run modules/parapet-accessibility/app-lock-cases.json. */
export function createAppLockPolicy(): AppLockPolicy {
  let sessions: { packageNames: string[]; hiddenAt: number | null }[] = [];

  function isLocked({ packageName, type, isSystemApp }: WindowInfo, rules: LockRules): boolean {
    const exempt = [...rules.essential, ...sessions.flatMap(({ packageNames }) => packageNames)];
    if (packageName === null || type === 'input_method' || exempt.includes(packageName)) {
      return false;
    }
    const isNew = !isSystemApp && rules.knownPackages?.includes(packageName) === false;
    const { lockedPackages, settings, uninstallers } = rules;
    return isNew || [...lockedPackages, ...settings, ...uninstallers].includes(packageName);
  }

  return {
    unlockPackages: (packageNames, hiddenAt) => void sessions.push({ packageNames, hiddenAt }),
    lockAll() {
      sessions = [];
    },
    decideLocks(windows, rules, elapsedTime) {
      const applications = windows.filter(({ type }) => type === 'application');
      sessions = sessions
        .filter(({ hiddenAt }) => hiddenAt === null || elapsedTime - hiddenAt < rules.relockDelayMs)
        .map(({ packageNames, hiddenAt }) => ({
          packageNames,
          hiddenAt: applications.some(({ packageName }) => packageNames.includes(packageName ?? ''))
            ? null
            : (hiddenAt ?? elapsedTime),
        }));
      const maskedWindows = windows.filter((window) => isLocked(window, rules));
      const prompted = maskedWindows.find(
        (window) => applications.includes(window) && window.isFocused && !window.isPictureInPicture,
      );
      return { promptPackage: prompted?.packageName ?? null, maskedWindows };
    },
  };
}
