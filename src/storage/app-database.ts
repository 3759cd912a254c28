import type { Sqlite } from '../platform/sqlite';
import {
  createDatabase,
  createSqlExecutor,
  type Database,
  getSchemaVersion,
  runInTransaction,
  type SqlExecutor,
} from './database';
import { MIGRATIONS } from './migrations';

const DATABASE_NAME = 'parapet.db';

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

/** The database of the user's own records. The threat database has separate files. */
export function createAppDatabase(sqlite: Sqlite): Database {
  return createDatabase(async () => {
    const connection = await sqlite.openDatabase(DATABASE_NAME);
    try {
      // Quarantine removes an original only after its record is on disk, which needs a sync at each commit.
      await connection.execute('PRAGMA synchronous = EXTRA; PRAGMA foreign_keys = ON');
      await migrateDatabase(createSqlExecutor(connection), MIGRATIONS);
      return connection;
    } catch (error) {
      await connection.close();
      throw error;
    }
  });
}
