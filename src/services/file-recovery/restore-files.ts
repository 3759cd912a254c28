import { FileError, type FileInfo } from '../../platform/file-system';
import { compareContent, copyAndVerify, findFile, findUnusedPath } from '../files/file-checks';
import { getFileName, getParentDirectory, joinPath } from '../files/paths';
import { getStorageFailure, type StorageFailure } from '../files/storage-failure';
import { createRecord, saveRecords } from './file-records';
import { inspectBatch } from './inspect-files';
import {
  getCopyPath,
  isInDirectories,
  listReadableVolumes,
  mapConcurrently,
  type RecoveryContext,
} from './recovery-context';

const BATCH_FILE_COUNT = 16;
/** A name has at most 255 bytes, and a character at most 4. */
const MAX_KEPT_NAME_LENGTH = 60;

export type RestoreFailure = StorageFailure | 'copy_damaged' | 'volume_unavailable';
export type RestoreState = 'queued' | 'restored' | RestoreFailure;

interface QueuedRestore {
  versionId: number;
  path: string;
  sha256: string;
  isDamaged: number;
  /** The other name that an earlier attempt chose. */
  targetPath: string | null;
}

/** Renames a damaged file to NAME.damaged, and keeps that from being copied. */
async function renameDamagedFile(context: RecoveryContext, file: FileInfo): Promise<void> {
  const { files, clock } = context.platform;
  const name = Array.from(getFileName(file.path)).slice(-MAX_KEPT_NAME_LENGTH).join('');
  const path = await findUnusedPath(files, getParentDirectory(file.path), `${name}.damaged`);
  const record = createRecord(path, 'ciphertext', clock.getWallTime());
  await saveRecords(context.database, [{ ...record, sizeBytes: file.sizeBytes }]);
  await files.renameFile(file.path, path);
}

/** Returns a path that no file has: the original one, unless an intact file is there. */
async function prepareTargetPath(context: RecoveryContext, item: QueuedRestore): Promise<string> {
  const { files } = context.platform;
  const currentFile = await findFile(files, item.path);
  if (currentFile === null) {
    return item.path;
  }
  if (item.isDamaged && currentFile.type === 'file' && currentFile.path === item.path) {
    await renameDamagedFile(context, currentFile);
    return item.path;
  }
  const path = await findUnusedPath(files, getParentDirectory(item.path), getFileName(item.path));
  await context.database.query(
    'UPDATE recovery_restores SET target_path = ? WHERE version_id = ?',
    [path, item.versionId],
  );
  return path;
}

async function isRestored({ platform }: RecoveryContext, item: QueuedRestore): Promise<boolean> {
  const path = item.targetPath ?? item.path;
  const [hash] = await platform.files.hashFiles([path]);
  return hash !== undefined && 'sha256' in hash && hash.sha256 === item.sha256;
}

/** The file appears whole and verified, or not at all. Safe to repeat after a crash at any step. */
async function restoreVersion(
  context: RecoveryContext,
  item: QueuedRestore,
): Promise<RestoreState> {
  const { files, recoveryStorage } = context.platform;
  const directory = getParentDirectory(item.path);
  const temporaryPath = joinPath(directory, `.parapet-recovery-${item.versionId}.tmp`);
  const copyPath = getCopyPath(context.platform, item.sha256);
  if (await isRestored(context, item)) {
    return 'restored';
  }
  await recoveryStorage.createDirectories(directory);
  await files.deleteFile(temporaryPath);
  try {
    await copyAndVerify(files, copyPath, temporaryPath, item.sha256);
    await files.renameFile(temporaryPath, await prepareTargetPath(context, item));
    return 'restored';
  } catch (error) {
    await files.deleteFile(temporaryPath);
    if ((await compareContent(files, copyPath, item.sha256)) !== 'unchanged') {
      return 'copy_damaged';
    }
    throw error;
  }
}

async function attemptRestore(
  context: RecoveryContext,
  item: QueuedRestore,
): Promise<RestoreState> {
  try {
    return await restoreVersion(context, item);
  } catch (error) {
    if (!(error instanceof FileError) || error.code === 'io_error') {
      context.platform.logger.logError(`Cannot restore version ${item.versionId}`, error);
    }
    return getStorageFailure(error);
  }
}

/** Returns false if the queue is empty. */
async function restoreBatch(context: RecoveryContext): Promise<boolean> {
  const { database } = context;
  const queuedItems = await database.query<QueuedRestore>(
    `SELECT version_id AS versionId, path, sha256, status = 'damaged' AS isDamaged, target_path AS targetPath
     FROM recovery_restores JOIN recovery_versions ON id = version_id JOIN recovery_files USING (path)
     WHERE state = 'queued' LIMIT ${BATCH_FILE_COUNT}`,
  );
  // Two versions of one file would compete for a name, so the second waits for the next batch.
  const items = [...new Map(queuedItems.map((item) => [item.path, item])).values()];
  if (items.length === 0) {
    return false;
  }
  const volumes = await listReadableVolumes(context.platform);
  const results = await mapConcurrently(items, async (item) => ({
    ...item,
    state: isInDirectories(volumes, item.path)
      ? await attemptRestore(context, item)
      : ('volume_unavailable' satisfies RestoreState),
  }));
  const restoredPaths = results.filter(({ state }) => state === 'restored').map(({ path }) => path);
  await inspectBatch(context, restoredPaths, volumes);
  await database.query(
    `UPDATE recovery_restores SET state = value ->> 'state' FROM json_each(?)
     WHERE version_id = value ->> 'versionId'`,
    [JSON.stringify(results)],
  );
  context.changes.publishChange('file-recovery');
  return true;
}

export async function restoreQueuedVersions(context: RecoveryContext): Promise<void> {
  for (let hasRestored = true; hasRestored;) {
    hasRestored = await context.runExclusively(() => restoreBatch(context));
  }
}

/** Adds to a running restore, and otherwise replaces the last one's result. */
export function queueVersions(
  context: RecoveryContext,
  versionIds: readonly number[],
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await transaction.execute(
      `DELETE FROM recovery_restores WHERE NOT EXISTS (SELECT 1 FROM recovery_restores WHERE state = 'queued')`,
    );
    await transaction.query(
      `INSERT INTO recovery_restores (version_id, state)
       SELECT id, 'queued' FROM recovery_versions WHERE id IN (SELECT value FROM json_each(?))
       ON CONFLICT DO UPDATE SET state = 'queued'`,
      [JSON.stringify(versionIds)],
    );
  });
}
