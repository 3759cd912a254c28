import pLimit from 'p-limit';

import type { JournalBatch } from '../../platform/firewall';
import type { SqlExecutor } from '../../storage/database';
import { getLogExpiryTime, pruneLog } from '../logs/log-retention';
import type { ServiceContext } from '../service-context';
import { getDayKey } from '../statistics/daily-counters';
import { storeBatch } from './store-batch';

export interface Journal {
  /** Moves every batch of the native journal into SQLite, each exactly once. */
  drainJournal(): Promise<void>;
  pruneHistory(): Promise<void>;
  clearHistory(): Promise<void>;
}

export function createJournal({
  platform,
  database,
  changes,
  expiryClock,
}: ServiceContext): Journal {
  const { firewall } = platform;
  const enqueue = pLimit(1);

  async function deleteExpiredRows(executor: SqlExecutor): Promise<void> {
    const expiryTime = await getLogExpiryTime(expiryClock);
    await pruneLog(executor, 'firewall_log', expiryTime);
    await executor.query('DELETE FROM firewall_traffic WHERE day < ?', [getDayKey(expiryTime)]);
  }

  async function consumeBatches(
    consumeBatch: (batch: JournalBatch) => Promise<void>,
  ): Promise<void> {
    for (let batch = await firewall.readBatch(); batch; batch = await firewall.readBatch()) {
      await consumeBatch(batch);
      await firewall.acknowledgeBatch(batch.id);
    }
  }

  async function commitBatch(batch: JournalBatch): Promise<void> {
    await database.runTransaction(async (transaction) => {
      await storeBatch(transaction, batch);
      await deleteExpiredRows(transaction);
    });
    changes.publishChange('firewall-log');
  }

  return {
    drainJournal: () => enqueue(() => consumeBatches(commitBatch)),
    async pruneHistory() {
      await deleteExpiredRows(database);
      changes.publishChange('firewall-log');
    },
    clearHistory: () =>
      enqueue(async () => {
        // Batches that wait in native code are history too. Discarding them needs no free space.
        await consumeBatches(() => Promise.resolve());
        await database.runTransaction((transaction) =>
          transaction.execute('DELETE FROM firewall_log; DELETE FROM firewall_traffic'),
        );
        changes.publishChange('firewall-log');
      }),
  };
}
