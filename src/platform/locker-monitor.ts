import type { WindowSnapshot } from './accessibility';

export const LOCKER_FEATURE = 'unlock-assistant';
/** Its payload's `report` is a `LockerReport` as JSON. */
export const LOCKER_REPORT_TASK = 'locker-report';
/** Starts after the action of the feature's overlay has run. */
export const LOCKER_ACTION_TASK = 'locker-action';

/** The value for `Accessibility.configureFeature`: the texts of the native banner. */
export interface LockerConfiguration {
  bannerTitle: string;
  bannerMessage: string;
  dismissLabel: string;
}

export type LockerEvent = { elapsedTime: number } &
  /** Another app's window took the input. */
  (
    | ({ type: 'windows' } & WindowSnapshot)
    /** The user pressed something in the launcher or the system UI while the launcher was in front. */
    | { type: 'click' }
  );

/**
 * `home`: Home was pressed while an app's overlay held the input.
 * `return`: an app replaced the launcher again without a click.
 * `volume`: the volume gesture. If the task opens no overlay, native code shows the banner.
 * `request`: the TV gesture, or a press on the banner.
 */
export type LockerTrigger = 'home' | 'return' | 'volume' | 'request';

export interface LockerReport {
  trigger: LockerTrigger;
  /** The latest events, oldest first. */
  events: LockerEvent[];
  launcherPackage: string | null;
  isCallOrAlarmActive: boolean;
  isKeyguardLocked: boolean;
}
