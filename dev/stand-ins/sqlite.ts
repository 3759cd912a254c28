import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Sqlite, SqliteConnection, SqlValue } from '../../src/platform/sqlite';

export interface InMemorySqlite extends Sqlite {
  listDatabaseNames(): string[];
  /** Makes each statement that needs a new page fail with SQLITE_FULL. */
  setDiskFull(isDiskFull: boolean): void;
  /** Closes every connection as the end of a process does: open transactions roll back. */
  dropConnections(): void;
  /** Copies each open database to its image. One in a transaction keeps its previous image. */
  updateImages(): void;
}

const DEFAULT_MAX_PAGE_COUNT = 0xfffffffe;

/** `images` holds the content of each database file by name, and is updated in place. */
export async function createSqlite(
  images: Map<string, Uint8Array>,
  onChange: () => void,
): Promise<InMemorySqlite> {
  const sqlJs = await initSqlJs();
  const openDatabases = new Map<string, Database>();
  let isDiskFull = false;

  function applyPageLimit(database: Database): void {
    // SQLite raises a limit below the current size to that size.
    database.run(`PRAGMA max_page_count = ${isDiskFull ? 1 : DEFAULT_MAX_PAGE_COUNT}`);
  }

  function updateImage(database: Database, name: string): void {
    try {
      images.set(name, database.export());
    } catch (error) {
      // A corrupt database cannot be exported, and keeps the image that it was opened from.
      if (isIntact(database)) {
        throw error;
      }
    }
  }

  function closeDatabase(database: Database, name: string): void {
    if (isInTransaction(database)) {
      database.run('ROLLBACK');
    }
    updateImage(database, name);
    database.close();
    openDatabases.delete(name);
  }

  function assertClosed(name: string): void {
    if (openDatabases.has(name)) {
      throw new Error(`Database "${name}" already has an open connection`);
    }
  }

  function createConnection(database: Database, name: string): SqliteConnection {
    async function runOperation<Result>(action: () => Result): Promise<Result> {
      if (openDatabases.get(name) !== database) {
        throw new Error(`The connection to database "${name}" is closed`);
      }
      const result = action();
      onChange();
      return result;
    }

    return {
      execute: (sql) => runOperation(() => void database.exec(sql)),
      query: <Row>(sql: string, parameters: readonly SqlValue[]) =>
        runOperation(() => queryRows<Row>(database, sql, parameters)),
      close: () => runOperation(() => closeDatabase(database, name)),
    };
  }

  return {
    async openDatabase(name) {
      assertClosed(name);
      const database = new sqlJs.Database(images.get(name));
      openDatabases.set(name, database);
      if (isDiskFull) {
        applyPageLimit(database);
      }
      return createConnection(database, name);
    },
    async deleteDatabase(name) {
      assertClosed(name);
      images.delete(name);
      onChange();
    },
    async renameDatabase(sourceName, targetName) {
      assertClosed(sourceName);
      const image = images.get(sourceName);
      if (image === undefined || images.has(targetName)) {
        throw new Error(`Cannot rename database "${sourceName}" to "${targetName}"`);
      }
      images.set(targetName, image);
      images.delete(sourceName);
      onChange();
    },
    listDatabaseNames: () => [...new Set([...images.keys(), ...openDatabases.keys()])].sort(),
    setDiskFull(isFull) {
      isDiskFull = isFull;
      openDatabases.forEach(applyPageLimit);
    },
    dropConnections: () => openDatabases.forEach(closeDatabase),
    updateImages() {
      for (const [name, database] of openDatabases) {
        if (!isInTransaction(database)) {
          updateImage(database, name);
        }
      }
    },
  };
}

function queryRows<Row>(database: Database, sql: string, parameters: readonly SqlValue[]): Row[] {
  const statement = database.prepare(sql, [...parameters]);
  try {
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** sql.js has no `sqlite3_get_autocommit`. `BEGIN` fails exactly when a transaction is open. */
function isInTransaction(database: Database): boolean {
  try {
    database.run('BEGIN; COMMIT');
    return false;
  } catch {
    return true;
  }
}

function isIntact(database: Database): boolean {
  try {
    return database.exec('PRAGMA quick_check')[0]?.values[0]?.[0] === 'ok';
  } catch {
    return false;
  }
}
