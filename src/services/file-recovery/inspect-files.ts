import { FileError, type FileInfo } from '../../platform/file-system';
import { BATCH_FILE_COUNT, mapConcurrently } from '../background/file-batches';
import { compareContent } from '../files/file-checks';
import { MIN_FINGERPRINT_AGE_MS } from '../scanner/file-reader';
import { showAlertNotification, updateAlert } from './attack-alert';
import {
  createRecord,
  deleteRecords,
  type FileRecord,
  findRecords,
  saveRecords,
} from './file-records';
import { findReplacements } from './find-replacements';
import { judgeChange, readIsOpaque } from './judge-change';
import {
  getCopyPath,
  isInDirectories,
  listActiveDirectories,
  type RecoveryContext,
} from './recovery-context';

/** Android's thumbnail cache, unfinished and trashed media, and Parapet's temporary files. */
const IGNORED_PATH = /\/\.(thumbnails(\/|$)|(pending|trashed)-\d+-|parapet-[^/]*\.tmp$)/;

export function isIgnoredPath(path: string): boolean {
  return IGNORED_PATH.test(path);
}

async function judgeFile(
  { platform }: RecoveryContext,
  file: FileInfo,
  record: FileRecord,
  now: number,
): Promise<Partial<FileRecord>> {
  const { files } = platform;
  if (record.copy === null) {
    return { status: 'pending', isOpaque: Number(await readIsOpaque(files, file.path)) };
  }
  const { sha256, sizeBytes } = record.copy;
  const copyPath = getCopyPath(platform, sha256);
  const verdict = await judgeChange(files, { path: copyPath, sizeBytes }, file);
  if (verdict === 'damaged' || verdict === 'suspicious') {
    const isRepeated = record.status === 'damaged' && record.fingerprint === file.fingerprint;
    const isDamaged = verdict === 'damaged' || record.status === 'damaged';
    return isRepeated ? {} : { status: isDamaged ? 'damaged' : 'pending', evidenceAt: now };
  }
  const isVerified = record.status === 'copied' && record.fingerprint === file.fingerprint;
  const isUnchanged =
    verdict === 'same_samples' &&
    (isVerified || (await compareContent(files, file.path, sha256)) === 'unchanged');
  return { status: isUnchanged ? 'copied' : 'pending', evidenceAt: null };
}

async function inspectFile(
  context: RecoveryContext,
  file: FileInfo,
  record: FileRecord,
  now: number,
): Promise<FileRecord> {
  const { fingerprint, sizeBytes } = file;
  const updatedRecord = { ...record, fingerprint, sizeBytes, changedAt: now };
  if (record.status === 'ciphertext' && record.sizeBytes === sizeBytes) {
    return updatedRecord;
  }
  try {
    const judgedRecord = { ...updatedRecord, ...(await judgeFile(context, file, record, now)) };
    // A second write can still keep this fingerprint, so the next sweep inspects the file again.
    const isRecent = Math.abs(now - file.changedAt) < MIN_FINGERPRINT_AGE_MS;
    return isRecent && judgedRecord.evidenceAt === null && judgedRecord.status !== 'damaged'
      ? { ...judgedRecord, fingerprint: '' }
      : judgedRecord;
  } catch (error) {
    if (!(error instanceof FileError)) {
      throw error;
    }
    // The copy step reads the file again, and reports it if it is still unreadable.
    return { ...updatedRecord, status: record.status === 'damaged' ? 'damaged' : 'pending' };
  }
}

/** Records the present state of the paths within `directories`, and raises the alert. The caller holds `runExclusively`. */
export async function inspectBatch(
  context: RecoveryContext,
  allPaths: readonly string[],
  directories: readonly string[],
): Promise<void> {
  const { database, platform } = context;
  const paths = allPaths.filter((path) => isInDirectories(directories, path));
  if (paths.length === 0) {
    return;
  }
  const now = platform.clock.getWallTime();
  const records = new Map((await findRecords(database, paths)).map((row) => [row.path, row]));
  const entries = await platform.files.resolvePaths(paths);
  const presentFiles: FileInfo[] = [];
  const missingRecords: FileRecord[] = [];
  const obsoletePaths: string[] = [];

  for (const [index, path] of paths.entries()) {
    const entry = entries[index];
    const record = records.get(path);
    if (entry === undefined || ('error' in entry && entry.error !== 'not_found')) {
      continue;
    }
    if ('type' in entry && entry.type === 'file' && entry.path === path) {
      presentFiles.push(entry);
    } else if (record?.copy === null) {
      obsoletePaths.push(path);
    } else if (record !== undefined && record.fingerprint !== null) {
      const status = record.status === 'damaged' ? 'damaged' : 'missing';
      missingRecords.push({ ...record, status, fingerprint: null, changedAt: now });
    }
  }

  const presentRecords = await mapConcurrently(presentFiles, (file) =>
    inspectFile(
      context,
      file,
      records.get(file.path) ?? createRecord(file.path, 'pending', now),
      now,
    ),
  );
  const updates = [...missingRecords, ...presentRecords];
  const replacements = await findReplacements(context, updates, now);
  const isNewAlert = await database.runTransaction(async (transaction) => {
    await saveRecords(transaction, [...updates, ...replacements]);
    await deleteRecords(transaction, obsoletePaths);
    return updateAlert(transaction, now);
  });
  if (isNewAlert) {
    showAlertNotification(context);
    context.changes.publishChange('attack-alert');
  }
  context.changes.publishChange('file-recovery');
}

export async function inspectPaths(
  context: RecoveryContext,
  paths: readonly string[],
): Promise<void> {
  for (let start = 0; start < paths.length; start += BATCH_FILE_COUNT) {
    const batch = paths.slice(start, start + BATCH_FILE_COUNT);
    await context.runExclusively(async () =>
      inspectBatch(context, batch, await listActiveDirectories(context)),
    );
  }
}
