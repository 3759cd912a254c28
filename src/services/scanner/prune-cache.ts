import type { FileSystem } from '../../platform/file-system';
import { containsPath } from '../files/paths';
import type { CacheEntry, FileCache } from './file-cache';

/** Pruning looks at every file again, which a few deleted files do not justify. */
const MAX_ENTRIES_PER_FILE = 1.02;

/** Deletes the `entries` whose path no longer names a regular file. */
export async function pruneEntries(
  files: FileSystem,
  cache: FileCache,
  entries: readonly CacheEntry[],
): Promise<void> {
  const paths = entries.map(({ path }) => path);
  const results = await files.resolvePaths(paths);
  const stalePaths = paths.filter((path, index) => {
    const result = results[index];
    return result && 'error' in result
      ? result.error === 'not_found'
      : result?.type !== 'file' || result.path !== path;
  });
  if (stalePaths.length > 0) {
    await cache.deleteEntries(stalePaths);
  }
}

/** Prunes below `directories` if the cache has more entries there than the `fileCount` that a scan listed. */
export async function pruneDirectories(
  files: FileSystem,
  cache: FileCache,
  directories: readonly string[],
  fileCount: number,
  signal: AbortSignal,
): Promise<void> {
  const outermostDirectories = directories.filter(
    (directory) =>
      !directories.some((other) => other !== directory && containsPath(other, directory)),
  );
  let entryCount = 0;
  for (const directory of outermostDirectories) {
    entryCount += await cache.countEntries(directory);
  }
  if (entryCount > fileCount * MAX_ENTRIES_PER_FILE) {
    for (const directory of outermostDirectories) {
      await cache.forEachPage(directory, (entries) => pruneEntries(files, cache, entries), signal);
    }
  }
}
