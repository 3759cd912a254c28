import type { WindowBounds, WindowInfo, WindowSnapshot } from '../../platform/accessibility';
import type { LockerReport } from '../../platform/locker-monitor';

/** Leaves room for the system bars and a keyboard. */
const MIN_COVERED_FRACTION = 0.6;
/** Up to Android 11, a background Activity start is held for 5 s after Home. */
const MAX_RETURN_DELAY_MS = 6000;
const RETURN_WINDOW_MS = 30_000;
const FORCED_RETURN_COUNT = 3;

export type Evidence = 'survives_home' | 'forces_front' | 'covers_screen' | 'returned';

export interface Suspect {
  packageName: string;
  evidence: Evidence;
}

/** Harmless apps show the other types of evidence too. */
export function isLockerBehavior(evidence: Evidence | null): boolean {
  return evidence === 'survives_home' || evidence === 'forces_front';
}

/**
 * Returns the window that takes the user's input. Android omits the windows that a touchable one hides, so an overlay
 * without focus blocks input if no application window is reported. Touches pass through a dimmer, which hides none.
 */
export function findFrontWindow(windows: readonly WindowInfo[]): WindowInfo | undefined {
  const hasApplication = windows.some(({ type }) => type === 'application');
  return (
    windows.find(({ isFocused }) => isFocused) ??
    windows.find(({ type, isSystemApp }) => !hasApplication && type === 'system' && !isSystemApp)
  );
}

function getArea({ left, top, right, bottom }: WindowBounds): number {
  return (right - left) * (bottom - top);
}

function findCoveringWindow({ windows, displayBounds }: WindowSnapshot): WindowInfo | undefined {
  const window = findFrontWindow(windows);
  const isCovering =
    window !== undefined &&
    !window.isSystemApp &&
    getArea(window.bounds) >= MIN_COVERED_FRACTION * getArea(displayBounds);
  return isCovering ? window : undefined;
}

/** Counts the consecutive times that `packageName` replaced the launcher by itself, within `RETURN_WINDOW_MS`. */
function countReturns(
  { events, launcherPackage }: LockerReport,
  packageName: string,
  now: number,
): number {
  let returnCount = 0;
  let isInFront = false;
  let leftAt = -Infinity;
  for (const event of events) {
    const frontPackage =
      event.type === 'windows' ? findFrontWindow(event.windows)?.packageName : null;
    if (frontPackage === packageName) {
      const isReturn =
        event.elapsedTime - leftAt <= MAX_RETURN_DELAY_MS &&
        now - event.elapsedTime <= RETURN_WINDOW_MS;
      returnCount = isReturn ? returnCount + 1 : 0;
    }
    const hasLeft = isInFront && event.type === 'windows' && frontPackage === launcherPackage;
    leftAt = hasLeft ? event.elapsedTime : -Infinity;
    isInFront = frontPackage === packageName;
    if (!isInFront && !hasLeft) {
      returnCount = 0;
    }
  }
  return returnCount;
}

/** `snapshot` holds the windows at elapsed time `now`, which for a `home` report is once Home has taken effect. */
export function findSuspect(
  report: LockerReport,
  snapshot: WindowSnapshot,
  now: number,
): Suspect | null {
  const window = findCoveringWindow(snapshot);
  const packageName = window?.packageName ?? null;
  if (packageName === null) {
    return null;
  }
  // Some alarm clocks and call screens stay in front until they are answered.
  const isExempt = report.isCallOrAlarmActive || report.isKeyguardLocked;
  const returnCount = countReturns(report, packageName, now);
  if (returnCount >= FORCED_RETURN_COUNT && !isExempt) {
    return { packageName, evidence: 'forces_front' };
  }
  if (window?.type !== 'system') {
    return returnCount > 0 ? { packageName, evidence: 'returned' } : null;
  }
  const windowsBeforeHome =
    report.events.filter((event) => event.type === 'windows').at(-1)?.windows ?? [];
  const hasSurvived =
    report.trigger === 'home' && findFrontWindow(windowsBeforeHome)?.packageName === packageName;
  return { packageName, evidence: hasSurvived && !isExempt ? 'survives_home' : 'covers_screen' };
}
