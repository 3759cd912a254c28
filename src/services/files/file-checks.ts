import {
  type DirectoryListing,
  FileError,
  type FileInfo,
  type FileSystem,
  type PathFailure,
} from '../../platform/file-system';
import { addCopyNumber, joinPath } from './paths';

export type ContentState = 'unchanged' | 'changed' | 'missing';

/** Unwraps the result of a batch of one path: null if it does not exist, a `FileError` for other failures. */
export function unwrapResult<Result extends object>(
  path: string,
  [result]: (Result | PathFailure)[],
): Result | null {
  if (result !== undefined && !('error' in result)) {
    return result;
  }
  if (result?.error === 'not_found') {
    return null;
  }
  throw new FileError(result?.error ?? 'io_error', path);
}

export async function findFile(files: FileSystem, path: string): Promise<FileInfo | null> {
  return unwrapResult<FileInfo>(path, await files.resolvePaths([path]));
}

/** The regular files directly in `directory`. Empty if it does not exist. */
export async function listFiles(files: FileSystem, directory: string): Promise<FileInfo[]> {
  const listing = unwrapResult<DirectoryListing>(
    directory,
    await files.listDirectories([directory]),
  );
  return (listing?.entries ?? []).filter(
    (entry): entry is FileInfo => 'type' in entry && entry.type === 'file',
  );
}

export async function findUnusedPath(
  files: FileSystem,
  directory: string,
  name: string,
): Promise<string> {
  let path = joinPath(directory, name);
  for (let copyNumber = 1; (await findFile(files, path)) !== null; copyNumber += 1) {
    path = joinPath(directory, addCopyNumber(name, copyNumber));
  }
  return path;
}

/** Hashes the file at `path` now. Rejects if it exists but cannot be read. */
export async function compareContent(
  files: FileSystem,
  path: string,
  expectedSha256: string,
): Promise<ContentState> {
  const hash = unwrapResult<{ sha256: string }>(path, await files.hashFiles([path]));
  if (hash === null) {
    return 'missing';
  }
  return hash.sha256 === expectedSha256 ? 'unchanged' : 'changed';
}

/** Copies a file and reads the copy back. The caller removes `targetPath` if this rejects. */
export async function copyAndVerify(
  files: FileSystem,
  sourcePath: string,
  targetPath: string,
  expectedSha256: string,
): Promise<void> {
  await files.copyFile(sourcePath, targetPath);
  if ((await compareContent(files, targetPath, expectedSha256)) !== 'unchanged') {
    const cause = new Error(`The copy does not have SHA-256 ${expectedSha256}`);
    throw new FileError('io_error', targetPath, { cause });
  }
}
