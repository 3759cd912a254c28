import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import * as z from 'zod';

import type { Platform } from '../../platform/platform';
import { DEVICE_STATE_TASK } from '../../platform/protection-service';
import type { DocumentStore } from '../../storage/document-store';
import type { TaskRegistry } from '../background/task-registry';

/** A shorter gap is a device that was switched off, or a time correction. */
const MAX_UNEXPLAINED_MS = 2 * millisecondsInDay;
/** Keeps frequent callers from writing the document each time. */
const READING_INTERVAL_MS = millisecondsInHour;

const readingSchema = z.object({
  bootId: z.string(),
  elapsedTime: z.number(),
  wallTime: z.number(),
  /** The wall time after the last forward jump. */
  jumpedAt: z.number().nullable(),
});

export interface ExpiryClock {
  /** Returns the wall time before which a record is older than `retentionMs`, or 0 for `holdMs` after a forward jump. */
  getExpiryTime(retentionMs: number, holdMs: number): Promise<number>;
}

/** Compares the date with the time since boot, so that setting the date forward expires no record. */
export function createExpiryClock(
  { clock, logger }: Platform,
  documents: DocumentStore,
  tasks: TaskRegistry,
): ExpiryClock {
  const lastReading = documents.openDocument({
    key: 'expiry-clock',
    version: 1,
    schema: readingSchema.nullable(),
    createDefault: () => null,
  });

  async function takeReading(): Promise<z.infer<typeof readingSchema>> {
    const previous = await lastReading.read();
    const bootId = clock.getBootId();
    const elapsedTime = clock.getElapsedTime();
    const wallTime = clock.getWallTime();
    const isSameBoot = previous?.bootId === bootId;
    const wallTimeChangeMs = wallTime - (previous?.wallTime ?? wallTime);
    const measuredMs = elapsedTime - (isSameBoot ? previous.elapsedTime : 0);
    // The minimum ends the hold on time after a wrong date has been corrected.
    const jumpedAt =
      wallTimeChangeMs - measuredMs > MAX_UNEXPLAINED_MS
        ? wallTime
        : previous?.jumpedAt && Math.min(previous.jumpedAt, wallTime);
    const reading = { bootId, elapsedTime, wallTime, jumpedAt: jumpedAt ?? null };
    if (!isSameBoot || Math.abs(wallTimeChangeMs) >= READING_INTERVAL_MS) {
      // After a failed write, the next reading finds the same jump again.
      await lastReading
        .replace(reading)
        .catch((error: unknown) => logger.logError('Cannot store the clock reading', error));
    }
    return reading;
  }

  // A date that is set back and corrected between two calls of `getExpiryTime` would otherwise show no jump.
  tasks.addHandler(DEVICE_STATE_TASK, async () => {
    await takeReading();
  });

  return {
    async getExpiryTime(retentionMs, holdMs) {
      const { wallTime, jumpedAt } = await takeReading();
      return jumpedAt !== null && wallTime - jumpedAt < holdMs ? 0 : wallTime - retentionMs;
    },
  };
}
