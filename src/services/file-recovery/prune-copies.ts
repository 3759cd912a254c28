import { millisecondsInDay } from 'date-fns/constants';

import type { SqlExecutor } from '../../storage/database';
import { listFiles } from '../files/file-checks';
import { getFileName } from '../files/paths';
import { findAlertTime } from './attack-alert';
import { deleteRecords } from './file-records';
import {
  getCopyPath,
  isInDirectories,
  listActiveDirectories,
  type RecoveryContext,
} from './recovery-context';

/** How long a deleted file or an earlier version is kept. A full budget never shortens it. */
export const RETENTION_DAY_COUNT = 30;
const RETENTION_MS = RETENTION_DAY_COUNT * millisecondsInDay;

/** An earlier version of a file that is intact, unless it is its last trusted one or waits to be restored. */
const IS_PRUNABLE = `replaced_at IS NOT NULL
  AND id IS NOT (SELECT max(id) FROM recovery_versions WHERE path = version.path AND is_trusted)
  AND id NOT IN (SELECT version_id FROM recovery_restores WHERE state = 'queued')
  AND (SELECT status FROM recovery_files WHERE path = version.path) != 'damaged'`;

/** An `unindexed` record is redundant once the file that has its content is on record again. */
const DELETE_REINDEXED_FILES_SQL = `DELETE FROM recovery_files AS file WHERE status = 'unindexed' AND EXISTS
  (SELECT 1 FROM recovery_versions AS own JOIN recovery_versions AS other USING (sha256)
   WHERE own.path = file.path AND other.path != file.path)`;

/**
 * Keeps the first and the last of the earlier versions of `path`, so that repeated writes can neither fill the budget
 * nor displace the version from before them. Returns the hashes of the deleted versions.
 */
export async function deleteIntermediateVersions(
  transaction: SqlExecutor,
  path: string,
): Promise<string[]> {
  const rows = await transaction.query<{ sha256: string }>(
    `DELETE FROM recovery_versions AS version WHERE path = ?1 AND ${IS_PRUNABLE}
     AND id > (SELECT min(id) FROM recovery_versions WHERE path = ?1)
     AND id < (SELECT max(id) FROM recovery_versions WHERE path = ?1 AND replaced_at IS NOT NULL)
     RETURNING sha256`,
    [path],
  );
  return rows.map(({ sha256 }) => sha256);
}

export async function deleteCopyIfUnused(context: RecoveryContext, sha256: string): Promise<void> {
  const { database, platform } = context;
  const users = await database.query('SELECT 1 FROM recovery_versions WHERE sha256 = ?', [sha256]);
  if (users.length === 0) {
    await platform.files.deleteFile(getCopyPath(platform, sha256));
  }
}

/** Also removes what an interrupted copy left. The caller holds `runExclusively`. */
export async function deleteUnusedCopies({ database, platform }: RecoveryContext): Promise<void> {
  const { copyDirectory } = platform.recoveryStorage;
  const rows = await database.query<{ sha256: string }>('SELECT sha256 FROM recovery_versions');
  const usedHashes = new Set(rows.map(({ sha256 }) => sha256));
  for (const { path } of await listFiles(platform.files, copyDirectory)) {
    if (!usedHashes.has(getFileName(path))) {
      await platform.files.deleteFile(path);
    }
  }
}

/** Deletes expired copies and those of deselected directories. The caller holds `runExclusively`. */
export async function pruneCopies(context: RecoveryContext): Promise<void> {
  const { database, expiryClock, settings } = context;
  const { isEnabled, directories } = await settings.read();
  if (!isEnabled || (await findAlertTime(database)) !== null) {
    return;
  }
  const activeDirectories = await listActiveDirectories(context);
  const expiryTime = await expiryClock.getExpiryTime(RETENTION_MS, RETENTION_MS);
  const rows = await database.query<{ path: string; isExpired: number }>(
    `SELECT path, status = 'missing' AND changed_at < ? AS isExpired FROM recovery_files
     WHERE status NOT IN ('damaged', 'unindexed') AND path NOT IN
       (SELECT path FROM recovery_restores JOIN recovery_versions ON id = version_id WHERE state = 'queued')`,
    [expiryTime],
  );
  const obsoletePaths = rows
    .filter(
      ({ path, isExpired }) =>
        !isInDirectories(directories ?? [], path) ||
        (isExpired === 1 && isInDirectories(activeDirectories, path)),
    )
    .map(({ path }) => path);
  await database.runTransaction(async (transaction) => {
    await deleteRecords(transaction, obsoletePaths);
    await transaction.execute(DELETE_REINDEXED_FILES_SQL);
    await transaction.query(
      `DELETE FROM recovery_versions AS version WHERE replaced_at < ? AND ${IS_PRUNABLE}`,
      [expiryTime],
    );
  });
  await deleteUnusedCopies(context);
}
