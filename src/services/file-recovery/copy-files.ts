import { FileError, type FileHash, isFileError } from '../../platform/file-system';
import type { SqlExecutor } from '../../storage/database';
import { BATCH_FILE_COUNT, limitBatchSize, mapConcurrently } from '../background/file-batches';
import { compareContent, copyAndVerify, findFile, unwrapResult } from '../files/file-checks';
import { BURST_WINDOW_MS, findAlertTime } from './attack-alert';
import { type FileRecord, getUsedBytes, saveRecords, selectRecords } from './file-records';
import { type ChangeVerdict, judgeChange } from './judge-change';
import { deleteCopyIfUnused, deleteIntermediateVersions } from './prune-copies';
import { getCopyPath, listActiveDirectories, type RecoveryContext } from './recovery-context';

/** Twice the level at which Android reports that storage is running out. */
export const RESERVED_FREE_BYTES = 1e9;

interface Capacity {
  remainingBytes: number;
  /** The status of a file that does not fit. */
  limit: 'over_budget' | 'no_space';
}

interface CopyResult {
  record: FileRecord;
  newVersion?: { sha256: string; sizeBytes: number; isTrusted: boolean };
}

async function getCapacity({ database, platform, settings }: RecoveryContext): Promise<Capacity> {
  const budgetBytes = (await settings.read()).budgetBytes - (await getUsedBytes(database));
  const freeBytes = (await platform.recoveryStorage.getFreeBytes()) - RESERVED_FREE_BYTES;
  return budgetBytes <= freeBytes
    ? { remainingBytes: budgetBytes, limit: 'over_budget' }
    : { remainingBytes: freeBytes, limit: 'no_space' };
}

/** Stores the content unless an intact copy of it exists. Returns false if it does not fit. */
async function storeContent(
  { platform }: RecoveryContext,
  { path, sha256, sizeBytes }: FileHash,
  capacity: Capacity,
): Promise<boolean> {
  const { files } = platform;
  const copyPath = getCopyPath(platform, sha256);
  const copyState = await compareContent(files, copyPath, sha256);
  if (copyState === 'unchanged') {
    return true;
  }
  if (sizeBytes > capacity.remainingBytes) {
    return false;
  }
  capacity.remainingBytes -= sizeBytes;
  if (copyState === 'changed') {
    await files.deleteFile(copyPath);
  }
  try {
    await copyAndVerify(files, path, copyPath, sha256);
  } catch (error) {
    await files.deleteFile(copyPath);
    throw error;
  }
  return true;
}

/** Judges the stored bytes, because the file can change again after its inspection. */
async function judgeStoredContent(
  { platform }: RecoveryContext,
  oldCopy: FileRecord['copy'],
  { sha256, sizeBytes }: FileHash,
): Promise<ChangeVerdict> {
  if (oldCopy === null) {
    return 'edited';
  }
  const oldPath = getCopyPath(platform, oldCopy.sha256);
  if ((await findFile(platform.files, oldPath)) === null) {
    return 'edited';
  }
  return judgeChange(
    platform.files,
    { path: oldPath, sizeBytes: oldCopy.sizeBytes },
    { path: getCopyPath(platform, sha256), sizeBytes },
  );
}

async function copyFile(
  context: RecoveryContext,
  record: FileRecord,
  capacity: Capacity,
  storeResults: Map<string, Promise<boolean>>,
): Promise<CopyResult> {
  const { files, clock } = context.platform;
  const hash = unwrapResult<FileHash>(record.path, await files.hashFiles([record.path]));
  if (hash === null) {
    throw new FileError('not_found', record.path);
  }
  // Files of one batch that have equal content share one write.
  const isStored = storeResults.get(hash.sha256) ?? storeContent(context, hash, capacity);
  storeResults.set(hash.sha256, isStored);
  if (!(await isStored)) {
    return { record: { ...record, status: capacity.limit } };
  }
  const { sha256, sizeBytes } = hash;
  const copiedRecord: FileRecord = { ...record, status: 'copied', evidenceAt: null };
  if (sha256 === record.copy?.sha256) {
    return { record: copiedRecord };
  }
  const verdict = await judgeStoredContent(context, record.copy, hash);
  if (verdict === 'damaged') {
    return { record: { ...record, status: 'damaged', evidenceAt: clock.getWallTime() } };
  }
  const isTrusted = verdict === 'edited' || verdict === 'converted';
  return { record: copiedRecord, newVersion: { sha256, sizeBytes, isTrusted } };
}

/** Returns the hashes of the versions that the new ones displace. */
async function addVersions(
  transaction: SqlExecutor,
  results: readonly CopyResult[],
  now: number,
): Promise<string[]> {
  const versions = results.flatMap(({ record, newVersion }) =>
    newVersion ? { ...newVersion, path: record.path, isFirst: record.copy === null } : [],
  );
  const parameters = [now, JSON.stringify(versions)];
  await transaction.query(
    `UPDATE recovery_versions SET replaced_at = ?
     WHERE path IN (SELECT value ->> 'path' FROM json_each(?)) AND replaced_at IS NULL`,
    parameters,
  );
  await transaction.query(
    `INSERT INTO recovery_versions (path, sha256, size_bytes, is_trusted, copied_at)
     SELECT value ->> 'path', value ->> 'sha256', value ->> 'sizeBytes', value ->> 'isTrusted', ? FROM json_each(?)`,
    parameters,
  );
  const displacedHashes: string[] = [];
  for (const { path } of versions.filter(({ isFirst }) => !isFirst)) {
    displacedHashes.push(...(await deleteIntermediateVersions(transaction, path)));
  }
  return displacedHashes;
}

/** Smallest first, so that a budget covers the most files. A suspicious change waits until no burst can follow. */
async function selectBatch(context: RecoveryContext, capacity: Capacity): Promise<FileRecord[]> {
  const { database, platform } = context;
  const isReady = `status = 'pending' AND (evidence_at IS NULL OR abs(?1 - evidence_at) > ?2) AND EXISTS
    (SELECT 1 FROM json_each(?3) WHERE file.path > value || '/' AND file.path < value || '0')`;
  const directories = JSON.stringify(await listActiveDirectories(context));
  const parameters = [platform.clock.getWallTime(), BURST_WINDOW_MS, directories];
  // A file with the size of a copy may have been moved, and then needs no space.
  await database.query(
    `UPDATE recovery_files AS file SET status = ?4 WHERE ${isReady} AND size_bytes > ?5
     AND NOT EXISTS (SELECT 1 FROM recovery_versions WHERE size_bytes = file.size_bytes)`,
    [...parameters, capacity.limit, capacity.remainingBytes],
  );
  const records = await selectRecords(
    database,
    `${isReady} ORDER BY file.size_bytes LIMIT ${BATCH_FILE_COUNT}`,
    parameters,
  );
  return limitBatchSize(records);
}

/** Returns false if nothing is left to copy. A copy is on disk and verified before its version is recorded. */
async function copyBatch(context: RecoveryContext): Promise<boolean> {
  const { database, platform } = context;
  if (!(await context.settings.read()).isEnabled || (await findAlertTime(database)) !== null) {
    return false;
  }
  const capacity = await getCapacity(context);
  const storeResults = new Map<string, Promise<boolean>>();
  const results = await mapConcurrently(await selectBatch(context, capacity), (record) =>
    copyFile(context, record, capacity, storeResults).catch((error: unknown): CopyResult => {
      if (!(error instanceof FileError)) {
        platform.logger.logError(`Cannot copy path "${record.path}"`, error);
      }
      const status = isFileError(error, 'disk_full') ? 'no_space' : 'unreadable';
      return { record: { ...record, status } };
    }),
  );
  const displacedHashes = await database.runTransaction(async (transaction) => {
    await saveRecords(
      transaction,
      results.map(({ record }) => record),
    );
    return addVersions(transaction, results, platform.clock.getWallTime());
  });
  for (const sha256 of displacedHashes) {
    await deleteCopyIfUnused(context, sha256);
  }
  context.changes.publishChange('file-recovery');
  return results.length > 0;
}

export async function copyPendingFiles(context: RecoveryContext): Promise<void> {
  for (let hasCopied = true; hasCopied;) {
    hasCopied = await context.runExclusively(() => copyBatch(context));
  }
}
