import * as z from 'zod';

import { ParapetFiles } from '../../../modules/parapet-files';
import { FileError, type FileSystem } from '../file-system';
import { runCancellable } from './run-cancellable';

const nativeErrorSchema = z.object({
  code: z.enum(['not_found', 'permission_denied', 'already_exists', 'disk_full']),
});

/** Runs a native `operation` on `path`, and rejects only with a `FileError`. */
export async function translateFileError<Result>(
  path: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    const code = nativeErrorSchema.safeParse(cause).data?.code ?? 'io_error';
    throw new FileError(code, path, { cause });
  }
}

/** A batch reports each path's failure in its result, so only the native call itself can reject. */
function translateBatchError<Result>(
  paths: readonly string[],
  operation: () => Promise<Result>,
): Promise<Result> {
  return translateFileError(paths[0] ?? '', operation);
}

export const files: FileSystem = {
  resolvePaths: (paths) => translateBatchError(paths, () => ParapetFiles.resolvePaths(paths)),

  listDirectories: (paths) => translateBatchError(paths, () => ParapetFiles.listDirectories(paths)),

  async hashFiles(paths, signal) {
    if (signal?.aborted) {
      return paths.map((path) => ({ path, error: 'io_error' }));
    }
    return runCancellable(
      signal,
      (batchId) => translateBatchError(paths, () => ParapetFiles.hashFiles(batchId, paths)),
      (batchId) => ParapetFiles.cancelHashing(batchId),
    );
  },

  readRange: (path, offset, length) =>
    translateFileError(path, () => ParapetFiles.readRange(path, offset, length)),

  async openWriter(path) {
    await translateFileError(path, () => ParapetFiles.createEmptyFile(path));
    // Native calls run on a thread pool, so each write waits for the previous one. No descriptor stays open.
    let lastWrite = Promise.resolve();
    return {
      write(bytes) {
        lastWrite = lastWrite.then(() =>
          translateFileError(path, () => ParapetFiles.appendBytes(path, bytes)),
        );
        return lastWrite;
      },
      async close() {
        // A failed write has already rejected to its own caller.
        await Promise.allSettled([lastWrite]);
      },
    };
  },

  copyFile: (sourcePath, targetPath) =>
    translateFileError(sourcePath, () => ParapetFiles.copyFile(sourcePath, targetPath)),

  renameFile: (sourcePath, targetPath) =>
    translateFileError(sourcePath, () => ParapetFiles.renameFile(sourcePath, targetPath)),

  deleteFile: (path) => translateFileError(path, () => ParapetFiles.deleteFile(path)),
};
