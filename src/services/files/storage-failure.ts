import { isFileError } from '../../platform/file-system';
import { isDiskFullSqlError } from '../../storage/database';

export type StorageFailure = 'disk_full' | 'permission_denied' | 'unknown';

/** Reduces an error from a file, database or document write to a cause that a screen can explain. */
export function getStorageFailure(error: unknown): StorageFailure {
  if (isFileError(error, 'disk_full') || isDiskFullSqlError(error)) {
    return 'disk_full';
  }
  return isFileError(error, 'permission_denied') ? 'permission_denied' : 'unknown';
}
