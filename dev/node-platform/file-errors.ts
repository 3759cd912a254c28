import { FileError, type FileErrorCode } from '../../src/platform/file-system';

const CODES_BY_ERRNO: Record<string, FileErrorCode> = {
  ENOENT: 'not_found',
  ENOTDIR: 'not_found',
  EACCES: 'permission_denied',
  EPERM: 'permission_denied',
  EROFS: 'permission_denied',
  EEXIST: 'already_exists',
  ENOSPC: 'disk_full',
  EDQUOT: 'disk_full',
};

export function getFileErrorCode(error: unknown): FileErrorCode {
  return CODES_BY_ERRNO[(error as NodeJS.ErrnoException).code ?? ''] ?? 'io_error';
}

export async function translateErrors<Result>(
  path: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw new FileError(getFileErrorCode(cause), path, { cause });
  }
}
