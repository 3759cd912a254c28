import type { AccessibilityEvent, WindowInfo } from '../../../src/platform/accessibility';
import type { LockerEvent, LockerTrigger } from '../../../src/platform/locker-monitor';
import { findFrontWindow } from '../../../src/services/locker-detection/find-suspect';

const MAX_EVENT_COUNT = 16;

/** `banner` needs no JavaScript. */
export type FilterResult = LockerTrigger | 'banner' | null;

export interface EventFilter {
  readEvents(): LockerEvent[];
  handleEvent(event: AccessibilityEvent): FilterResult;
  handleHome(): FilterResult;
  handleClick(elapsedTime: number): void;
}

/** Mirrors `LockerEventFilter.kt`. Both run modules/parapet-accessibility/locker-filter-cases.json. */
export function createEventFilter(launcherPackage: string, isTv: boolean): EventFilter {
  const { inputCount, windowMs } = isTv
    ? { inputCount: 2, windowMs: 10_000 }
    : { inputCount: 3, windowMs: 2000 };
  let events: LockerEvent[] = [];
  let inputTimes: number[] = [];
  let front: WindowInfo | undefined;
  let leftPackage: string | null = null;
  let hasReturned = false;

  const isOverlayInFront = (): boolean => front?.type === 'system' && !front.isSystemApp;

  function addEvent(event: LockerEvent): void {
    events = [...events, event].slice(-MAX_EVENT_COUNT);
  }

  function completeGesture(elapsedTime: number): boolean {
    const isComplete =
      inputTimes.length === inputCount && elapsedTime - (inputTimes[0] ?? 0) <= windowMs;
    inputTimes = isComplete ? [] : inputTimes;
    return isComplete;
  }

  function handleWindows(event: Extract<AccessibilityEvent, { type: 'windows' }>): FilterResult {
    const previous = front;
    const window = findFrontWindow(event.windows);
    front = window ?? previous;
    if (window === undefined || window.packageName === previous?.packageName) {
      return null;
    }
    addEvent(event);
    hasReturned = leftPackage !== null && window.packageName === leftPackage && !window.isSystemApp;
    leftPackage = window.packageName === launcherPackage ? (previous?.packageName ?? null) : null;
    return hasReturned ? 'return' : null;
  }

  return {
    readEvents: () => events,
    handleHome: () => (isOverlayInFront() ? 'home' : null),
    handleClick(elapsedTime) {
      if (leftPackage !== null) {
        leftPackage = null;
        addEvent({ type: 'click', elapsedTime });
      }
    },
    handleEvent(event) {
      if (event.type === 'windows') {
        return handleWindows(event);
      }
      if (
        isTv
          ? event.type === 'screen' && !event.isOn
          : event.type === 'key' && event.key === 'volume_down'
      ) {
        inputTimes = [...inputTimes, event.elapsedTime].slice(-inputCount);
      }
      if (isTv) {
        return event.type === 'screen' && event.isOn && completeGesture(event.elapsedTime)
          ? 'request'
          : null;
      }
      if (event.type !== 'key' || !completeGesture(event.elapsedTime)) {
        return null;
      }
      return isOverlayInFront() || hasReturned ? 'volume' : 'banner';
    },
  };
}
