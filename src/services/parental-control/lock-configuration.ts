import { i18n } from '../../i18n/i18n';
import type { AppLockConfiguration } from '../../platform/app-lock';
import { OVERLAY_PRIORITIES, type OverlayCover } from '../../platform/overlay';

export const RELOCK_DELAY_MS = 10_000;

export type LockedApps = Pick<AppLockConfiguration, 'lockedPackages' | 'knownPackages'>;

function createCover(name: 'app' | 'settings'): OverlayCover {
  return {
    title: i18n.t(`parentalControl.cover.${name}Title`),
    message: i18n.t(`parentalControl.cover.${name}Message`),
    actionLabel: i18n.t('parentalControl.goHome'),
    action: 'home',
  };
}

export function createLockConfiguration(apps: LockedApps): AppLockConfiguration {
  return {
    lockedPackages: apps.lockedPackages,
    knownPackages: apps.knownPackages,
    relockDelayMs: RELOCK_DELAY_MS,
    priority: OVERLAY_PRIORITIES.pinPrompt,
    route: 'PinPrompt',
    appCover: createCover('app'),
    // Safe Mode bypasses the lock, so a child must not read about it while the prompt loads.
    settingsCover: {
      ...createCover('settings'),
      failureMessage: i18n.t('parentalControl.cover.settingsFailure'),
    },
  };
}
