import type { ThreatLookup } from '../../src/services/analysis/analyzer';
import type { TableName } from '../../src/services/threat-db/threat-db-schema';
import type { TableRows } from '../threat-db/build-payload';

/** A threat database of fixed `rows`, without SQLite. */
export function createThreatTables(rows: TableRows): ThreatLookup {
  const listEntries = async <Value>(table: TableName): Promise<Map<string, Value>> =>
    new Map(Object.entries(rows[table] ?? {}) as [string, Value][]);
  return {
    getInfo: () => ({ version: 1, releasedAt: 0, signatureCount: 0 }),
    listEntries,
    findEntries: async <Value>(table: TableName, keys: readonly string[]) =>
      new Map([...(await listEntries<Value>(table))].filter(([key]) => keys.includes(key))),
  };
}
