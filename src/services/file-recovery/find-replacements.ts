import { millisecondsInDay } from 'date-fns/constants';

import { FileError, type FileHash } from '../../platform/file-system';
import { unwrapResult } from '../files/file-checks';
import { getParentDirectory } from '../files/paths';
import { type FileRecord, selectRecords } from './file-records';
import { judgeChange, MAX_CIPHER_OVERHEAD_BYTES } from './judge-change';
import { getCopyPath, type RecoveryContext } from './recovery-context';

/** The longest time between the deletion of a file and the appearance of its replacement, in either order. */
const PAIRING_WINDOW_MS = millisecondsInDay;
const MAX_CANDIDATE_COUNT = 3;

function removeExtension(path: string): string {
  return path.replace(/([^/])\.[^./]*$/, '$1');
}

function getExtension(path: string): string {
  return path.slice(removeExtension(path).length);
}

function getSizeKey(path: string, sizeBytes: number): string {
  return `${Math.floor(sizeBytes / MAX_CIPHER_OVERHEAD_BYTES)}:${getParentDirectory(path)}`;
}

/** Maps each prefix of a path that ends before an extension, and an opaque file's size, to the files that have it. */
function indexFiles(records: readonly FileRecord[]): Map<string, FileRecord[]> {
  const index = new Map<string, FileRecord[]>();
  for (const record of records) {
    const keys = record.isOpaque ? [getSizeKey(record.path, record.sizeBytes)] : [];
    for (let path = record.path; removeExtension(path) !== path; path = removeExtension(path)) {
      keys.push(removeExtension(path));
    }
    for (const key of keys) {
      const members = index.get(key) ?? [];
      members.push(record);
      index.set(key, members);
    }
  }
  return index;
}

/** The files with a related name, then the opaque ones with a size that encryption would give. */
function* listCandidates(
  index: Map<string, FileRecord[]>,
  path: string,
  sizeBytes: number,
): Generator<FileRecord> {
  for (const key of [path, removeExtension(path)]) {
    // A smaller file that is not opaque is a sidecar, such as photo.jpg.xmp.
    yield* (index.get(key) ?? []).filter((file) => file.isOpaque || file.sizeBytes >= sizeBytes);
  }
  const maxSizeBytes = sizeBytes + MAX_CIPHER_OVERHEAD_BYTES;
  for (const key of [getSizeKey(path, sizeBytes), getSizeKey(path, maxSizeBytes)]) {
    for (const file of index.get(key) ?? []) {
      if (file.sizeBytes >= sizeBytes && file.sizeBytes <= maxSizeBytes) {
        yield file;
      }
    }
  }
}

/** True if the file has the content of another file's copy, as after a rename. */
async function isKnownContent(context: RecoveryContext, file: FileRecord): Promise<boolean> {
  const versions = await context.database.query<{ sha256: string }>(
    'SELECT sha256 FROM recovery_versions WHERE size_bytes = ? AND path != ?',
    [file.sizeBytes, file.path],
  );
  if (versions.length === 0) {
    return false;
  }
  const hashes = await context.platform.files.hashFiles([file.path]);
  const hash = unwrapResult<FileHash>(file.path, hashes);
  return versions.some(({ sha256 }) => sha256 === hash?.sha256);
}

async function isReplacement(
  context: RecoveryContext,
  originalPath: string,
  copy: NonNullable<FileRecord['copy']>,
  candidate: FileRecord,
): Promise<boolean> {
  const { platform } = context;
  const copyFile = { path: getCopyPath(platform, copy.sha256), sizeBytes: copy.sizeBytes };
  try {
    const verdict = await judgeChange(platform.files, copyFile, candidate);
    if (candidate.path.startsWith(`${originalPath}.`)) {
      return verdict !== 'converted';
    }
    const hasSameExtension = getExtension(candidate.path) === getExtension(originalPath);
    const isEncrypted =
      verdict === 'damaged' ||
      (verdict === 'suspicious' && (candidate.isOpaque === 1 || !hasSameExtension));
    return isEncrypted && !(await isKnownContent(context, candidate));
  } catch (error) {
    // The candidate is already gone or cannot be read, so it proves nothing.
    if (error instanceof FileError) {
      return false;
    }
    throw error;
  }
}

function canBeCiphertext({ fingerprint, status }: FileRecord): boolean {
  return fingerprint !== null && status !== 'ciphertext' && status !== 'damaged';
}

/** Returns the records that it pairs, with their new status. One path of each pair is in `changedPaths`. */
async function pairRecords(
  context: RecoveryContext,
  records: readonly FileRecord[],
  changedPaths: ReadonlySet<string>,
  now: number,
): Promise<FileRecord[]> {
  const index = indexFiles(records.filter(canBeCiphertext));
  const pairedRecords = new Map<string, FileRecord>();
  for (const original of records) {
    const { path, copy, fingerprint } = original;
    if (fingerprint !== null || copy === null) {
      continue;
    }
    const judgedPaths = new Set<string>();
    for (const candidate of listCandidates(index, path, copy.sizeBytes)) {
      const isNewPair = changedPaths.has(path) || changedPaths.has(candidate.path);
      const isTaken = pairedRecords.has(candidate.path) || judgedPaths.has(candidate.path);
      // A copy time in the future means that the date was set back, so the order is unknown.
      const predatesCopy = candidate.createdAt <= copy.copiedAt && copy.copiedAt <= now;
      if (!isNewPair || isTaken || predatesCopy) {
        continue;
      }
      judgedPaths.add(candidate.path);
      if (await isReplacement(context, path, copy, candidate)) {
        pairedRecords.set(path, { ...original, status: 'damaged', evidenceAt: now });
        pairedRecords.set(candidate.path, { ...candidate, status: 'ciphertext' });
      }
      if (pairedRecords.has(path) || judgedPaths.size === MAX_CANDIDATE_COUNT) {
        break;
      }
    }
  }
  return [...pairedRecords.values()];
}

/**
 * Pairs files that have disappeared with new files in the same directory that are their ciphertext, and returns both
 * with their new status. One file of each pair is among `updates`, which are not saved yet.
 */
export async function findReplacements(
  context: RecoveryContext,
  updates: readonly FileRecord[],
  now: number,
): Promise<FileRecord[]> {
  const deletedFiles = updates.filter(({ fingerprint }) => fingerprint === null);
  const newFiles = updates.filter((file) => canBeCiphertext(file) && file.status !== 'copied');
  const changedFiles = [...deletedFiles, ...newFiles];
  const changedPaths = new Set(changedFiles.map(({ path }) => path));
  // A batch of renames holds both files of each pair. Reading its whole directory would make an attack quadratic.
  const batchPairs = await pairRecords(context, changedFiles, changedPaths, now);
  if (batchPairs.length === changedFiles.length) {
    return batchPairs;
  }

  const directories = new Set(changedFiles.map(({ path }) => getParentDirectory(path)));
  const storedRecords = await selectRecords(
    context.database,
    `directory IN (SELECT value FROM json_each(?1)) AND changed_at >= ?2
     AND iif(fingerprint IS NULL, ?3, ?4 AND created_at >= ?2 AND status != 'ciphertext')`,
    [
      JSON.stringify([...directories]),
      now - PAIRING_WINDOW_MS,
      newFiles.length,
      deletedFiles.length,
    ],
  );
  const updatedPaths = new Set(updates.map(({ path }) => path));
  const records = [...updates, ...storedRecords.filter(({ path }) => !updatedPaths.has(path))];
  return pairRecords(context, records, changedPaths, now);
}
