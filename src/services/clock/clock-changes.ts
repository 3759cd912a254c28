import { millisecondsInMinute } from 'date-fns/constants';

import { DEVICE_STATE_TASK } from '../../platform/protection-service';
import type { ServiceContext } from '../service-context';

/** A smaller difference between wall time and elapsed time is drift or a network time correction. */
export const MIN_CLOCK_CHANGE_MS = millisecondsInMinute;

/** Runs `handler` as a task when the date has been set in this process. Call from a feature's factory. */
export function addClockChangeHandler(
  { platform: { clock }, tasks }: ServiceContext,
  handler: () => Promise<void> | void,
): void {
  const getBootTime = (): number => clock.getWallTime() - clock.getElapsedTime();
  let knownBootTime = getBootTime();
  tasks.addHandler(DEVICE_STATE_TASK, async () => {
    if (Math.abs(getBootTime() - knownBootTime) >= MIN_CLOCK_CHANGE_MS) {
      knownBootTime = getBootTime();
      await handler();
    }
  });
}
