import { FileError } from '../../platform/file-system';
import { BATCH_FILE_COUNT, limitBatchSize, mapConcurrently } from '../background/file-batches';
import { getStorageFailure, type StorageFailure } from '../files/storage-failure';
import { createRecord, saveRecords } from './file-records';
import { inspectBatch } from './inspect-files';
import { isInDirectories, listReadableVolumes, type RecoveryContext } from './recovery-context';
import { planRestore, type QueuedRestore, type RestorePlan, writeVersion } from './restore-version';

export type RestoreFailure = StorageFailure | 'copy_damaged' | 'volume_unavailable';

interface RestoreResult {
  item: QueuedRestore;
  state: 'restored' | RestoreFailure;
}

function reportFailure(
  { platform }: RecoveryContext,
  item: QueuedRestore,
  error: unknown,
): RestoreResult {
  if (!(error instanceof FileError) || error.code === 'io_error') {
    platform.logger.logError(`Cannot restore version ${item.versionId}`, error);
  }
  return { item, state: getStorageFailure(error) };
}

/** Returns a result if there is nothing to write. */
async function prepareItem(
  context: RecoveryContext,
  item: QueuedRestore,
  volumes: readonly string[],
): Promise<RestorePlan | RestoreResult> {
  if (!isInDirectories(volumes, item.path)) {
    return { item, state: 'volume_unavailable' };
  }
  try {
    return (await planRestore(context, item)) ?? { item, state: 'restored' };
  } catch (error) {
    return reportFailure(context, item, error);
  }
}

/** Omits each plan that uses a path of an earlier one, as two versions of one file do. The next batch plans it again. */
function omitConflicts(plans: readonly RestorePlan[]): RestorePlan[] {
  const usedPaths = new Set<string>();
  return plans.filter(({ path, targetPath, damagedFile }) => {
    const paths = [path, targetPath, damagedFile?.path ?? path];
    const hasConflict = paths.some((candidate) => usedPaths.has(candidate));
    paths.forEach((usedPath) => usedPaths.add(usedPath));
    return !hasConflict;
  });
}

/** Precedes the writes, so that a crash neither restores a version twice nor lets a damaged file be copied. */
function savePlans(
  { database, platform }: RecoveryContext,
  plans: readonly RestorePlan[],
): Promise<void> {
  const now = platform.clock.getWallTime();
  const damagedRecords = plans.flatMap(({ damagedFile }) =>
    damagedFile ? { ...createRecord(damagedFile.path, 'ciphertext', now), ...damagedFile } : [],
  );
  return database.runTransaction(async (transaction) => {
    await saveRecords(transaction, damagedRecords);
    await transaction.query(
      `UPDATE recovery_restores SET target_path = value ->> 1 FROM json_each(?) WHERE version_id = value ->> 0`,
      [JSON.stringify(plans.map(({ versionId, targetPath }) => [versionId, targetPath]))],
    );
  });
}

/** Returns false if the queue is empty. */
async function restoreBatch(context: RecoveryContext): Promise<boolean> {
  const { database } = context;
  const items = await database.query<QueuedRestore>(
    `SELECT version_id AS versionId, path, sha256, version.size_bytes AS sizeBytes,
            status = 'damaged' AS isDamaged, target_path AS targetPath
     FROM recovery_restores JOIN recovery_versions AS version ON id = version_id JOIN recovery_files USING (path)
     WHERE state = 'queued' LIMIT ${BATCH_FILE_COUNT}`,
  );
  if (items.length === 0) {
    return false;
  }
  const volumes = await listReadableVolumes(context.platform);
  const outcomes = await mapConcurrently(limitBatchSize(items), (item) =>
    prepareItem(context, item, volumes),
  );
  const plans = omitConflicts(outcomes.filter((outcome) => 'versionId' in outcome));
  await savePlans(context, plans);
  const writeResults = await mapConcurrently(plans, (item) =>
    writeVersion(context, item).then(
      (state): RestoreResult => ({ item, state }),
      (error: unknown) => reportFailure(context, item, error),
    ),
  );

  const results = [...outcomes.filter((outcome) => 'state' in outcome), ...writeResults];
  const restoredPaths = results.flatMap(({ item, state }) =>
    state === 'restored' ? item.path : [],
  );
  // Inspecting these removes the record of a damaged file that was not renamed after all.
  const damagedPaths = plans.flatMap(({ damagedFile }) => damagedFile?.path ?? []);
  await inspectBatch(context, [...new Set([...restoredPaths, ...damagedPaths])], volumes);
  await database.query(
    `UPDATE recovery_restores SET state = value ->> 1 FROM json_each(?) WHERE version_id = value ->> 0`,
    [JSON.stringify(results.map(({ item, state }) => [item.versionId, state]))],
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
