import * as z from 'zod';

import { createSerialJob, type SerialJob } from '../background/serial-job';
import type { InstantCheck } from '../scanner/instant-check';
import type { ServiceContext } from '../service-context';
import type { ThreatDatabase } from '../threat-db/threat-database';

const deferredSchema = z.object({
  /** The earliest change time of an unchecked file. One number stands for any number of files. */
  since: z.number().nullable(),
  packageNames: z.array(z.string()),
});

const NOTHING_DEFERRED = { since: null, packageNames: [] };

/** Records the files and apps that arrived while there was no threat database. */
export interface DeferredChecks {
  deferFiles(since: number): Promise<void>;
  deferApp(packageName: string): Promise<void>;
  retry: SerialJob;
}

export function createDeferredChecks(
  { platform, documents }: ServiceContext,
  { instantCheck, threatDb }: { instantCheck: InstantCheck; threatDb: ThreatDatabase },
): DeferredChecks {
  const document = documents.openDocument({
    key: 'deferred-checks',
    version: 1,
    schema: deferredSchema,
    createDefault: () => NOTHING_DEFERRED,
  });

  async function retryChecks(): Promise<void> {
    const deferred = await document.read();
    const { since, packageNames } = deferred;
    if (threatDb.getInfo() === null || (since === null && packageNames.length === 0)) {
      return;
    }
    if (since !== null) {
      await platform.protectionService.sweepChanges(since);
    }
    for (const packageName of packageNames) {
      await instantCheck.checkApp(packageName);
    }
    // What was deferred in the meantime stays for the next retry.
    await document.update((current) => (current === deferred ? NOTHING_DEFERRED : current));
  }

  return {
    retry: createSerialJob(platform.logger, 'Cannot retry the deferred checks', retryChecks),
    async deferFiles(since) {
      await document.update((deferred) => ({
        ...deferred,
        since: Math.min(since, deferred.since ?? since),
      }));
    },
    async deferApp(packageName) {
      await document.update((deferred) => ({
        ...deferred,
        packageNames: [...new Set([...deferred.packageNames, packageName])],
      }));
    },
  };
}
