import pLimit from 'p-limit';

import type { SqliteConnection, SqlValue } from '../platform/sqlite';

export interface SqlExecutor {
  execute(sql: string): Promise<void>;
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** Commits if `operation` resolves and rolls back if it rejects. `operation` must use only its argument. */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export function isDiskFullSqlError(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}

export function isCorruptionSqlError(error: unknown): boolean {
  return /disk image is malformed|file is not a database|malformed database schema|unsupported file format/.test(
    String(error),
  );
}

export function createSqlExecutor(connection: SqliteConnection): SqlExecutor {
  return {
    execute: (sql) => connection.execute(sql),
    query: (sql, parameters = []) => connection.query(sql, parameters),
  };
}

export async function runInTransaction<Result>(
  executor: SqlExecutor,
  operation: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await executor.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation(executor);
    await executor.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; ROLLBACK then fails, and `error` is the cause to report.
    await Promise.allSettled([executor.execute('ROLLBACK')]);
    throw error;
  }
}

/** Connects on first use and runs one call at a time, so that no statement lands in another caller's transaction. */
export function createDatabase(connect: () => Promise<SqliteConnection>): Database {
  const enqueue = pLimit(1);
  let connection: SqliteConnection | null = null;

  function runExclusively<Result>(
    operation: (executor: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return enqueue(async () => {
      connection ??= await connect();
      return operation(createSqlExecutor(connection));
    });
  }

  return {
    execute: (sql) => runExclusively((executor) => executor.execute(sql)),
    query: (sql, parameters) => runExclusively((executor) => executor.query(sql, parameters)),
    runTransaction: (operation) =>
      runExclusively((executor) => runInTransaction(executor, operation)),
    close: () =>
      enqueue(async () => {
        await connection?.close();
        connection = null;
      }),
  };
}

export async function getSchemaVersion(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.query<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}
