import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Session } from '../account/session';
import { keepAwakeWhile } from '../background/keep-awake-while';
import { addClockChangeHandler } from '../clock/clock-changes';
import type { Recheck } from '../scanner/recheck';
import type { ServiceContext } from '../service-context';
import type { Settings } from '../settings/settings';
import type { ThreatDatabase } from './threat-database';
import type { Updater, UpdateState } from './updater';

export const CHECK_INTERVAL_MS = 6 * millisecondsInHour;
export const FIRST_RETRY_DELAY_MS = 30_000;
const UPDATE_TASK = 'update-check';
/** Applies if the connection is no longer Wi-Fi by the time the task runs. */
const WIFI_RETRY_DELAY_MS = 15 * millisecondsInMinute;

interface Dependencies {
  recheck: Recheck;
  session: Session;
  settings: Settings;
  threatDb: ThreatDatabase;
  updater: Updater;
}

/** Doubles with each failure up to the check interval. The jitter spreads the devices' retries after an outage. */
function getRetryDelay(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), CHECK_INTERVAL_MS);
  return maxDelayMs * (0.75 + 0.25 * Math.random());
}

function isUpdating({ phase }: UpdateState): boolean {
  return phase !== 'idle' && phase !== 'failed';
}

/** Checks after sign-in, whenever the app is opened, every 6 h, and with backoff after a failure. */
export function createUpdateScheduler(
  context: ServiceContext,
  { recheck, session, settings, threatDb, updater }: Dependencies,
): { start(): Promise<void> } {
  const { platform, changes, tasks } = context;
  const { backgroundTasks, clock, conditions, lifecycle, logger } = platform;
  let failureCount = 0;
  let nextCheckAt = 0;

  const isSignedIn = (): boolean => session.state.getState().status === 'signed_in';

  function scheduleCheck(startAt = nextCheckAt): void {
    nextCheckAt = startAt;
    if (isSignedIn()) {
      const network = settings.values.getState().isWifiOnly ? 'wifi' : 'any';
      backgroundTasks.scheduleTask(UPDATE_TASK, { startAt, network });
    } else {
      backgroundTasks.cancelScheduledTask(UPDATE_TASK);
    }
  }

  /** Returns whether it checked. */
  async function checkIfAllowed(): Promise<boolean> {
    const isAllowed =
      isSignedIn() && (!settings.values.getState().isWifiOnly || (await conditions.isOnWifi()));
    if (isAllowed) {
      await updater.checkForUpdate();
    }
    return isAllowed;
  }

  function requestCheck(): void {
    scheduleCheck(
      threatDb.getInfo() === null ? clock.getWallTime() + FIRST_RETRY_DELAY_MS : nextCheckAt,
    );
    checkIfAllowed().catch((error: unknown) =>
      logger.logError('Cannot read the network type', error),
    );
  }

  tasks.addHandler(UPDATE_TASK, async () => {
    // A task that ends without a next trigger would end the updates.
    scheduleCheck(clock.getWallTime() + WIFI_RETRY_DELAY_MS);
    if (await checkIfAllowed()) {
      await recheck.runIfNeeded();
    }
  });
  // `nextCheckAt` and the age of the database are wall times, which only a new check makes right again.
  addClockChangeHandler(context, () => scheduleCheck(clock.getWallTime()));
  keepAwakeWhile(tasks, updater.state, isUpdating, () => recheck.runIfNeeded());

  return {
    async start() {
      const { info, lastCheckedAt } = await updater.getStatus();
      const now = clock.getWallTime();
      const isAgeKnown = info !== null && lastCheckedAt !== null && lastCheckedAt <= now;
      scheduleCheck(isAgeKnown ? lastCheckedAt + CHECK_INTERVAL_MS : now);

      // Following the updater's state also reschedules after a check that the user started.
      updater.state.subscribe((state) => {
        if (!isUpdating(state)) {
          failureCount = state.phase === 'failed' ? failureCount + 1 : 0;
          const delayMs = failureCount === 0 ? CHECK_INTERVAL_MS : getRetryDelay(failureCount);
          scheduleCheck(clock.getWallTime() + delayMs);
        }
      });
      settings.values.subscribe(() => scheduleCheck());
      session.state.subscribe(requestCheck);
      lifecycle.onForegroundChange((isInForeground) => isInForeground && requestCheck());
      changes.subscribe((topic) => {
        const wasDatabaseDiscarded = topic === 'threat-db' && threatDb.getInfo() === null;
        if (wasDatabaseDiscarded || topic === 'available-updates') {
          requestCheck();
        }
      });
      if (lifecycle.isInForeground()) {
        requestCheck();
      }
    },
  };
}
