import type { SqlExecutor } from '../../storage/database';
import type { Chunk, Manifest, Payload } from './payload';
import { buildKeySql, TABLE_NAMES } from './threat-db-schema';

export interface ThreatDbInfo {
  version: number;
  releasedAt: number;
  signatureCount: number;
}

/** After a payload, a table differs in size from the server's: the installed database had diverged. */
export class EntryCountMismatchError extends Error {
  override name = 'EntryCountMismatchError';
}

export function getManifestInfo({ version, releasedAt, entryCounts }: Manifest): ThreatDbInfo {
  const signatureCount = entryCounts.file_hashes + entryCounts.certificates + entryCounts.packages;
  return { version, releasedAt: Date.parse(releasedAt), signatureCount };
}

function buildChunkSql({ table, operation }: Chunk): string {
  return operation === 'upsert'
    ? `INSERT OR REPLACE INTO ${table} SELECT ${buildKeySql(table, 'key')}, value FROM json_each(?)`
    : `DELETE FROM ${table} WHERE key IN (SELECT ${buildKeySql(table, 'value')} FROM json_each(?))`;
}

async function verifyEntryCounts(transaction: SqlExecutor, manifest: Manifest): Promise<void> {
  for (const table of TABLE_NAMES) {
    const [row] = await transaction.query<{ count: number }>(
      `SELECT count(*) AS count FROM ${table}`,
    );
    if (row?.count !== manifest.entryCounts[table]) {
      throw new EntryCountMismatchError(
        `Table ${table} has ${row?.count} rows, expected ${manifest.entryCounts[table]}`,
      );
    }
  }
}

export async function applyPayload(transaction: SqlExecutor, payload: Payload): Promise<void> {
  await payload.forEachChunk(async (chunk) => {
    await transaction.query(buildChunkSql(chunk), [chunk.json]);
  });
  await verifyEntryCounts(transaction, payload.manifest);

  const { version, releasedAt, signatureCount } = getManifestInfo(payload.manifest);
  await transaction.execute('DELETE FROM metadata');
  await transaction.query('INSERT INTO metadata VALUES (?, ?, ?, hex(randomblob(8)))', [
    version,
    releasedAt,
    signatureCount,
  ]);
}
