import { openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite, SqlValue } from '../sqlite';
import { files } from './file-system';
import { escapeParameter, unescapeRow } from './reserved-prefix';

// The main file goes first: SQLite discards a journal without a database, but not the reverse.
const DATABASE_FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

export function createSqlite(directory: string): Sqlite {
  return {
    async openDatabase(name) {
      // By default expo-sqlite shares one connection among all callers that open the same name.
      const database = await openDatabaseAsync(name, { useNewConnection: true }, directory);
      return {
        execute: (sql) => database.execAsync(sql),
        async query<Row>(sql: string, parameters: readonly SqlValue[]) {
          const rows = await database.getAllAsync<Row & Record<string, unknown>>(
            sql,
            parameters.map(escapeParameter),
          );
          rows.forEach(unescapeRow);
          return rows;
        },
        close: () => database.closeAsync(),
      };
    },

    renameDatabase: (sourceName, targetName) =>
      files.renameFile(`${directory}/${sourceName}`, `${directory}/${targetName}`),

    // expo-sqlite's deleteDatabaseAsync leaves the journals, and rejects if the database is missing.
    async deleteDatabase(name) {
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        await files.deleteFile(`${directory}/${name}${suffix}`);
      }
    },
  };
}
