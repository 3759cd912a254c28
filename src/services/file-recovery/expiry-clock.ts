import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';

import type { ServiceContext } from '../service-context';

/** A shorter gap is a device that was switched off, or a time correction. */
const MAX_UNEXPLAINED_MS = 2 * millisecondsInDay;

const readingSchema = z.object({
  bootId: z.string(),
  elapsedTime: z.number(),
  wallTime: z.number(),
  /** The wall time after the last forward jump. */
  jumpedAt: z.number().nullable(),
});

export interface ExpiryClock {
  /** Returns the wall time before which a record is older than `retentionMs`, or 0 for that long after a forward jump. */
  getExpiryTime(retentionMs: number): Promise<number>;
}

/** Compares the date with the time since boot, so that setting the date forward expires no copy. */
export function createExpiryClock({ documents, platform: { clock } }: ServiceContext): ExpiryClock {
  const lastReading = documents.openDocument({
    key: 'file-recovery-clock',
    version: 1,
    schema: readingSchema.nullable(),
    createDefault: () => null,
  });

  return {
    async getExpiryTime(retentionMs) {
      const previous = await lastReading.read();
      const bootId = clock.getBootId();
      const elapsedTime = clock.getElapsedTime();
      const wallTime = clock.getWallTime();
      const measuredMs = elapsedTime - (previous?.bootId === bootId ? previous.elapsedTime : 0);
      const hasJumped =
        previous !== null && wallTime - previous.wallTime - measuredMs > MAX_UNEXPLAINED_MS;
      // The minimum ends the hold on time after a wrong date has been corrected.
      const jumpedAt = hasJumped
        ? wallTime
        : previous?.jumpedAt && Math.min(previous.jumpedAt, wallTime);
      await lastReading.replace({ bootId, elapsedTime, wallTime, jumpedAt: jumpedAt ?? null });
      const expiryTime = wallTime - retentionMs;
      return expiryTime < (jumpedAt ?? 0) ? 0 : expiryTime;
    },
  };
}
