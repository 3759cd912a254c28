import JSZip from 'jszip';

import type { SqlValue } from '../../platform/sqlite';
import type { SqlExecutor } from '../../storage/database';
import type { UpdateRecord } from '../threat-db/update-history';
import { buildCsvLineSql, formatCsvHeader } from './csv';
import { COUNTER_NAMES } from './daily-counters';

/** Other statements run between pages. */
const PAGE_ROW_COUNT = 2000;

interface CsvExport {
  fileName: string;
  /** A table, or a subquery with a `rowid` column. */
  source: string;
  /** The SQL expression of each column, by its header. */
  columns: Record<string, string>;
  sourceParameters?: SqlValue[];
}

/** Both fields are null after the last page. */
interface CsvPage {
  lastRowId: number | null;
  text: string | null;
}

function buildTimeSql(expression: string): string {
  return `datetime(${expression} / 1000, 'unixepoch')`;
}

function selectColumns(...names: string[]): Record<string, string> {
  return Object.fromEntries(names.map((name) => [name, name]));
}

const TABLE_EXPORTS: readonly CsvExport[] = [
  {
    fileName: 'daily-totals.csv',
    source: `(SELECT unixepoch(day) AS rowid, day, json_group_object(name, value) AS counts
              FROM daily_counters GROUP BY day)`,
    columns: {
      day: 'day',
      ...Object.fromEntries(COUNTER_NAMES.map((name) => [name, `ifnull(counts ->> '${name}', 0)`])),
    },
  },
  {
    fileName: 'threats.csv',
    source: 'detections',
    columns: {
      time_utc: buildTimeSql('detected_at'),
      ...selectColumns('threat_name', 'verdict', 'kind', 'action'),
      name: `coalesce(subject ->> 'label', subject ->> 'name')`,
      ...selectColumns('path', 'member_path', 'size_bytes', 'sha256'),
    },
  },
  {
    fileName: 'blocked-sites.csv',
    source: 'url_block_events',
    columns: { time_utc: buildTimeSql('at'), ...selectColumns('host', 'reason', 'category') },
  },
  {
    fileName: 'connections.csv',
    source: 'firewall_log',
    columns: {
      time_utc: buildTimeSql('at'),
      ...selectColumns('package_name', 'protocol', 'remote_address', 'remote_port', 'host_name'),
      ...selectColumns('network', 'verdict', 'rule_id', 'bytes_in', 'bytes_out'),
    },
  },
];

function createUpdatesExport(updates: readonly UpdateRecord[]): CsvExport {
  return {
    fileName: 'database-updates.csv',
    source: `(SELECT -key AS rowid, value FROM json_each(?))`,
    sourceParameters: [JSON.stringify(updates)],
    columns: {
      time_utc: buildTimeSql(`(value ->> 'installedAt')`),
      version: `value ->> 'version'`,
      signature_count: `value ->> 'signatureCount'`,
      size_bytes: `value ->> 'sizeBytes'`,
    },
  };
}

async function buildCsv(database: SqlExecutor, csvExport: CsvExport): Promise<string> {
  const { source, columns, sourceParameters = [] } = csvExport;
  const columnNames = Object.keys(columns);
  const selectedColumns = columnNames.map((name) => `${columns[name]} AS ${name}`);
  const sql = `SELECT max(row_id) AS lastRowId, group_concat(${buildCsvLineSql(columnNames)}, '') AS text
               FROM (SELECT rowid AS row_id, ${selectedColumns.join()} FROM ${source}
                     WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROW_COUNT})`;
  const parts = [formatCsvHeader(columnNames)];
  let lastRowId: number | null = Number.MIN_SAFE_INTEGER;
  while (lastRowId !== null) {
    const [page]: CsvPage[] = await database.query(sql, [...sourceParameters, lastRowId]);
    parts.push(page?.text ?? '');
    lastRowId = page?.lastRowId ?? null;
  }
  return parts.join('');
}

/** The entries are stored, not deflated: deflating full logs takes many seconds on Hermes. */
export async function buildLogArchive(
  database: SqlExecutor,
  updates: readonly UpdateRecord[],
): Promise<Uint8Array> {
  const archive = new JSZip();
  for (const csvExport of [...TABLE_EXPORTS, createUpdatesExport(updates)]) {
    archive.file(csvExport.fileName, new TextEncoder().encode(await buildCsv(database, csvExport)));
  }
  return archive.generateAsync({ type: 'uint8array', compression: 'STORE' });
}
