import type { Clock } from '../../src/platform/clock';

export interface SimulatedClock extends Clock {
  /** Moves wall and elapsed time forward, and runs each timer that falls due, in order. */
  advance(durationMs: number): Promise<void>;
  /** Moves time forward as a device's sleep does: the timers that fell due run late, at its end. */
  skipTime(durationMs: number): void;
  /** Changes the date as a user does in Settings: elapsed time and timers are unaffected. */
  setWallTime(wallTime: number): void;
  cancelTimers(): void;
}

interface Timer {
  dueAt: number;
  callback: () => void;
  unschedule?: () => void;
}

const DEFAULT_WALL_TIME = Date.UTC(2027, 0, 11, 9, 30);

// Captured at import, so that `advance` also works under Jest's fake timers.
const startRealTimer = setTimeout;

function flushPromises(): Promise<void> {
  return new Promise((resolve) => startRealTimer(resolve, 0));
}

/** Creates a clock that moves only when `advance` is called. */
export function createManualClock(initialWallTime = DEFAULT_WALL_TIME): SimulatedClock {
  return createClock(initialWallTime, { getTime: () => 0, schedule: () => () => {} });
}

/** Creates a clock that runs in real time and can also be moved. */
export function createRunningClock(initialWallTime = Date.now()): SimulatedClock {
  const startedAt = performance.now();
  return createClock(initialWallTime, {
    getTime: () => Math.floor(performance.now() - startedAt),
    schedule(delayMs, callback) {
      const timeout = startRealTimer(callback, delayMs);
      return () => clearTimeout(timeout);
    },
  });
}

interface TimeSource {
  getTime(): number;
  /** Returns a function that cancels the callback. */
  schedule(delayMs: number, callback: () => void): () => void;
}

function createClock(initialWallTime: number, source: TimeSource): SimulatedClock {
  const timers = new Set<Timer>();
  const bootId = `boot-${initialWallTime}`;
  let bootWallTime = initialWallTime;
  let skippedMs = 0;

  const getElapsedTime = (): number => source.getTime() + skippedMs;

  function removeTimer(timer: Timer): boolean {
    timer.unschedule?.();
    return timers.delete(timer);
  }

  function runTimer(timer: Timer): void {
    if (removeTimer(timer)) {
      timer.callback();
    }
  }

  function scheduleTimer(timer: Timer): void {
    timer.unschedule?.();
    timer.unschedule = source.schedule(timer.dueAt - getElapsedTime(), () => runTimer(timer));
  }

  function skipTo(elapsedTime: number): void {
    skippedMs += Math.max(0, elapsedTime - getElapsedTime());
  }

  function listDueTimers(deadline: number): Timer[] {
    return [...timers].filter(({ dueAt }) => dueAt <= deadline).sort((a, b) => a.dueAt - b.dueAt);
  }

  return {
    getWallTime: () => bootWallTime + getElapsedTime(),
    getElapsedTime,
    getBootId: () => bootId,
    startTimer(delayMs, callback) {
      const timer = { dueAt: getElapsedTime() + delayMs, callback };
      timers.add(timer);
      scheduleTimer(timer);
      return () => removeTimer(timer);
    },
    async advance(durationMs) {
      const deadline = getElapsedTime() + durationMs;
      await flushPromises();
      for (let [timer] = listDueTimers(deadline); timer; [timer] = listDueTimers(deadline)) {
        skipTo(timer.dueAt);
        runTimer(timer);
        await flushPromises();
      }
      skipTo(deadline);
      timers.forEach(scheduleTimer);
    },
    skipTime(durationMs) {
      skippedMs += durationMs;
      listDueTimers(getElapsedTime()).forEach(runTimer);
      timers.forEach(scheduleTimer);
    },
    setWallTime(wallTime) {
      bootWallTime = wallTime - getElapsedTime();
    },
    cancelTimers: () => timers.forEach(removeTimer),
  };
}
