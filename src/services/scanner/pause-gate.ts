import type { Clock } from '../../platform/clock';

export type PauseReason = 'low_battery';

export interface PauseGate {
  getReason(): PauseReason | null;
  /** Null resumes. */
  setReason(reason: PauseReason | null): void;
  waitUntilResumed(): Promise<void>;
  /** A monotonic time in milliseconds that stands still during a pause. */
  getActiveTime(): number;
}

export function createPauseGate(clock: Clock): PauseGate {
  let pause: { reason: PauseReason; startedAt: number } | null = null;
  let pausedMs = 0;
  const waiters: (() => void)[] = [];

  return {
    getReason: () => pause?.reason ?? null,

    setReason(reason) {
      if (reason !== null) {
        pause = { reason, startedAt: pause?.startedAt ?? clock.getElapsedTime() };
      } else if (pause !== null) {
        pausedMs += clock.getElapsedTime() - pause.startedAt;
        pause = null;
        waiters.splice(0).forEach((resolve) => resolve());
      }
    },

    waitUntilResumed: () =>
      pause === null ? Promise.resolve() : new Promise((resolve) => waiters.push(resolve)),

    getActiveTime: () => (pause?.startedAt ?? clock.getElapsedTime()) - pausedMs,
  };
}
