import type { SqlValue } from '../../platform/sqlite';
import type { SqlExecutor } from '../../storage/database';
import { getParentDirectory } from '../files/paths';

/** Why the present content of a file has no copy. `ciphertext`: it is what an attack left of another file. */
export const UNCOVERED_STATUSES = ['over_budget', 'no_space', 'unreadable', 'ciphertext'] as const;

/**
 * - `copied`: its newest version has its present content.
 * - `pending`: it waits to be copied.
 * - `damaged`: it was encrypted or replaced. Its newest version is the last good one, and never expires.
 * - `missing`: it was deleted or moved.
 * - `unindexed`: its copy outlived the database, and `path` is where a restore writes it. It never expires.
 */
export type FileStatus =
  | 'copied'
  | 'pending'
  | 'damaged'
  | 'missing'
  | 'unindexed'
  | (typeof UNCOVERED_STATUSES)[number];

export interface FileRecord {
  path: string;
  status: FileStatus;
  /** Null if no file is at `path`. */
  fingerprint: string | null;
  sizeBytes: number;
  /** 1 if it started with random bytes of no known format when it appeared. */
  isOpaque: number;
  createdAt: number;
  changedAt: number;
  /** When a change that counts toward an alert was seen. */
  evidenceAt: number | null;
  /** Its newest version. */
  copy: { sha256: string; sizeBytes: number; copiedAt: number } | null;
}

/** `condition` refers to the table as `file`, and may end with ORDER BY and LIMIT. */
export async function selectRecords(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<FileRecord[]> {
  const rows = await executor.query<
    Omit<FileRecord, 'copy'> & { sha256: string | null; copySizeBytes: number; copiedAt: number }
  >(
    `SELECT file.path, status, fingerprint, file.size_bytes AS sizeBytes, is_opaque AS isOpaque,
            created_at AS createdAt, changed_at AS changedAt, evidence_at AS evidenceAt,
            sha256, version.size_bytes AS copySizeBytes, copied_at AS copiedAt
     FROM recovery_files AS file
     LEFT JOIN recovery_versions AS version ON version.path = file.path AND replaced_at IS NULL
     WHERE ${condition}`,
    parameters,
  );
  return rows.map(({ sha256, copySizeBytes, copiedAt, ...record }) => ({
    ...record,
    copy: sha256 === null ? null : { sha256, sizeBytes: copySizeBytes, copiedAt },
  }));
}

export function findRecords(
  executor: SqlExecutor,
  paths: readonly string[],
): Promise<FileRecord[]> {
  return selectRecords(executor, 'file.path IN (SELECT value FROM json_each(?))', [
    JSON.stringify(paths),
  ]);
}

export function createRecord(path: string, status: FileStatus, now: number): FileRecord {
  const unknownFacts = { fingerprint: '', sizeBytes: 0, isOpaque: 0, evidenceAt: null, copy: null };
  return { ...unknownFacts, path, status, createdAt: now, changedAt: now };
}

/** Leaves the versions as they are. */
export async function saveRecords(
  executor: SqlExecutor,
  records: readonly FileRecord[],
): Promise<void> {
  const rows = records.map((record) => ({ ...record, directory: getParentDirectory(record.path) }));
  await executor.query(
    `INSERT INTO recovery_files
       (path, directory, status, fingerprint, size_bytes, is_opaque, created_at, changed_at, evidence_at)
     SELECT value ->> 'path', value ->> 'directory', value ->> 'status', value ->> 'fingerprint',
            value ->> 'sizeBytes', value ->> 'isOpaque', value ->> 'createdAt', value ->> 'changedAt',
            value ->> 'evidenceAt'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET status = excluded.status, fingerprint = excluded.fingerprint,
       size_bytes = excluded.size_bytes, is_opaque = excluded.is_opaque, changed_at = excluded.changed_at,
       evidence_at = excluded.evidence_at`,
    [JSON.stringify(rows)],
  );
}

/** Also deletes their versions. `deleteUnusedCopies` then frees the space. */
export async function deleteRecords(
  executor: SqlExecutor,
  paths: readonly string[],
): Promise<void> {
  await executor.query(
    'DELETE FROM recovery_files WHERE path IN (SELECT value FROM json_each(?))',
    [JSON.stringify(paths)],
  );
}

/** The recorded paths at any depth below `directories`. */
export async function listPathsBelow(
  executor: SqlExecutor,
  directories: readonly string[],
): Promise<{ path: string; fingerprint: string }[]> {
  // '0' is the character after '/'.
  return executor.query(
    `SELECT file.path, fingerprint FROM json_each(?) AS root CROSS JOIN recovery_files AS file
     WHERE file.path > root.value || '/' AND file.path < root.value || '0' AND fingerprint IS NOT NULL`,
    [JSON.stringify(directories)],
  );
}

export async function getUsedBytes(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.query<{ usedBytes: number }>(
    'SELECT total(size_bytes) AS usedBytes FROM (SELECT DISTINCT size_bytes, sha256 FROM recovery_versions)',
  );
  return row?.usedBytes ?? 0;
}
