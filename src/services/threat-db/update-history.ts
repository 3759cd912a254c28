import * as z from 'zod';

import { DEVICE_STATE_TASK } from '../../platform/protection-service';
import { MIN_CLOCK_CHANGE_MS } from '../clock/clock-changes';
import type { ServiceContext } from '../service-context';

const MAX_UPDATE_COUNT = 200;

const updateRecordSchema = z.object({
  version: z.int(),
  installedAt: z.number(),
  signatureCount: z.int(),
  /** The size of the download. */
  sizeBytes: z.int(),
});

const historySchema = z.object({
  /** Wall time at which the server last confirmed, or delivered, its newest version. */
  lastCheckedAt: z.number().nullable(),
  /** The same moment as time since boot, which no setting changes. */
  lastCheckUptime: z.object({ bootId: z.string(), elapsedTime: z.number() }).optional(),
  /** Newest first. */
  updates: z.array(updateRecordSchema),
});

export type UpdateRecord = z.infer<typeof updateRecordSchema>;

type History = z.infer<typeof historySchema>;

export interface UpdateHistory {
  readHistory(): Promise<History>;
  /** `update` is null if the database was already current. */
  recordCheck(update: UpdateRecord | null): Promise<void>;
}

export function createUpdateHistory(context: ServiceContext): UpdateHistory {
  const { documents, changes, platform, logs, tasks } = context;
  const { clock } = platform;
  const document = documents.openDocument<History>(
    {
      key: 'update-history',
      version: 1,
      schema: historySchema,
      createDefault: () => ({ lastCheckedAt: null, updates: [] }),
    },
    () => changes.publishChange('threat-db'),
  );
  logs.addClearHandler(async () => {
    await document.update((history) => ({ ...history, updates: [] }));
  });

  /** Returns the wall time of the last check by the present date, or null unless the date has been set back since. */
  function findCorrectedCheckTime({ lastCheckedAt, lastCheckUptime }: History): number | null {
    if (lastCheckedAt === null || lastCheckUptime?.bootId !== clock.getBootId()) {
      return null;
    }
    const checkedAt = clock.getWallTime() - (clock.getElapsedTime() - lastCheckUptime.elapsedTime);
    return lastCheckedAt - checkedAt >= MIN_CLOCK_CHANGE_MS ? checkedAt : null;
  }

  // Setting the date back must not make an outdated database count as current.
  tasks.addHandler(DEVICE_STATE_TASK, async () => {
    if (findCorrectedCheckTime(await document.read()) !== null) {
      await document.update((history) => ({
        ...history,
        lastCheckedAt: findCorrectedCheckTime(history) ?? history.lastCheckedAt,
      }));
    }
  });

  return {
    readHistory: () => document.read(),
    async recordCheck(update) {
      await document.update(({ updates }) => ({
        lastCheckedAt: clock.getWallTime(),
        lastCheckUptime: { bootId: clock.getBootId(), elapsedTime: clock.getElapsedTime() },
        updates: update === null ? updates : [update, ...updates].slice(0, MAX_UPDATE_COUNT),
      }));
    },
  };
}
