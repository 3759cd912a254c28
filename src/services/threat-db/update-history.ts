import * as z from 'zod';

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
  /** Newest first. */
  updates: z.array(updateRecordSchema),
});

export type UpdateRecord = z.infer<typeof updateRecordSchema>;

export interface UpdateHistory {
  readHistory(): Promise<z.infer<typeof historySchema>>;
  /** `update` is null if the database was already current. */
  recordCheck(update: UpdateRecord | null): Promise<void>;
}

export function createUpdateHistory(context: ServiceContext): UpdateHistory {
  const { documents, changes, platform, logs } = context;
  const document = documents.openDocument(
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

  return {
    readHistory: () => document.read(),
    async recordCheck(update) {
      await document.update(({ updates }) => ({
        lastCheckedAt: platform.clock.getWallTime(),
        updates: update === null ? updates : [update, ...updates].slice(0, MAX_UPDATE_COUNT),
      }));
    },
  };
}
