import { millisecondsInHour } from 'date-fns/constants';

import type { Session } from '../account/session';
import type { ServiceContext } from '../service-context';
import type { ThreatDatabase } from './threat-database';
import type { Updater } from './updater';

export const CHECK_INTERVAL_MS = 6 * millisecondsInHour;
export const FIRST_RETRY_DELAY_MS = 30_000;

interface Dependencies {
  session: Session;
  threatDb: ThreatDatabase;
  updater: Updater;
}

/** Doubles with each failure up to the check interval. The jitter spreads the devices' retries after an outage. */
function getRetryDelay(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), CHECK_INTERVAL_MS);
  return maxDelayMs * (0.75 + 0.25 * Math.random());
}

/** Checks now, after sign-in, on each return to the foreground, every 6 h, and with backoff after a failure. */
export function startUpdateScheduler(
  { platform, changes }: ServiceContext,
  { session, threatDb, updater }: Dependencies,
): void {
  let failureCount = 0;
  let cancelTimer: (() => void) | null = null;

  function checkIfSignedIn(): void {
    if (session.state.getState().status === 'signed_in') {
      void updater.checkForUpdate();
    }
  }

  // Following the updater's state also reschedules after a check that the user started.
  updater.state.subscribe(({ phase }) => {
    cancelTimer?.();
    if (phase === 'idle' || phase === 'failed') {
      failureCount = phase === 'failed' ? failureCount + 1 : 0;
      const delayMs = failureCount === 0 ? CHECK_INTERVAL_MS : getRetryDelay(failureCount);
      cancelTimer = platform.clock.startTimer(delayMs, checkIfSignedIn);
    }
  });
  session.state.subscribe(checkIfSignedIn);
  platform.lifecycle.onForegroundChange((isInForeground) => {
    if (isInForeground) {
      checkIfSignedIn();
    }
  });
  changes.subscribe((topic) => {
    const wasDatabaseDiscarded = topic === 'threat-db' && threatDb.getInfo() === null;
    if (wasDatabaseDiscarded) {
      checkIfSignedIn();
    }
  });
  checkIfSignedIn();
}
