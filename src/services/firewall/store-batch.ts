import type { Connection, JournalBatch } from '../../platform/firewall';
import type { SqlExecutor } from '../../storage/database';
import { getDayKey, incrementCounters } from '../statistics/daily-counters';
import { parseAddress } from './target';

/** A key column cannot be null. */
const UNKNOWN_PACKAGE_NAME = '';

type TrafficRow = [
  day: string,
  packageName: string,
  bytesIn: number,
  bytesOut: number,
  blockedCount: number,
];

interface DayCounts {
  time: number;
  connections: number;
  blocked_connections: number;
}

async function readStoredVerdicts(
  transaction: SqlExecutor,
  connections: Connection[],
): Promise<Map<string, Connection['verdict']>> {
  const rows = await transaction.query<Pick<Connection, 'id' | 'verdict'>>(
    'SELECT id, verdict FROM firewall_log WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(connections.map(({ id }) => id))],
  );
  return new Map(rows.map(({ id, verdict }) => [id, verdict]));
}

async function upsertConnections(
  transaction: SqlExecutor,
  connections: Connection[],
): Promise<void> {
  const addressHexes = new Map<string, string | null>();
  for (const text of new Set(connections.map(({ remoteAddress }) => remoteAddress))) {
    const address = parseAddress(text);
    addressHexes.set(text, address.isValid ? address.value : null);
  }
  const rows = connections.map((connection) => ({
    ...connection,
    remoteAddressHex: addressHexes.get(connection.remoteAddress),
  }));
  // SQLite needs the WHERE clause to tell the upsert's ON from a join's.
  await transaction.query(
    `INSERT INTO firewall_log
     SELECT value ->> 'id', value ->> 'packageName', value ->> 'protocol', value ->> 'remoteAddress',
       value ->> 'remoteAddressHex', value ->> 'remotePort', lower(value ->> 'hostName'), value ->> 'network',
       value ->> 'verdict', value ->> 'ruleId', value ->> 'bytesIn', value ->> 'bytesOut', value ->> 'startedAt'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET host_name = excluded.host_name, network = excluded.network,
       verdict = excluded.verdict, rule_id = excluded.rule_id, bytes_in = excluded.bytes_in,
       bytes_out = excluded.bytes_out`,
    [JSON.stringify(rows)],
  );
}

async function addTraffic(transaction: SqlExecutor, rows: TrafficRow[]): Promise<void> {
  await transaction.query(
    `INSERT INTO firewall_traffic
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET bytes_in = bytes_in + excluded.bytes_in, bytes_out = bytes_out + excluded.bytes_out,
       blocked_count = blocked_count + excluded.blocked_count`,
    [JSON.stringify(rows)],
  );
}

/** Stores the batch's rows and adds it to the totals, unless it is the batch that was stored last. */
export async function storeBatch(
  transaction: SqlExecutor,
  { id, connections, trafficCounts }: JournalBatch,
): Promise<void> {
  const updatedRows = await transaction.query(
    'UPDATE firewall_journal SET last_batch_id = ? WHERE last_batch_id IS NOT ? RETURNING 1',
    [id, id],
  );
  if (updatedRows.length === 0) {
    return;
  }

  const trafficRows = trafficCounts.map(({ day, packageName, bytesIn, bytesOut }): TrafficRow => [
    day,
    packageName ?? UNKNOWN_PACKAGE_NAME,
    bytesIn,
    bytesOut,
    0,
  ]);
  // A long connection arrives twice, and a new rule can block it in between.
  const storedVerdicts = await readStoredVerdicts(transaction, connections);
  const countsByDay = new Map<string, DayCounts>();
  for (const { id: connectionId, packageName, verdict, startedAt } of connections) {
    const day = getDayKey(startedAt);
    const counts = countsByDay.get(day) ?? {
      time: startedAt,
      connections: 0,
      blocked_connections: 0,
    };
    countsByDay.set(day, counts);
    const storedVerdict = storedVerdicts.get(connectionId);
    if (storedVerdict === undefined) {
      counts.connections += 1;
    }
    if (verdict === 'blocked' && storedVerdict !== 'blocked') {
      counts.blocked_connections += 1;
      trafficRows.push([day, packageName ?? UNKNOWN_PACKAGE_NAME, 0, 0, 1]);
    }
  }

  await upsertConnections(transaction, connections);
  await addTraffic(transaction, trafficRows);
  for (const { time, ...amounts } of countsByDay.values()) {
    await incrementCounters(transaction, time, amounts);
  }
}
