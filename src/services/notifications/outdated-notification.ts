import * as z from 'zod';

import { i18n } from '../../i18n/i18n';
import { createSerialJob } from '../background/serial-job';
import { MAX_DATABASE_AGE_MS } from '../protection/protection-status';
import type { ServiceContext } from '../service-context';
import type { Updater } from '../threat-db/updater';
import { createOpenScreenAction } from './notifications';

/** The task that starts when the database becomes outdated. */
export const DATABASE_EXPIRY_TASK = 'database-expiry';
const NOTIFICATION_ID = 'database-outdated';

/** Notifies once when the last successful update check becomes too old. */
export function createOutdatedNotification(
  { platform, changes, documents, notifications, tasks }: ServiceContext,
  updater: Updater,
): { start(): Promise<void> } {
  const { backgroundTasks, clock, logger } = platform;
  const reportedExpiry = documents.openDocument({
    key: 'reported-database-expiry',
    version: 1,
    schema: z.number(),
    createDefault: () => 0,
  });

  const job = createSerialJob(logger, 'Cannot report the age of the threat database', async () => {
    const { lastCheckedAt } = await updater.getStatus();
    if (lastCheckedAt === null) {
      return;
    }
    const expiresAt = lastCheckedAt + MAX_DATABASE_AGE_MS + 1;
    if (clock.getWallTime() < expiresAt) {
      notifications.cancel(NOTIFICATION_ID);
      backgroundTasks.scheduleTask(DATABASE_EXPIRY_TASK, { startAt: expiresAt });
    } else if ((await reportedExpiry.read()) !== expiresAt) {
      notifications.show({
        id: NOTIFICATION_ID,
        channel: 'updates',
        title: i18n.t('home.statuses.database_outdated'),
        text: i18n.t('home.outdatedMessage'),
        pressAction: createOpenScreenAction('Home'),
        buttons: [],
      });
      await reportedExpiry.update(() => expiresAt);
    }
  });
  tasks.addHandler(DATABASE_EXPIRY_TASK, job.run);

  return {
    start() {
      changes.subscribe((topic) => topic === 'threat-db' && job.request());
      return job.run();
    },
  };
}
