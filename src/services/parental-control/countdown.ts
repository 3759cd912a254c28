import * as z from 'zod';

import type { Clock } from '../../platform/clock';

/** A duration measured in time since boot, which the user cannot move. */
export const countdownSchema = z.object({
  bootId: z.string(),
  startedAt: z.number(),
  durationMs: z.number(),
});

export type Countdown = z.infer<typeof countdownSchema>;

export function startCountdown(clock: Clock, durationMs: number): Countdown {
  return { bootId: clock.getBootId(), startedAt: clock.getElapsedTime(), durationMs };
}

/** After a reboot only the time since that boot counts, so rebooting never shortens a countdown. */
export function getRemainingMs(clock: Clock, countdown: Countdown | null): number {
  if (countdown === null) {
    return 0;
  }
  const elapsedTime = clock.getElapsedTime();
  const isSameBoot = countdown.bootId === clock.getBootId() && elapsedTime >= countdown.startedAt;
  return Math.max(0, countdown.durationMs - elapsedTime + (isSameBoot ? countdown.startedAt : 0));
}
