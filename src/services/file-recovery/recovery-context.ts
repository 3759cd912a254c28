import pLimit, { type LimitFunction } from 'p-limit';

import type { Platform } from '../../platform/platform';
import type { StoredDocument } from '../../storage/document-store';
import { containsPath, joinPath } from '../files/paths';
import { hasStoragePermission } from '../permissions/storage-access';
import type { ServiceContext } from '../service-context';
import type { RecoverySettings } from './recovery-settings';

export const BATCH_FILE_COUNT = 64;
const BATCH_SIZE_BYTES = 32e6;
const CONCURRENT_FILE_COUNT = 8;

export interface RecoveryContext extends ServiceContext {
  settings: StoredDocument<RecoverySettings>;
  /** Serializes all changes to copies and their records. Held for one batch, so that detection never waits long. */
  runExclusively: LimitFunction;
}

export function getCopyPath({ recoveryStorage }: Platform, sha256: string): string {
  return joinPath(recoveryStorage.copyDirectory, sha256);
}

export function isInDirectories(directories: readonly string[], path: string): boolean {
  return directories.some((directory) => containsPath(directory, path));
}

/** Empty without the storage permission. */
export async function listReadableVolumes(platform: Platform): Promise<string[]> {
  if (!(await hasStoragePermission(platform))) {
    return [];
  }
  return (await platform.sharedStorage.listVolumes()).map(({ path }) => path);
}

/** The selected directories whose content can be seen now. Empty while File recovery is off. */
export async function listActiveDirectories(context: RecoveryContext): Promise<string[]> {
  const { isEnabled, directories } = await context.settings.read();
  if (!isEnabled) {
    return [];
  }
  const volumes = await listReadableVolumes(context.platform);
  return (directories ?? []).filter((directory) => isInDirectories(volumes, directory));
}

/** Returns the leading `files` that fit in one batch, and at least the first. */
export function limitBatchSize<File extends { sizeBytes: number }>(files: readonly File[]): File[] {
  let batchSizeBytes = 0;
  return files.filter(({ sizeBytes }, index) => {
    batchSizeBytes += sizeBytes;
    return index === 0 || batchSizeBytes <= BATCH_SIZE_BYTES;
  });
}

/** Overlaps the I/O of several files. If `operation` writes, it must not reject: others would outlive the caller's lock. */
export function mapConcurrently<Item, Result>(
  items: readonly Item[],
  operation: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  return pLimit(CONCURRENT_FILE_COUNT).map(items, operation);
}
