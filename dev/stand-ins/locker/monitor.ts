import type { Clock } from '../../../src/platform/clock';
import {
  LOCKER_ACTION_TASK,
  LOCKER_FEATURE,
  LOCKER_REPORT_TASK,
  type LockerConfiguration,
  type LockerReport,
} from '../../../src/platform/locker-monitor';
import type { AccessibilityStandIns } from '../accessibility';
import { LAUNCHER_PACKAGE } from '../accessibility/windows';
import type { SimulatedBackgroundTasks } from '../background/background-tasks';
import { createEventFilter, type FilterResult } from './event-filter';

export const BANNER_TIMEOUT_MS = 5000;

type Conditions = Pick<LockerReport, 'isCallOrAlarmActive' | 'isKeyguardLocked'>;

/** The twin of `LockerFeature.kt`. */
export interface SimulatedLockerMonitor {
  /** The banner's texts, or null while it is hidden. */
  readBanner(): LockerConfiguration | null;
  pressBanner(): void;
  dismissBanner(): void;
  setConditions(conditions: Partial<Conditions>): void;
  /** An app starts its own Activity. `screen.openApp` counts as the user's click. */
  forceToFront(packageName: string): void;
}

interface MonitorOptions extends AccessibilityStandIns {
  backgroundTasks: SimulatedBackgroundTasks;
  clock: Clock;
  isTv: boolean;
  onChange(): void;
}

export function createLockerMonitor(options: MonitorOptions): SimulatedLockerMonitor {
  const { accessibility, backgroundTasks, clock, isTv, overlay, screen } = options;
  const conditions: Conditions = { isCallOrAlarmActive: false, isKeyguardLocked: false };
  let filter = createEventFilter(LAUNCHER_PACKAGE, isTv);
  let cancelBannerTimer: (() => void) | null = null;
  let isForcing = false;

  const readConfiguration = (): LockerConfiguration | null =>
    accessibility.readConfiguration(LOCKER_FEATURE);

  function dismissBanner(): void {
    if (cancelBannerTimer !== null) {
      cancelBannerTimer();
      cancelBannerTimer = null;
      options.onChange();
    }
  }

  function showBanner(): void {
    dismissBanner();
    if (
      screen.isOn() &&
      !conditions.isKeyguardLocked &&
      overlay.getCurrent()?.featureName !== LOCKER_FEATURE
    ) {
      cancelBannerTimer = clock.startTimer(BANNER_TIMEOUT_MS, dismissBanner);
      options.onChange();
    }
  }

  async function handleResult(trigger: FilterResult): Promise<void> {
    if (trigger !== null && trigger !== 'banner') {
      const report: LockerReport = {
        ...conditions,
        trigger,
        events: filter.readEvents(),
        launcherPackage: LAUNCHER_PACKAGE,
      };
      await backgroundTasks.runTask(LOCKER_REPORT_TASK, { report: JSON.stringify(report) });
    }
    if (trigger === 'banner' || trigger === 'volume') {
      showBanner();
    }
  }

  accessibility.addFeature(LOCKER_FEATURE, {
    onEvent(event) {
      if (event.type === 'screen') {
        dismissBanner();
      } else if (
        event.type === 'windows' &&
        !isForcing &&
        screen.readStack()[0]?.packageName !== LAUNCHER_PACKAGE
      ) {
        filter.handleClick(event.elapsedTime);
      }
      void handleResult(filter.handleEvent(event));
    },
    onOverlayClosed(reason) {
      if (reason === 'action') {
        void backgroundTasks.runTask(LOCKER_ACTION_TASK);
      }
    },
    onStop() {
      dismissBanner();
      filter = createEventFilter(LAUNCHER_PACKAGE, isTv);
    },
  });

  screen.subscribe(({ type }) => {
    if (type === 'navigation' && screen.readStack()[0]?.packageName === LAUNCHER_PACKAGE) {
      void handleResult(filter.handleHome());
    }
  });

  return {
    dismissBanner,
    readBanner: () => cancelBannerTimer && readConfiguration(),
    setConditions: (changes) => void Object.assign(conditions, changes),
    pressBanner() {
      dismissBanner();
      void handleResult('request');
    },
    forceToFront(packageName) {
      isForcing = true;
      screen.openApp(packageName);
      isForcing = false;
    },
  };
}
