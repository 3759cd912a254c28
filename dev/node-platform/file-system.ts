import { constants, lstatSync, readdirSync, realpathSync, type Stats } from 'node:fs';
import { copyFile, link, open, rm, stat, unlink, utimes } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import type {
  DirectoryListing,
  FileInfo,
  FileSystem,
  PathFailure,
} from '../../src/platform/file-system';
import { joinPath } from '../../src/services/files/paths';
import { getFileErrorCode, translateErrors } from './file-errors';
import { getFingerprint } from './fingerprint';
import { createHashPool } from './hash-pool';
import { createRangeReader } from './range-reader';

function getFileType(stats: Stats): FileInfo['type'] {
  if (stats.isFile()) {
    return 'file';
  }
  if (stats.isDirectory()) {
    return 'directory';
  }
  return stats.isSymbolicLink() ? 'link' : 'special';
}

function readFileInfo(path: string): FileInfo {
  const stats = lstatSync(path);
  return {
    path,
    type: getFileType(stats),
    sizeBytes: stats.size,
    modifiedAt: Math.round(stats.mtimeMs),
    changedAt: Math.round(stats.ctimeMs),
    fingerprint: getFingerprint(stats),
  };
}

function listDirectory(path: string): DirectoryListing {
  const childPaths = readdirSync(path).map((name) => joinPath(path, name));
  // Node decodes a name that is not UTF-8 with U+FFFD. Such a file exists but cannot be opened.
  const entries = mapPaths(childPaths, readFileInfo).map((entry) =>
    'error' in entry && entry.path.includes('\uFFFD')
      ? { ...entry, error: 'io_error' as const }
      : entry,
  );
  return { path, entries };
}

/** Synchronous, because a round trip through libuv's pool costs more than the system call. */
function mapPaths<Result>(
  paths: readonly string[],
  getResult: (path: string) => Result,
): (Result | PathFailure)[] {
  return paths.map((path) => {
    try {
      return getResult(path);
    } catch (error) {
      return { path, error: getFileErrorCode(error) };
    }
  });
}

async function syncPath(path: string): Promise<void> {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function copyAndSync(sourcePath: string, targetPath: string): Promise<void> {
  const { atime, mtime } = await stat(sourcePath);
  await copyFile(sourcePath, targetPath, constants.COPYFILE_EXCL);
  try {
    await utimes(targetPath, atime, mtime);
    await syncPath(targetPath);
    await syncPath(dirname(targetPath));
  } catch (error) {
    await unlink(targetPath);
    throw error;
  }
}

export function createNodeFileSystem(): FileSystem {
  return {
    ...createHashPool(),
    ...createRangeReader(),
    resolvePaths: async (paths) =>
      mapPaths(paths, (path) => readFileInfo(realpathSync.native(path))),
    async listDirectories(paths) {
      // Lets a cancellation arrive.
      await setImmediate();
      return mapPaths(paths, listDirectory);
    },
    async openWriter(path) {
      const handle = await translateErrors(path, () => open(path, 'w'));
      return {
        write: (bytes) => translateErrors(path, () => handle.appendFile(bytes)),
        close: () => translateErrors(path, () => handle.close()),
      };
    },
    copyFile: (sourcePath, targetPath) =>
      translateErrors(targetPath, () => copyAndSync(sourcePath, targetPath)),
    renameFile: (sourcePath, targetPath) =>
      translateErrors(targetPath, async () => {
        // Unlike `rename`, `link` fails if the target exists.
        await link(sourcePath, targetPath);
        await unlink(sourcePath);
        await syncPath(dirname(targetPath));
      }),
    deleteFile: (path) => translateErrors(path, () => rm(path, { force: true })),
  };
}
