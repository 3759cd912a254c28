import pLimit from 'p-limit';

import type { Logger } from '../platform/logger';
import type { Sqlite, SqliteConnection } from '../platform/sqlite';
import {
  createDatabase,
  createSqlExecutor,
  type Database,
  getSchemaVersion,
  isCorruptionSqlError,
  runInTransaction,
  type SqlExecutor,
} from './database';
import { MIGRATIONS } from './migrations';

export const DATABASE_NAME = 'parapet.db';
export const CORRUPT_DATABASE_NAME = 'parapet-corrupt.db';

/**
 * Quarantine removes an original only after its record is on disk, so each commit syncs: once with WAL, and four times
 * with a rollback journal. The lock is not exclusive, because a React reload leaves the old connection open.
 */
const CONNECTION_PRAGMAS =
  'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON';

export interface RebuildContext {
  transaction: SqlExecutor;
  /** Queries the last corrupt database, which may be older than the lost one. Empty if that fails. */
  salvageRows<Row>(sql: string): Promise<Row[]>;
}

export type RebuildHandler = (context: RebuildContext) => Promise<void>;

/** The user's own records. A corrupt file is renamed and replaced. The write that found the corruption rejects. */
export interface AppDatabase extends Database {
  /**
   * `handler` runs in each new database before any other statement, so no caller sees a file without its row. It must
   * not await this database or a document with a backup. Call from a feature's factory.
   */
  addRebuildHandler(handler: RebuildHandler): void;
}

interface AppDatabaseOptions {
  logger?: Logger;
  /** Runs before a corrupt file is replaced. */
  onCorruption?(): Promise<void>;
}

export async function migrateDatabase(
  executor: SqlExecutor,
  migrations: readonly string[],
): Promise<void> {
  const schemaVersion = await getSchemaVersion(executor);
  if (schemaVersion > migrations.length) {
    throw new Error(
      `Schema version ${schemaVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index >= schemaVersion) {
      await runInTransaction(executor, (transaction) =>
        transaction.execute(`${migration}; PRAGMA user_version = ${index + 1}`),
      );
    }
  }
}

export function createAppDatabase(
  sqlite: Sqlite,
  { logger, onCorruption }: AppDatabaseOptions = {},
): AppDatabase {
  const rebuildHandlers: RebuildHandler[] = [];
  const enqueue = pLimit(1);
  const database = createDatabase(connect);

  async function salvageRows<Row>(sql: string): Promise<Row[]> {
    const corruptDatabase = createDatabase(() => sqlite.openDatabase(CORRUPT_DATABASE_NAME));
    try {
      return await corruptDatabase.query<Row>(sql);
    } catch (error) {
      logger?.logError(`Cannot read rows from "${CORRUPT_DATABASE_NAME}"`, error);
      return [];
    } finally {
      await corruptDatabase.close();
    }
  }

  async function rebuildIfNew(executor: SqlExecutor): Promise<void> {
    if ((await executor.query('SELECT 1 FROM pending_rebuild')).length > 0) {
      await runInTransaction(executor, async (transaction) => {
        for (const handler of rebuildHandlers) {
          await handler({ transaction, salvageRows });
        }
        await transaction.execute('DELETE FROM pending_rebuild');
      });
    }
  }

  async function connect(): Promise<SqliteConnection> {
    const connection = await sqlite.openDatabase(DATABASE_NAME);
    try {
      await connection.execute(CONNECTION_PRAGMAS);
      await migrateDatabase(createSqlExecutor(connection), MIGRATIONS);
      await rebuildIfNew(createSqlExecutor(connection));
      return connection;
    } catch (error) {
      await connection.close();
      throw error;
    }
  }

  async function replaceCorruptFile(error: unknown): Promise<void> {
    logger?.logError(`Database "${DATABASE_NAME}" is corrupt`, error);
    await onCorruption?.();
    await database.close();
    await sqlite.deleteDatabase(CORRUPT_DATABASE_NAME);
    await sqlite.renameDatabase(DATABASE_NAME, CORRUPT_DATABASE_NAME);
    // Removes the journals.
    await sqlite.deleteDatabase(DATABASE_NAME);
  }

  /** A write is not repeated, because it can depend on rows that are lost. */
  function runWithRecovery<Result>(
    operation: () => Promise<Result>,
    { isReadOnly } = { isReadOnly: false },
  ): Promise<Result> {
    return enqueue(async () => {
      try {
        return await operation();
      } catch (error) {
        if (!isCorruptionSqlError(error)) {
          throw error;
        }
        await replaceCorruptFile(error);
        if (isReadOnly) {
          return operation();
        }
        // Opens the new file now, so that the rebuild does not wait for the next caller.
        await getSchemaVersion(database);
        throw error;
      }
    });
  }

  return {
    addRebuildHandler: (handler) => void rebuildHandlers.push(handler),
    execute: (sql) => runWithRecovery(() => database.execute(sql)),
    query: (sql, parameters) =>
      runWithRecovery(() => database.query(sql, parameters), {
        isReadOnly: /^\s*SELECT/.test(sql),
      }),
    runTransaction: (operation) => runWithRecovery(() => database.runTransaction(operation)),
    close: () => enqueue(database.close),
  };
}
