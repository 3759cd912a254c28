import { subDays } from 'date-fns/subDays';

import type { Clock } from '../../platform/clock';
import type { Connection, NetworkType } from '../../platform/firewall';
import type { SqlValue } from '../../platform/sqlite';
import type { SqlExecutor } from '../../storage/database';
import { getDayKey } from '../statistics/daily-counters';
import { parseTarget } from './target';
import { normalizeRangeText } from './typed-range';

const CHART_DAY_COUNT = 21;

export interface LogFilter {
  packageNames?: readonly string[];
  verdict?: Connection['verdict'];
  network?: NetworkType;
  /** A rule target matches the addresses in it. Other text matches a part of the address or host name. */
  address?: string;
}

export interface Traffic {
  bytesIn: number;
  bytesOut: number;
  blockedCount: number;
}

export interface TrafficSummary {
  today: Traffic;
  /** Today's traffic. The key of an unknown app is the empty string. */
  todayByPackage: Map<string, Traffic>;
  /** Both directions, oldest day first, ending with today. */
  dailyBytes: { day: string; byteCount: number }[];
}

export interface TrafficLog {
  /** Newest first. */
  listHistory(filter: LogFilter, maxRowCount: number): Promise<Connection[]>;
  getSummary(): Promise<TrafficSummary>;
  getLastRuleNumber(): Promise<number>;
}

export function sumTraffic(parts: (Traffic | undefined)[]): Traffic {
  const total = { bytesIn: 0, bytesOut: 0, blockedCount: 0 };
  for (const part of parts) {
    total.bytesIn += part?.bytesIn ?? 0;
    total.bytesOut += part?.bytesOut ?? 0;
    total.blockedCount += part?.blockedCount ?? 0;
  }
  return total;
}

type Condition = [sql: string, ...parameters: SqlValue[]];

function createAddressCondition(address: string): Condition {
  const target = parseTarget(address);
  if (target.isValid) {
    const { first, last } = target.value;
    return [
      'remote_address_hex BETWEEN ? AND ? AND length(remote_address_hex) = ?',
      first,
      last,
      first.length,
    ];
  }
  const text = normalizeRangeText(address).toLowerCase();
  return ['(instr(remote_address, ?) OR instr(host_name, ?))', text, text];
}

function listConditions({ packageNames, verdict, network, address = '' }: LogFilter): Condition[] {
  const conditions: Condition[] = [['true']];
  if (packageNames !== undefined) {
    conditions.push([`package_name IN (${packageNames.map(() => '?').join()})`, ...packageNames]);
  }
  if (verdict !== undefined) {
    conditions.push(['verdict = ?', verdict]);
  }
  if (network !== undefined) {
    conditions.push(['network = ?', network]);
  }
  if (address.trim() !== '') {
    conditions.push(createAddressCondition(address));
  }
  return conditions;
}

export function createTrafficLog(database: SqlExecutor, clock: Clock): TrafficLog {
  return {
    listHistory(filter, maxRowCount) {
      const conditions = listConditions(filter);
      return database.query<Connection>(
        `SELECT id, package_name AS packageName, protocol, remote_address AS remoteAddress,
           remote_port AS remotePort, host_name AS hostName, network, verdict, rule_id AS ruleId,
           bytes_in AS bytesIn, bytes_out AS bytesOut, at AS startedAt
         FROM firewall_log WHERE ${conditions.map(([sql]) => sql).join(' AND ')}
         ORDER BY at DESC, rowid DESC LIMIT ?`,
        [...conditions.flatMap(([, ...parameters]) => parameters), maxRowCount],
      );
    },

    async getSummary() {
      const now = clock.getWallTime();
      const packageRows = await database.query<Traffic & { packageName: string }>(
        `SELECT package_name AS packageName, bytes_in AS bytesIn, bytes_out AS bytesOut, blocked_count AS blockedCount
         FROM firewall_traffic WHERE day = ?`,
        [getDayKey(now)],
      );
      const days = Array.from({ length: CHART_DAY_COUNT }, (_, index) =>
        getDayKey(subDays(now, CHART_DAY_COUNT - 1 - index).getTime()),
      );
      const dailyBytes = await database.query<TrafficSummary['dailyBytes'][number]>(
        `SELECT value AS day, (SELECT total(bytes_in + bytes_out) FROM firewall_traffic WHERE day = value) AS byteCount
         FROM json_each(?) ORDER BY key`,
        [JSON.stringify(days)],
      );
      return {
        today: sumTraffic(packageRows),
        todayByPackage: new Map(
          packageRows.map(({ packageName, ...traffic }) => [packageName, traffic]),
        ),
        dailyBytes,
      };
    },

    async getLastRuleNumber() {
      const [row] = await database.query<{ ruleNumber: number | null }>(
        'SELECT max(CAST(substr(rule_id, 2) AS INTEGER)) AS ruleNumber FROM firewall_log',
      );
      return row?.ruleNumber ?? 0;
    },
  };
}
