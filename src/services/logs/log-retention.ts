import { millisecondsInDay } from 'date-fns/constants';

import type { SqlExecutor } from '../../storage/database';

export const MAX_LOG_AGE_MS = 30 * millisecondsInDay;
export const MAX_LOG_ROW_COUNT = 50_000;

/** Keeps 30 days or 50,000 rows of `table`, which has an indexed `at` column of wall times and ascending rowids. */
export async function pruneLog(executor: SqlExecutor, table: string, now: number): Promise<void> {
  await executor.query(`DELETE FROM ${table} WHERE at < ?`, [now - MAX_LOG_AGE_MS]);
  await executor.query(
    `DELETE FROM ${table} WHERE rowid <= (SELECT max(rowid) FROM ${table}) - ?`,
    [MAX_LOG_ROW_COUNT],
  );
}
