export type SqlValue = string | number | null;

/** One connection. It does not isolate concurrent callers; `storage/database.ts` does. */
export interface SqliteConnection {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement with positional `?` parameters and returns its rows, if any. */
  query<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** Databases are app-private and excluded from backups. Errors carry SQLite's own message text. */
export interface Sqlite {
  /** Creates the database if it does not exist. */
  openDatabase(name: string): Promise<SqliteConnection>;
  /** Deletes a closed database and its journal. Resolves also if it does not exist. */
  deleteDatabase(name: string): Promise<void>;
  /** Renames a closed database, without its journal. No database may have `targetName`. */
  renameDatabase(sourceName: string, targetName: string): Promise<void>;
}
