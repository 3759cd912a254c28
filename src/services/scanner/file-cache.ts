import type { FileInfo } from '../../platform/file-system';
import type { Sqlite, SqliteConnection, SqlValue } from '../../platform/sqlite';
import {
  createDatabase,
  createSqlExecutor,
  getSchemaVersion,
  isCorruptionSqlError,
} from '../../storage/database';
import { FACTS_VERSION, type FileFacts } from '../analysis/facts';
import { joinPath } from '../files/paths';

/** A file of its own: it can be rebuilt, so its commits need no sync and never delay the user's records. */
const DATABASE_NAME = 'file-cache.db';
const PAGE_ROW_COUNT = 256;

const RESET_SCHEMA_SQL = `
  DROP TABLE IF EXISTS files;
  CREATE TABLE files (
    id INTEGER PRIMARY KEY,
    path TEXT NOT NULL UNIQUE,
    fingerprint TEXT,
    is_app INTEGER NOT NULL,
    clean_revision TEXT,
    facts TEXT NOT NULL
  );
  PRAGMA user_version = ${FACTS_VERSION}`;

export interface CacheEntry {
  path: string;
  /** Null if the file may have changed unnoticed. A scan then reads it again, but a re-check still judges the facts. */
  fingerprint: string | null;
  isApp: boolean;
  facts: FileFacts;
}

export interface JudgedEntry extends CacheEntry {
  isClean: boolean;
}

/** `true` stands for the facts of a file that is marked clean. */
export type CachedFacts = FileFacts | true;

export interface FileCache {
  /** Returns one result per file: null unless its fingerprint is unchanged. A clean mark counts only for `revision`. */
  findFacts(
    files: readonly Pick<FileInfo, 'path' | 'fingerprint'>[],
    revision: string | null,
  ): Promise<(CachedFacts | null)[]>;
  /** Marks the entries with `isClean` for `revision`, as `markClean` does, and removes the marks of the others. */
  storeEntries(entries: readonly JudgedEntry[], revision: string | null): Promise<void>;
  /**
   * Records that `files` have no threat, which saves later scans their lookups. Take `revision` before judging.
   * Leaves out a file with a skip reason, and an APK, whose verdict also depends on how it was installed.
   */
  markClean(
    files: readonly Pick<CacheEntry, 'path' | 'facts'>[],
    revision: string | null,
  ): Promise<void>;
  deleteEntries(paths: readonly string[]): Promise<void>;
  /** Counts the entries at any depth below `directory`. */
  countEntries(directory: string): Promise<number>;
  /** Passes the entries at any depth below `directory` to `processPage`, which may change the cache. */
  forEachPage(
    directory: string,
    processPage: (entries: CacheEntry[]) => Promise<void>,
    signal?: AbortSignal,
  ): Promise<void>;
}

async function connect(sqlite: Sqlite): Promise<SqliteConnection> {
  const connection = await sqlite.openDatabase(DATABASE_NAME);
  try {
    await connection.execute('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
    if ((await getSchemaVersion(createSqlExecutor(connection))) !== FACTS_VERSION) {
      await connection.execute(RESET_SCHEMA_SQL);
    }
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Returns the exclusive bounds of the paths below `directory`. `0` is the character after `/`. */
function getPathBounds(directory: string): [string, string] {
  const prefix = joinPath(directory, '');
  return [prefix, `${prefix.slice(0, -1)}0`];
}

function canMarkClean({ skipReason, apk, members }: FileFacts): boolean {
  return !skipReason && !apk && !members?.some((member) => member.apk);
}

export function createFileCache(sqlite: Sqlite): FileCache {
  let isCorrupt = false;
  const database = createDatabase(async () => {
    if (isCorrupt) {
      await sqlite.deleteDatabase(DATABASE_NAME);
      isCorrupt = false;
    }
    return connect(sqlite);
  });

  /** After it rejects because the file is corrupt, the next call starts an empty cache. */
  async function query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    try {
      return await database.query<Row>(sql, parameters);
    } catch (error) {
      // SQLite has no checksums, so altered bytes in `facts` show only when it parses them.
      if (isCorruptionSqlError(error) || String(error).includes('malformed JSON')) {
        isCorrupt = true;
        await database.close();
      }
      throw error;
    }
  }

  return {
    async findFacts(files, revision) {
      // One JSON value crosses the native boundary much faster than a row per file.
      const [row] = await query<{ json: string }>(
        `SELECT json_group_array(json_array(fingerprint, json(iif(clean_revision = ?, 'true', facts)))) AS json
         FROM json_each(?) AS requested LEFT JOIN files ON files.path = requested.value`,
        [revision, JSON.stringify(files.map(({ path }) => path))],
      );
      const stored = JSON.parse(row?.json ?? '[]') as [fingerprint: string | null, CachedFacts][];
      return files.map(({ fingerprint }, index) =>
        stored[index]?.[0] === fingerprint ? stored[index][1] : null,
      );
    },

    async storeEntries(entries, revision) {
      const rows = entries.map(({ path, fingerprint, isApp, isClean, facts }) => [
        path,
        fingerprint,
        isApp,
        isClean && canMarkClean(facts) ? revision : null,
        facts,
      ]);
      await query(
        `INSERT INTO files (path, fingerprint, is_app, clean_revision, facts)
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value -> 4
         FROM json_each(?) WHERE true
         ON CONFLICT DO UPDATE
           SET fingerprint = excluded.fingerprint, is_app = excluded.is_app,
               clean_revision = excluded.clean_revision, facts = excluded.facts`,
        [JSON.stringify(rows)],
      );
    },

    async markClean(files, revision) {
      const rows = files
        .filter(({ facts }) => canMarkClean(facts))
        .map(({ path, facts }) => [path, facts.sha256]);
      if (rows.length > 0) {
        // Another check may have stored other content for the path meanwhile.
        await query(
          `UPDATE files SET clean_revision = ? FROM json_each(?) AS judged
           WHERE files.path = judged.value ->> 0 AND facts ->> 'sha256' = judged.value ->> 1`,
          [revision, JSON.stringify(rows)],
        );
      }
    },

    async deleteEntries(paths) {
      await query('DELETE FROM files WHERE path IN (SELECT value FROM json_each(?))', [
        JSON.stringify(paths),
      ]);
    },

    async countEntries(directory) {
      const [row] = await query<{ count: number }>(
        'SELECT count(*) AS count FROM files WHERE path > ? AND path < ?',
        getPathBounds(directory),
      );
      return row?.count ?? 0;
    },

    async forEachPage(directory, processPage, signal) {
      type Row = Omit<CacheEntry, 'isApp' | 'facts'> & { id: number; isApp: number; facts: string };
      for (let lastId: number | undefined = 0; lastId !== undefined && !signal?.aborted;) {
        const rows: Row[] = await query<Row>(
          `SELECT id, path, fingerprint, is_app AS isApp, json(facts) AS facts FROM files NOT INDEXED
           WHERE id > ? AND path > ? AND path < ? ORDER BY id LIMIT ?`,
          [lastId, ...getPathBounds(directory), PAGE_ROW_COUNT],
        );
        await processPage(
          rows.map(({ path, fingerprint, isApp, facts }) => ({
            path,
            fingerprint,
            isApp: isApp === 1,
            facts: JSON.parse(facts) as FileFacts,
          })),
        );
        lastId = rows.length < PAGE_ROW_COUNT ? undefined : rows.at(-1)?.id;
      }
    },
  };
}
