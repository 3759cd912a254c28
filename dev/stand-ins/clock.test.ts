import { createManualClock } from './clock';

it('runs due timers in order, each at its own time', async () => {
  const clock = createManualClock();
  const runTimes = [];
  for (const delayMs of [300, 100, 900]) {
    clock.startTimer(delayMs, () => runTimes.push(clock.getElapsedTime()));
  }

  await clock.advance(500);

  expect(runTimes).toEqual([100, 300]);
  expect(clock.getElapsedTime()).toBe(500);
});

it('does not run a cancelled timer', async () => {
  const clock = createManualClock();
  const callback = jest.fn();

  clock.startTimer(100, callback)();
  await clock.advance(100);

  expect(callback).not.toHaveBeenCalled();
});

it('keeps the elapsed time when the wall time changes', async () => {
  const clock = createManualClock();
  await clock.advance(100);

  clock.setWallTime(5_000);

  expect([clock.getWallTime(), clock.getElapsedTime()]).toEqual([5_000, 100]);
});
