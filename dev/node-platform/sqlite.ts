import { renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { DatabaseSync, type DatabaseSyncInstance } from '@photostructure/sqlite';

import type { Sqlite, SqlValue } from '../../src/platform/sqlite';

export interface NodeSqlite extends Sqlite {
  closeConnections(): void;
}

export function createNodeSqlite(directory: string): NodeSqlite {
  const databases: DatabaseSyncInstance[] = [];

  return {
    async openDatabase(name) {
      const database = new DatabaseSync(join(directory, name));
      databases.push(database);
      return {
        execute: async (sql) => database.exec(sql),
        query: async <Row>(sql: string, parameters: readonly SqlValue[]) =>
          database.prepare(sql).all(...parameters) as Row[],
        close: async () => database.close(),
      };
    },
    async deleteDatabase(name) {
      for (const suffix of ['', '-journal', '-wal', '-shm']) {
        rmSync(join(directory, name + suffix), { force: true });
      }
    },
    renameDatabase: async (sourceName, targetName) =>
      renameSync(join(directory, sourceName), join(directory, targetName)),
    closeConnections: () =>
      databases.filter(({ isOpen }) => isOpen).forEach((database) => database.close()),
  };
}
