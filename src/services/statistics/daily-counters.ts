import { lightFormat } from 'date-fns/lightFormat';

import type { SqlExecutor } from '../../storage/database';

export const COUNTER_NAMES = [
  'scans',
  'files_checked',
  'threats',
  'blocked_sites',
  'blocked_malware_sites',
  'connections',
  'blocked_connections',
] as const;

export type CounterName = (typeof COUNTER_NAMES)[number];

export type CounterValues = Partial<Record<CounterName, number>>;

/** Returns the local calendar day of a wall time, as in `2027-01-31`. */
export function getDayKey(time: number): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

/**
 * Adds to the totals of the local day of `time`. The totals are kept apart from the logs, so pruning a log leaves
 * them right. Call it in the transaction that stores the counted rows.
 */
export async function incrementCounters(
  transaction: SqlExecutor,
  time: number,
  amounts: CounterValues,
): Promise<void> {
  await transaction.query(
    `INSERT INTO daily_counters SELECT ?, key, value FROM json_each(?) WHERE value > 0
     ON CONFLICT DO UPDATE SET value = value + excluded.value`,
    [getDayKey(time), JSON.stringify(amounts)],
  );
}
