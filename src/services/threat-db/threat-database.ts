import pLimit from 'p-limit';

import {
  createDatabase,
  type Database,
  getSchemaVersion,
  isCorruptionSqlError,
} from '../../storage/database';
import type { ServiceContext } from '../service-context';
import { applyPayload, getManifestInfo, type ThreatDbInfo } from './apply-payload';
import { InvalidPayloadError, type Payload } from './payload';
import { buildKeySql, CREATE_SCHEMA_SQL, SCHEMA_VERSION, type TableName } from './threat-db-schema';

/** A snapshot is built in the unused file, so lookups continue meanwhile and its commit is the switch. */
export const FILE_NAMES = ['threats-a.db', 'threats-b.db'] as const;

export class NoThreatDatabaseError extends Error {
  override name = 'NoThreatDatabaseError';
}

class CorruptValueError extends Error {
  override name = 'CorruptValueError';
}

export interface ThreatDatabase {
  /** Opens the newest complete file and deletes the other. Call it before any other method. */
  openDatabase(): Promise<void>;
  /** Null until the first update, and after a corrupt file was discarded. */
  getInfo(): ThreatDbInfo | null;
  /** Identifies the installed content. Unlike a version, it never repeats, also not after a server was reset. */
  getRevision(): string | null;
  /** Returns the values of the `keys` that the table holds. Rejects with `NoThreatDatabaseError` without a database. */
  findEntries<Value>(table: TableName, keys: readonly string[]): Promise<Map<string, Value>>;
  /** Returns a whole table, which must be a small one with text keys. Rejects as `findEntries` does. */
  listEntries<Value>(table: 'heuristic_rules' | 'sources'): Promise<Map<string, Value>>;
  /** Counts the domains per value among the first `rowCount` keys after `afterKey`. Rejects as `findEntries` does. */
  countDomains(
    afterKey: string,
    rowCount: number,
  ): Promise<{ value: number; count: number; lastKey: string }[]>;
  /** Atomic: if it rejects, the previous version is still in use. */
  installPayload(payload: Payload): Promise<ThreatDbInfo>;
}

interface DatabaseFile {
  name: string;
  database: Database;
}

interface Metadata {
  info: ThreatDbInfo;
  revision: string;
}

type InstalledFile = DatabaseFile & Metadata;

/** SQLite has no checksums, so it returns a value with altered bytes as it is. */
function parseValue<Value>(value: string | number): Value {
  try {
    return JSON.parse(String(value)) as Value;
  } catch (cause) {
    throw new CorruptValueError('A stored value is not valid JSON', { cause });
  }
}

async function readMetadata(database: Database): Promise<Metadata | null> {
  if ((await getSchemaVersion(database)) !== SCHEMA_VERSION) {
    return null;
  }
  const [row] = await database.query<ThreatDbInfo & { revision: string }>(
    `SELECT version, released_at AS releasedAt, signature_count AS signatureCount, revision
     FROM metadata`,
  );
  if (row === undefined) {
    return null;
  }
  const { revision, ...info } = row;
  return { info, revision };
}

export function createThreatDatabase({ platform, changes }: ServiceContext): ThreatDatabase {
  const { sqlite, logger } = platform;
  // A repeated `openDatabase` must not delete the snapshot that is being built.
  const enqueue = pLimit(1);
  let installed: InstalledFile | null = null;

  function createFile(name: string): DatabaseFile {
    return { name, database: createDatabase(() => sqlite.openDatabase(name)) };
  }

  async function deleteFile({ name, database }: DatabaseFile): Promise<void> {
    await database.close();
    await sqlite.deleteDatabase(name);
  }

  /** Uses `file` from now on if it is complete and newer than the installed one, and deletes the loser. */
  async function keepNewerFile(file: DatabaseFile): Promise<void> {
    const metadata = await readMetadata(file.database);
    const previous = installed;
    if (metadata === null || metadata.info.version < (previous?.info.version ?? 0)) {
      return deleteFile(file);
    }
    installed = { ...file, ...metadata };
    changes.publishChange('threat-db');
    if (previous !== null && previous.name !== file.name) {
      await deleteFile(previous);
    }
  }

  async function discardIfCorrupt(file: DatabaseFile, error: unknown): Promise<void> {
    if (!isCorruptionSqlError(error) && !(error instanceof CorruptValueError)) {
      throw error;
    }
    logger.logError(`Threat database "${file.name}" is corrupt`, error);
    if (installed?.database === file.database) {
      installed = null;
    }
    await deleteFile(file);
    changes.publishChange('threat-db');
  }

  async function runOnInstalledFile<Result>(
    operation: (file: InstalledFile) => Promise<Result>,
  ): Promise<Result> {
    const file = installed;
    if (file === null) {
      throw new NoThreatDatabaseError('No threat database is installed');
    }
    try {
      return await operation(file);
    } catch (cause) {
      await discardIfCorrupt(file, cause);
      throw new NoThreatDatabaseError(`Threat database "${file.name}" was discarded`, { cause });
    }
  }

  function selectEntries<Value>(sql: string, parameters: string[]): Promise<Map<string, Value>> {
    return runOnInstalledFile(async ({ database }) => {
      const rows = await database.query<{ key: string; value: string | number }>(sql, parameters);
      return new Map(rows.map(({ key, value }) => [key, parseValue<Value>(value)]));
    });
  }

  async function installSnapshot(payload: Payload): Promise<void> {
    const file = createFile(FILE_NAMES[installed?.name === FILE_NAMES[0] ? 1 : 0]);
    await deleteFile(file);
    try {
      await file.database.runTransaction(async (transaction) => {
        await transaction.execute(CREATE_SCHEMA_SQL);
        await applyPayload(transaction, payload);
      });
    } catch (error) {
      await deleteFile(file);
      throw error;
    }
    await keepNewerFile(file);
  }

  function installDelta(payload: Payload): Promise<void> {
    return runOnInstalledFile(async (file) => {
      await file.database.runTransaction((transaction) => applyPayload(transaction, payload));
      await keepNewerFile(file);
    });
  }

  async function openFiles(): Promise<void> {
    for (const name of FILE_NAMES.filter((fileName) => fileName !== installed?.name)) {
      const file = createFile(name);
      try {
        await keepNewerFile(file);
      } catch (error) {
        await file.database.close();
        await discardIfCorrupt(file, error);
      }
    }
  }

  async function installPayload(payload: Payload): Promise<ThreatDbInfo> {
    const { fromVersion, version } = payload.manifest;
    const installedVersion = installed?.info.version ?? 0;
    if (version <= installedVersion) {
      throw new InvalidPayloadError(`Version ${version} is not newer than ${installedVersion}`);
    }
    if (fromVersion === null) {
      await installSnapshot(payload);
    } else if (fromVersion === installedVersion) {
      await installDelta(payload);
    } else {
      throw new InvalidPayloadError(`Delta is from ${fromVersion}, expected ${installedVersion}`);
    }
    return getManifestInfo(payload.manifest);
  }

  return {
    getInfo: () => installed?.info ?? null,
    getRevision: () => installed?.revision ?? null,

    openDatabase: () => enqueue(openFiles),

    findEntries: (table, keys) =>
      selectEntries(
        `SELECT requested.value AS key, entry.value FROM json_each(?) AS requested
         CROSS JOIN ${table} AS entry ON entry.key = ${buildKeySql(table, 'requested.value')}`,
        [JSON.stringify(keys)],
      ),

    listEntries: (table) => selectEntries(`SELECT key, value FROM ${table}`, []),

    countDomains: (afterKey, rowCount) =>
      runOnInstalledFile(({ database }) =>
        database.query(
          `SELECT value, count(*) AS count, max(key) AS lastKey
           FROM (SELECT key, value FROM domains WHERE key > ? ORDER BY key LIMIT ?)
           GROUP BY value ORDER BY lastKey`,
          [afterKey, rowCount],
        ),
      ),

    installPayload: (payload) => enqueue(() => installPayload(payload)),
  };
}
