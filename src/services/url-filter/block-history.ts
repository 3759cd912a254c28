import { v4 as createUuid } from 'uuid';

import { getLogExpiryTime, MAX_LOG_AGE_MS, pruneLog } from '../logs/log-retention';
import type { ServiceContext } from '../service-context';
import { incrementCounters } from '../statistics/daily-counters';
import type { BlockDecision, BlockReason } from './decide-access';
import type { Category } from './filter-settings';

export interface BlockEvent {
  id: string;
  host: string;
  reason: BlockReason;
  category: Category | null;
  at: number;
}

export interface BlockHistory {
  recordBlock(decision: BlockDecision): Promise<void>;
  /** The newest `rowCount` events whose host contains `search`, newest first. */
  listEvents(search: string, rowCount: number): Promise<BlockEvent[]>;
}

export function createBlockHistory(context: ServiceContext): BlockHistory {
  const { platform, database, changes, expiryClock, logs } = context;

  logs.addClearHandler(async () => {
    await database.execute('DELETE FROM url_block_events');
    changes.publishChange('blocked-sites');
  });

  return {
    async recordBlock(decision) {
      const { host, reason } = decision;
      const category = 'category' in decision ? decision.category : null;
      const now = platform.clock.getWallTime();
      await database.runTransaction(async (transaction) => {
        await transaction.query('INSERT INTO url_block_events VALUES (?, ?, ?, ?, ?)', [
          createUuid(),
          host,
          reason,
          category,
          now,
        ]);
        await incrementCounters(transaction, now, {
          blocked_sites: 1,
          blocked_malware_sites: reason === 'malware' ? 1 : 0,
        });
        await pruneLog(transaction, 'url_block_events', await getLogExpiryTime(expiryClock));
      });
      changes.publishChange('blocked-sites');
    },

    // Pruning runs only on a write, so expired rows may still be stored.
    listEvents: (search, rowCount) =>
      database.query(
        `SELECT id, host, reason, category, at FROM url_block_events
         WHERE instr(host, ?) > 0 AND at >= ? ORDER BY at DESC, rowid DESC LIMIT ?`,
        [search, platform.clock.getWallTime() - MAX_LOG_AGE_MS, rowCount],
      ),
  };
}
