import type { SqlExecutor } from '../../storage/database';
import { type FileStatus, UNCOVERED_STATUSES } from './file-records';
import type { RestoreFailure } from './restore-files';

export const VERSION_GROUPS = ['damaged', 'deleted', 'earlier'] as const;
export type VersionGroup = (typeof VERSION_GROUPS)[number];

export interface RestorableVersion {
  id: number;
  path: string;
  sizeBytes: number;
  copiedAt: number;
}

export interface Coverage {
  copiedCount: number;
  pendingCount: number;
  uncoveredCount: number;
  damagedCount: number;
}

export interface UncoveredFile {
  path: string;
  reason: (typeof UNCOVERED_STATUSES)[number];
}

export interface RestoreProgress {
  queuedCount: number;
  restoredCount: number;
  failedCount: number;
}

const GROUP_CONDITIONS: Record<VersionGroup, string> = {
  damaged: `status = 'damaged' AND replaced_at IS NULL`,
  // A file whose content is at another path was moved.
  deleted: `status IN ('missing', 'unindexed') AND replaced_at IS NULL AND NOT EXISTS
    (SELECT 1 FROM recovery_versions AS other CROSS JOIN recovery_files USING (path)
     WHERE other.sha256 = version.sha256 AND other.replaced_at IS NULL AND status = 'copied')`,
  earlier: `replaced_at IS NOT NULL OR status NOT IN ('copied', 'damaged', 'missing', 'unindexed')`,
};

export function listVersions(
  executor: SqlExecutor,
  group: VersionGroup,
): Promise<RestorableVersion[]> {
  return executor.query(
    `SELECT id, path, version.size_bytes AS sizeBytes, copied_at AS copiedAt
     FROM recovery_versions AS version JOIN recovery_files USING (path)
     WHERE ${GROUP_CONDITIONS[group]} ORDER BY path, id DESC`,
  );
}

export async function getCoverage(executor: SqlExecutor): Promise<Coverage> {
  const rows = await executor.query<{ status: FileStatus; count: number }>(
    'SELECT status, count(*) AS count FROM recovery_files GROUP BY status',
  );
  const countFiles = (...statuses: FileStatus[]): number =>
    rows.reduce((sum, { status, count }) => sum + (statuses.includes(status) ? count : 0), 0);
  return {
    copiedCount: countFiles('copied'),
    pendingCount: countFiles('pending'),
    // What an attack left behind is listed, but needs no copy.
    uncoveredCount: countFiles('over_budget', 'no_space', 'unreadable'),
    damagedCount: countFiles('damaged'),
  };
}

export function listUncoveredFiles(executor: SqlExecutor): Promise<UncoveredFile[]> {
  return executor.query(
    `SELECT path, status AS reason FROM recovery_files WHERE status IN (SELECT value FROM json_each(?))
     ORDER BY status = 'ciphertext', path`,
    [JSON.stringify(UNCOVERED_STATUSES)],
  );
}

export async function getRestoreProgress(executor: SqlExecutor): Promise<RestoreProgress> {
  const [progress] = await executor.query<RestoreProgress>(
    `SELECT total(state = 'queued') AS queuedCount, total(state = 'restored') AS restoredCount,
            total(state NOT IN ('queued', 'restored')) AS failedCount FROM recovery_restores`,
  );
  return progress ?? { queuedCount: 0, restoredCount: 0, failedCount: 0 };
}

export interface FailedRestore {
  id: number;
  path: string;
  failure: RestoreFailure;
}

export function listFailedRestores(executor: SqlExecutor): Promise<FailedRestore[]> {
  return executor.query(
    `SELECT id, path, state AS failure FROM recovery_restores JOIN recovery_versions ON id = version_id
     WHERE state NOT IN ('queued', 'restored') ORDER BY path`,
  );
}
