import { millisecondsInDay } from 'date-fns/constants';

import type { SqlExecutor } from '../../storage/database';
import type { ExpiryClock } from '../clock/expiry-clock';

export const MAX_LOG_AGE_MS = 30 * millisecondsInDay;
export const MAX_LOG_ROW_COUNT = 50_000;
/** The time in which a wrong date can be corrected without a loss of rows. */
const FORWARD_JUMP_HOLD_MS = 2 * millisecondsInDay;

/** Returns the wall time before which log rows are deleted. */
export function getLogExpiryTime(expiryClock: ExpiryClock): Promise<number> {
  return expiryClock.getExpiryTime(MAX_LOG_AGE_MS, FORWARD_JUMP_HOLD_MS);
}

/** Keeps the last 50,000 rows since `expiryTime`. `table` has an indexed `at` column of wall times and ascending rowids. */
export async function pruneLog(
  executor: SqlExecutor,
  table: string,
  expiryTime: number,
): Promise<void> {
  await executor.query(`DELETE FROM ${table} WHERE at < ?`, [expiryTime]);
  await executor.query(
    `DELETE FROM ${table} WHERE rowid <= (SELECT max(rowid) FROM ${table}) - ?`,
    [MAX_LOG_ROW_COUNT],
  );
}
