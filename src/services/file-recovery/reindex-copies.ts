import type { FileInfo, FileSystem } from '../../platform/file-system';
import type { Platform } from '../../platform/platform';
import type { RebuildContext } from '../../storage/app-database';
import { listFiles } from '../files/file-checks';
import { getFileName, joinPath } from '../files/paths';
import { identifyFormat, TEXT_FORMAT } from './file-format';
import { createRecord, saveRecords } from './file-records';

const RESTORE_DIRECTORY_NAME = 'Parapet recovered';
const HEAD_SIZE_BYTES = 64;
const EXTENSIONS: Record<string, string> = {
  jpeg: '.jpg',
  png: '.png',
  gif: '.gif',
  id3: '.mp3',
  pdf: '.pdf',
  zip: '.zip',
  [TEXT_FORMAT]: '.txt',
};

async function guessFileName(files: FileSystem, { path }: FileInfo): Promise<string> {
  // An unreadable copy is still listed, and its restore reports the failure.
  const head = await files.readRange(path, 0, HEAD_SIZE_BYTES).catch(() => new Uint8Array());
  return getFileName(path).slice(0, 16) + (EXTENSIONS[identifyFormat(head) ?? ''] ?? '');
}

/** Records each copy that has no version as an `unindexed` file below Downloads, so that no pruning deletes it. */
export async function reindexCopies(
  { clock, files, recoveryStorage, sharedStorage }: Platform,
  { transaction, salvageRows }: RebuildContext,
): Promise<void> {
  const rows = await transaction.query<{ sha256: string }>('SELECT sha256 FROM recovery_versions');
  const indexedHashes = new Set(rows.map(({ sha256 }) => sha256));
  const copies = (await listFiles(files, recoveryStorage.copyDirectory)).filter(
    ({ path }) => !indexedHashes.has(getFileName(path)),
  );
  if (copies.length === 0) {
    return;
  }
  const salvagedVersions = await salvageRows<{ sha256: string; path: string }>(
    `SELECT sha256, path FROM recovery_versions WHERE path LIKE '/%'`,
  );
  const salvagedPaths = new Map(salvagedVersions.map(({ sha256, path }) => [sha256, path]));
  const directory = joinPath(await sharedStorage.getDownloadsDirectory(), RESTORE_DIRECTORY_NAME);
  const now = clock.getWallTime();

  const versions = new Map<string, { path: string; sha256: string; sizeBytes: number }>();
  for (const copy of copies) {
    const sha256 = getFileName(copy.path);
    const salvagedPath = salvagedPaths.get(sha256);
    const name = salvagedPath ? getFileName(salvagedPath) : await guessFileName(files, copy);
    const path = joinPath(
      versions.has(joinPath(directory, name)) ? joinPath(directory, sha256) : directory,
      name,
    );
    versions.set(path, { path, sha256, sizeBytes: copy.sizeBytes });
  }
  await saveRecords(
    transaction,
    [...versions.keys()].map((path) => ({
      ...createRecord(path, 'unindexed', now),
      fingerprint: null,
    })),
  );
  await transaction.query(
    `INSERT INTO recovery_versions (path, sha256, size_bytes, is_trusted, copied_at)
     SELECT value ->> 'path', value ->> 'sha256', value ->> 'sizeBytes', 1, ? FROM json_each(?)`,
    [now, JSON.stringify([...versions.values()])],
  );
}
