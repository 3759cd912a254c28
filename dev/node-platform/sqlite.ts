import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import type { Sqlite, SqlValue } from '../../src/platform/sqlite';

export interface NodeSqlite extends Sqlite {
  closeConnections(): void;
  /** No connection may be open. */
  deleteAllDatabases(): void;
}

export function createNodeSqlite(directory: string): NodeSqlite {
  const databases: Database[] = [];

  return {
    async openDatabase(name) {
      mkdirSync(directory, { recursive: true });
      const database = new Database(join(directory, name));
      databases.push(database);
      return {
        execute: async (sql) => database.exec(sql),
        query: async <Row>(sql: string, parameters: readonly SqlValue[]) =>
          database.all(sql, [...parameters]) as Row[],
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
    deleteAllDatabases: () => rmSync(directory, { recursive: true, force: true }),
  };
}
