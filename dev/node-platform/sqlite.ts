import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import type { Sqlite, SqlValue } from '../../src/platform/sqlite';

/** From this length on, a string is bound as bytes. */
const MIN_ENCODED_LENGTH = 256;

export interface NodeSqlite extends Sqlite {
  closeConnections(): void;
  /** The library locks a database with a directory, which a killed process leaves behind. */
  deleteStaleLocks(): void;
}

/**
 * The library encodes a string in a JavaScript loop, where a phone's SQLite uses native code. A long string is
 * therefore encoded by Node and cast back to text. No statement has a `?` inside a literal.
 */
function runQuery(database: Database, sql: string, parameters: readonly SqlValue[]): unknown[] {
  const values = parameters.map((value) =>
    typeof value === 'string' && value.length >= MIN_ENCODED_LENGTH ? Buffer.from(value) : value,
  );
  let index = 0;
  const castSql = sql.replaceAll('?', () =>
    Buffer.isBuffer(values[index++]) ? 'CAST(? AS TEXT)' : '?',
  );
  return database.all(castSql, values);
}

/** Only one process may use `directory` at a time. */
export function createNodeSqlite(directory: string): NodeSqlite {
  const databases: Database[] = [];
  mkdirSync(directory, { recursive: true });

  return {
    async openDatabase(name) {
      const database = new Database(join(directory, name));
      databases.push(database);
      // The library supports WAL only in this mode, and otherwise locks and unlocks for each statement.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      return {
        execute: async (sql) => database.exec(sql),
        query: async <Row>(sql: string, parameters: readonly SqlValue[]) =>
          runQuery(database, sql, parameters) as Row[],
        close: async () => database.close(),
      };
    },
    async deleteDatabase(name) {
      for (const suffix of ['', '-journal', '-wal']) {
        rmSync(join(directory, name + suffix), { force: true });
      }
    },
    closeConnections: () =>
      databases.filter(({ isOpen }) => isOpen).forEach((database) => database.close()),
    deleteStaleLocks: () =>
      readdirSync(directory)
        .filter((name) => name.endsWith('.lock'))
        .forEach((name) => rmSync(join(directory, name), { recursive: true })),
  };
}
