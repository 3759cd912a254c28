import type { Clock } from '../../src/platform/clock';

export interface SimulatedClock extends Clock {
  /** Moves wall and elapsed time forward, and runs each timer that falls due, in order. */
  advance(durationMs: number): Promise<void>;
  /** Changes the date as a user does in Settings: elapsed time and timers are unaffected. */
  setWallTime(wallTime: number): void;
  cancelTimers(): void;
}

interface Timer {
  dueAt: number;
  callback: () => void;
}

const DEFAULT_WALL_TIME = Date.UTC(2027, 0, 11, 9, 30);

// Captured at import, so that `advance` also works under Jest's fake timers.
const startRealTimer = setTimeout;

function flushPromises(): Promise<void> {
  return new Promise((resolve) => startRealTimer(resolve, 0));
}

/** Creates a clock that moves only when `advance` is called. */
export function createManualClock(initialWallTime = DEFAULT_WALL_TIME): SimulatedClock {
  return createClock(initialWallTime, { getTime: () => 0, schedule: () => {} });
}

/** Creates a clock that runs in real time and can also be moved. */
export function createRunningClock(initialWallTime = Date.now()): SimulatedClock {
  const startedAt = performance.now();
  return createClock(initialWallTime, {
    getTime: () => Math.floor(performance.now() - startedAt),
    schedule: (delayMs, callback) => startRealTimer(callback, delayMs),
  });
}

interface TimeSource {
  getTime(): number;
  schedule(delayMs: number, callback: () => void): void;
}

function createClock(initialWallTime: number, source: TimeSource): SimulatedClock {
  const timers = new Set<Timer>();
  const bootId = `boot-${initialWallTime}`;
  let bootWallTime = initialWallTime;
  let skippedMs = 0;

  const getElapsedTime = (): number => source.getTime() + skippedMs;

  function runTimer(timer: Timer): void {
    if (timers.delete(timer)) {
      timer.callback();
    }
  }

  function scheduleTimer(timer: Timer): void {
    source.schedule(timer.dueAt - getElapsedTime(), () => runTimer(timer));
  }

  function skipTo(elapsedTime: number): void {
    skippedMs += Math.max(0, elapsedTime - getElapsedTime());
  }

  function findNextTimer(deadline: number): Timer | undefined {
    return [...timers]
      .filter(({ dueAt }) => dueAt <= deadline)
      .sort((a, b) => a.dueAt - b.dueAt)[0];
  }

  return {
    getWallTime: () => bootWallTime + getElapsedTime(),
    getElapsedTime,
    getBootId: () => bootId,
    startTimer(delayMs, callback) {
      const timer = { dueAt: getElapsedTime() + delayMs, callback };
      timers.add(timer);
      scheduleTimer(timer);
      return () => timers.delete(timer);
    },
    async advance(durationMs) {
      const deadline = getElapsedTime() + durationMs;
      await flushPromises();
      for (let timer = findNextTimer(deadline); timer; timer = findNextTimer(deadline)) {
        skipTo(timer.dueAt);
        runTimer(timer);
        await flushPromises();
      }
      skipTo(deadline);
      timers.forEach(scheduleTimer);
    },
    setWallTime(wallTime) {
      bootWallTime = wallTime - getElapsedTime();
    },
    cancelTimers: () => timers.clear(),
  };
}
